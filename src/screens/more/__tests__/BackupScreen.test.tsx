import { screen } from '@testing-library/react-native';

import { openBackupScreen } from '@tests/support/backupInteractions';
import { pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('BackupScreen', () => {
  it('shares a JSON file named after the local date', async () => {
    const { services } = await renderApp({ now: '2027-07-01T00:30' });
    await openBackupScreen();

    await pressButton('Export backup');

    expect(await screen.findByText('Last exported 1 Jul 2027')).toBeOnTheScreen();
    expect(services.files.sharedFiles).toMatchObject([
      { name: 'perennial-backup-2027-07-01.json', mimeType: 'application/json' },
    ]);
  });

  it('shows a failed export and does not count it', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('disk is full'));
    await openBackupScreen();

    await pressButton('Export backup');

    expect(await screen.findByText('The file could not be exported')).toBeOnTheScreen();
    expect(screen.getByText('No backup exported yet')).toBeOnTheScreen();
  });

  it('shares a CSV table without counting it as a backup', async () => {
    const { services } = await renderApp();
    await openBackupScreen();

    await pressButton(/^Export as CSV/);
    await pressButton('Doses');
    await pressButton('Back');

    expect(services.files.sharedFiles).toMatchObject([
      { name: 'perennial-doses-2027-01-08.csv', mimeType: 'text/csv' },
    ]);
    expect(screen.getByText('No backup exported yet')).toBeOnTheScreen();
  });
});
