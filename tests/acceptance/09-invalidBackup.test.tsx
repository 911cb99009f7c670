import { screen } from '@testing-library/react-native';

import file from '@tests/fixtures/version-1/required-fields-backup.json';
import { chooseBackupFile, openBackupScreen } from '@tests/support/backupInteractions';
import { buildRecords } from '@tests/support/backups';
import { buildCheckIn, buildMedication } from '@tests/support/builders';
import { readStoredRecords } from '@tests/support/openStore';
import { renderApp } from '@tests/support/renderApp';

const records = buildRecords({
  medications: [buildMedication()],
  checkIns: [buildCheckIn({ mood: 4 })],
});

async function restoreFileWithoutVersion() {
  const app = await renderApp({ records });
  await openBackupScreen();
  await chooseBackupFile(app.services, JSON.stringify({ ...file, schemaVersion: undefined }));
  return app;
}

describe('acceptance check 9: invalid backup', () => {
  it('shows an error for a file without schemaVersion', async () => {
    await restoreFileWithoutVersion();

    expect(screen.getByText(/This file has no backup version number/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Replace all' })).toBeNull();
  });

  it('leaves the existing data unchanged', async () => {
    const app = await restoreFileWithoutVersion();

    expect(app.getRecords()).toEqual(records);
    expect(await readStoredRecords(app.services.storage)).toEqual(records);
  });
});
