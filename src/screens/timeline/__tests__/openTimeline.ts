import { openTab } from '@tests/support/interactions';
import type { StoreOptions } from '@tests/support/openStore';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';

export async function openTimeline(options?: StoreOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openTab('Timeline');
  return app;
}
