import { chooseBackupFile } from '@tests/support/backupInteractions';
import { buildBackupText, buildRecords } from '@tests/support/backups';
import { buildCheckIn } from '@tests/support/builders';
import { pressButton, pressSwitch } from '@tests/support/interactions';
import { openMoreScreen } from '@tests/support/screenOpeners';

const records = buildRecords({ checkIns: [buildCheckIn({ mood: 4 })] });

async function lockDuringReplaceDialog() {
  const app = await openMoreScreen('Privacy', { records });
  await pressSwitch('App lock');
  await pressButton('Backup and restore');
  await chooseBackupFile(app.services, await buildBackupText({}));
  await pressButton('Replace all');
  app.services.security.isOwnerPresent = false;
  await app.reopenApp('2027-01-08T10:00');
  return app;
}

describe('the Replace dialog while the app is locked', () => {
  it('ignores "Replace all"', async () => {
    const app = await lockDuringReplaceDialog();

    await app.answerDialog('Replace all');

    expect(app.getRecords()).toEqual(records);
  });

  it('ignores "Export first"', async () => {
    const app = await lockDuringReplaceDialog();

    await app.answerDialog('Export first');

    expect(app.services.files.sharedFiles).toEqual([]);
  });
});
