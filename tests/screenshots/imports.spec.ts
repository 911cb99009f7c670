import { strToU8, zipSync } from 'fflate';

import { captureScreen } from '../support/captureScreen';
import { buildAppleXml, readImportFixture } from '../support/importFiles';
import { test } from '../support/preview';

test.beforeEach(async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await preview.openTab('More');
  await preview.pressButton('Import from another app');
});

test('choosing and reading a file', async ({ preview }) => {
  await captureScreen(preview, 'file-import');

  await preview.chooseFile('{"periods":[]}');
  await preview.getText('Perennial does not recognise this file').waitFor();
  await captureScreen(preview, 'file-import-error');

  const longXml = buildAppleXml('<Me/>'.repeat(20_000_000));
  await preview.chooseFile(zipSync({ 'export.xml': strToU8(longXml) }));
  await preview.getText(/^[1-9]\d?%$/).waitFor();
  await captureScreen(preview, 'file-import-progress');
});

test('previewing and importing', async ({ preview }) => {
  await preview.chooseFile(readImportFixture('apple-export.xml'));
  await preview.getText('Left out').waitFor();
  await captureScreen(preview, 'file-import-preview');

  await preview.pressButton('Import 4 days');
  await preview.getText('Imported 4 days').waitFor();
  await captureScreen(preview, 'file-import-finished');

  await preview.pressButton('Import another file');
  await preview.chooseFile(readImportFixture('apple-export.xml'));
  await preview.getText('Nothing new to import').waitFor();
  await captureScreen(preview, 'file-import-nothing-new');

  await preview.pressButton('Start again');
  await preview.chooseFile(readImportFixture('daylio.csv'));
  await preview.getText('Rate your own moods').waitFor();
  await captureScreen(preview, 'file-import-moods');
});
