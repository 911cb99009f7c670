import { screen } from '@testing-library/react-native';

import { countRecords } from '@/domain/backup/backup';
import { buildScenario } from '@dev/scenarios/buildScenario';
import { DEFAULT_NOW } from '@dev/services.fake';
import {
  chooseBackupFile,
  openBackupScreen,
  readLastSharedText,
  submitDeleteAllData,
} from '@tests/support/backupInteractions';
import { pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('acceptance check 8: backup round trip', () => {
  it('restores every record field by field after export, delete-all and Replace', async () => {
    const app = await renderApp({ records: buildScenario('hrt', new Date(DEFAULT_NOW)) });
    const recordsBeforeExport = app.getRecords();

    await openBackupScreen();
    await pressButton('Export backup');
    await screen.findByText('Last exported 8 Jan 2027');
    await pressButton('Back');
    await submitDeleteAllData();
    await pressButton('I understand');
    expect(countRecords(app.getRecords())).toBe(0);

    await chooseBackupFile(app.services, readLastSharedText(app.services));
    await pressButton('Replace all');
    await screen.findByText('Backup restored');
    await app.restartApp();

    expect(app.getRecords()).toEqual(recordsBeforeExport);
  });
});
