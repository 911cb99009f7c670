import { readImportFixture } from './importFiles';
import { openTab, pressButton } from './interactions';
import type { StoreOptions } from './openStore';
import { renderApp, type RenderedApp } from './renderApp';

export async function openImportScreen(options?: StoreOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openTab('More');
  await pressButton('Import from another app');
  return app;
}

/** Picks a file that holds `content`, or else the fixture named `fileName`. */
export async function chooseImportFile(
  app: RenderedApp,
  fileName: string,
  content = readImportFixture(fileName)
): Promise<void> {
  app.services.files.stageFile(fileName, content);
  await pressButton('Choose a file');
}

/** Imports the fixture named `fileName` into a new app, and returns to More. */
export async function importFixture(fileName: string, options?: StoreOptions) {
  const app = await openImportScreen(options);
  await chooseImportFile(app, fileName);
  await pressButton(/^Import \d+ day/);
  await pressButton('Done');
  return app;
}
