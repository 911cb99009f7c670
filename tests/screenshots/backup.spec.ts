import { readFileSync } from 'node:fs';

import { captureScreen } from '../support/captureScreen';
import { test, type Preview } from '../support/preview';

const backupText = readFileSync('tests/fixtures/version-1/backup.json', 'utf8');

/** Runs in the page, on the database of dev/preview/indexedDbStorage.ts. */
function writeManifest(value: string): Promise<unknown> {
  return new Promise(resolve => {
    const request = indexedDB.open('perennial');
    request.onsuccess = () => {
      const transaction = request.result.transaction('values', 'readwrite');
      transaction.objectStore('values').put(value, 'perennial:manifest');
      transaction.oncomplete = resolve;
    };
  });
}

/** Leaves the app first, so that it cannot write the manifest again. */
async function reopenWithManifest(preview: Preview, value: string): Promise<void> {
  await preview.page.goto('/status');
  await preview.page.evaluate(writeManifest, value);
  await preview.openApp();
}

test('backup, restore and delete-all', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt' });
  await preview.openTab('More');
  await preview.pressButton(/^Backup and restore/);
  await preview.pressButton('Export backup');
  await preview.getText('Last exported').waitFor();
  await captureScreen(preview, 'backup');
  await preview.pressButton(/^Export as CSV/);
  await captureScreen(preview, 'backup-csv');
  await preview.pressButton('Back');
  await preview.pressButton(/^Restore a backup/);
  await captureScreen(preview, 'restore-start');
  await preview.chooseFile(backupText.replace('"mood":4', '"mood":9'));
  await preview.getText('Nothing was restored').waitFor();
  await captureScreen(preview, 'restore-error');
  await preview.chooseFile(backupText.replace('["event-1"]', '["missing"]'));
  await preview.getText('Merge with this phone').waitFor();
  await captureScreen(preview, 'restore-preview');
  await preview.pressButton('Merge');
  await preview.getText('Backup restored').waitFor();

  await preview.openApp({}, '2027-02-08T09:00:00Z');
  await preview.getText('Back up now').waitFor();
  await captureScreen(preview, 'backup-prompt');
  await preview.openTab('More');
  await preview.pressButton(/^Delete all data/);
  await preview.enterText('Type DELETE to confirm', 'DELETE');
  await captureScreen(preview, 'delete-all-data');
});

test('recovery', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt' });
  await reopenWithManifest(preview, '{"schemaVersion":99}');
  await captureScreen(preview, 'recovery-newer-version');
  await reopenWithManifest(preview, '{');
  await preview.pressButton('Export what is readable');
  await preview.getText('could be read').waitFor();
  await captureScreen(preview, 'recovery');
  await preview.pressButton('Restore a backup');
  await preview.getText('Find your backup file').waitFor();
  await captureScreen(preview, 'recovery-restore');
});
