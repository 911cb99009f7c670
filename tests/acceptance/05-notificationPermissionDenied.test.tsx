import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/services.fake';
import { enterText, openTab, pressButton } from '@tests/support/interactions';
import { readStoredRecords } from '@tests/support/openStore';
import type { RenderedApp } from '@tests/support/renderApp';
import { openMedicationForm } from '@tests/support/screenOpeners';

async function addMedicationWithPermissionDenied(): Promise<RenderedApp> {
  const services = createFakeServices('2027-01-08T07:00');
  services.reminderScheduler.grantsPermission = false;
  const app = await openMedicationForm({ services });
  await enterText('Name', 'Metformin');
  await enterText('Amount', '1');
  await pressButton('Save');
  return app;
}

describe('acceptance check 5: notification permission denied', () => {
  it('shows a banner whose button opens the system settings', async () => {
    const { services } = await addMedicationWithPermissionDenied();

    await pressButton('Open settings');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(services.reminderScheduler.openedSettingsPages).toEqual(['notifications']);
  });

  it('still saves the medication with its reminders on', async () => {
    const { services } = await addMedicationWithPermissionDenied();

    expect((await readStoredRecords(services.storage)).medications).toMatchObject([
      { name: 'Metformin', remindersOn: true },
    ]);
  });

  it('still records a dose', async () => {
    const app = await addMedicationWithPermissionDenied();

    await openTab('Today');
    await pressButton('Taken: Metformin at 08:00');

    expect(app.getRecords().doseLogs).toMatchObject([{ status: 'taken' }]);
  });
});
