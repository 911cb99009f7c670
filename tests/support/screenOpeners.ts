import type { Medication } from '@/domain/medications/medication';
import type { EntitlementMode } from '@dev/entitlement.fake';
import { createFakeServices } from '@dev/services.fake';

import { openTab, pressButton } from './interactions';
import type { StoreOptions } from './openStore';
import { renderApp, type RenderedApp } from './renderApp';

interface MoreScreenOptions extends Omit<StoreOptions, 'services'> {
  entitlementMode?: EntitlementMode;
}

/** Mounts the whole app and opens the row of the More tab that is labelled `rowName`. */
export async function openMoreScreen(
  rowName: string,
  { entitlementMode = 'free', ...options }: MoreScreenOptions = {}
): Promise<RenderedApp> {
  const services = createFakeServices(options.now);
  services.entitlement.setMode(entitlementMode);
  const app = await renderApp({ ...options, services });
  await openTab('More');
  await pressButton(rowName);
  return app;
}

export async function openTimeline(options?: StoreOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openTab('Timeline');
  return app;
}

/** Mounts the app on the form for a new medication. */
export async function openMedicationForm(options?: StoreOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openTab('Medications');
  await pressButton('Add medication');
  return app;
}

/** Mounts the app with `medication` stored, on its detail screen. */
export async function openMedicationDetail(
  medication: Medication,
  { records, ...options }: StoreOptions = {}
): Promise<RenderedApp> {
  const app = await renderApp({ ...options, records: { medications: [medication], ...records } });
  await openTab('Medications');
  await pressButton(new RegExp(`^${medication.name},`));
  return app;
}
