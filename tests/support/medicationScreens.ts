import type { Medication } from '@/domain/medications/medication';

import { openTab, pressButton } from './interactions';
import type { StoreOptions } from './openStore';
import { renderApp, type RenderedApp } from './renderApp';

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
