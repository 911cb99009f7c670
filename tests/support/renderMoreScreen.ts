import type { EntitlementMode } from '@dev/entitlement.fake';
import { createFakeServices } from '@dev/services.fake';

import { openTab, pressButton } from './interactions';
import type { StoreOptions } from './openStore';
import { renderApp, type RenderedApp } from './renderApp';

interface MoreScreenOptions extends Omit<StoreOptions, 'services'> {
  entitlementMode?: EntitlementMode;
}

/** Mounts the whole app and opens the row of the More tab that is labelled `rowName`. */
export async function renderMoreScreen(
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
