import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/services.fake';
import { chooseBackupFile } from '@tests/support/backupInteractions';
import { openTab, pressButton, pressRadio } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import handWrittenBackup from './handWrittenBackup.json';

describe('a restored backup with only the required fields', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    services.entitlement.setMode('pro');
    const app = await renderApp({ services });
    await chooseBackupFile(services, JSON.stringify(handWrittenBackup));
    await pressButton('Merge');
    await screen.findByText('Backup restored');
    await app.restartApp();
  });

  it('shows the title of a medication change on the timeline', async () => {
    await openTab('Timeline');

    expect(screen.getByText('Stopped Iron')).toBeOnTheScreen();
  });

  it('shows the real course of a medication stopped without an endDate in the summary', async () => {
    await openTab('Appointments');
    await pressButton(/^Health summary/);

    expect(screen.getByText(/1 Jan 2019 – 1 Jun 2019/)).toBeOnTheScreen();
  });

  it('totals the step readings of one day in Trends', async () => {
    await openTab('More');
    await pressButton(/^Trends/);
    await pressRadio('Imported signals');

    expect(screen.getByRole('adjustable', { name: /^Steps averaged 7,000/ })).toBeOnTheScreen();
  });
});
