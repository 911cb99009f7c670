import { screen } from '@testing-library/react-native';

import { submitDeleteAllData } from '@tests/support/backupInteractions';
import { buildRecords } from '@tests/support/backups';
import { buildCheckIn } from '@tests/support/builders';
import { openTab } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const records = buildRecords({ checkIns: [buildCheckIn({ mood: 4 })] });

async function openMore() {
  const app = await renderApp({ records });
  await openTab('More');
  return app;
}

describe('DeleteAllDataScreen', () => {
  it('deletes nothing until DELETE is typed', async () => {
    const app = await openMore();

    await submitDeleteAllData('DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
    expect(app.getRecords()).toEqual(records);
  });

  it('returns to first launch, also after a restart', async () => {
    const app = await openMore();

    await submitDeleteAllData();
    await app.restartApp();

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    expect(app.getRecords()).toEqual(buildRecords());
  });

  it('keeps the records and shows an error when the write fails', async () => {
    const app = await openMore();
    app.services.storage.isWriteFailing = true;

    await submitDeleteAllData();

    expect(app.services.dialogs.getOpenDialog()?.title).toBe('Your data could not be deleted');
    expect(app.getRecords()).toEqual(records);
  });
});
