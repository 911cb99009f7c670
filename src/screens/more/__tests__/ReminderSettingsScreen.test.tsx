import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/services.fake';
import { buildAppointment, buildMedication } from '@tests/support/builders';
import { openTab, pressButton, pressSwitch } from '@tests/support/interactions';
import type { StoreOptions } from '@tests/support/openStore';
import { listPendingIds } from '@tests/support/reminders';
import { renderApp } from '@tests/support/renderApp';

const records = { medications: [buildMedication({ name: 'Levothyroxine' })] };

async function openReminderSettings(options?: StoreOptions) {
  const app = await renderApp(options);
  await openTab('More');
  await pressButton('Reminders');
  return { ...app, scheduler: app.services.reminderScheduler };
}

describe('ReminderSettingsScreen', () => {
  it('lists the upcoming reminders in order', async () => {
    const appointments = [buildAppointment({ reminderOn: true })];

    await openReminderSettings({ records: { ...records, appointments } });

    expect(screen.getAllByText(/ at \d\d:00$/)).toEqual([
      screen.getByText('Every day at 08:00'),
      screen.getByText('Wed 13 Jan at 18:00'),
    ]);
  });

  it('does not ask for permission before a reminder is turned on', async () => {
    const { scheduler } = await openReminderSettings();

    expect(scheduler.permissionRequestCount).toBe(0);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('asks for permission only the first time a reminder is turned on', async () => {
    const { scheduler } = await openReminderSettings();

    await pressSwitch('Daily check-in reminder');
    await pressSwitch('Allow reminders');
    await pressSwitch('Allow reminders');

    expect(scheduler.permissionRequestCount).toBe(1);
  });

  it('cancels everything when the master switch is turned off', async () => {
    const { services } = await openReminderSettings({ records });

    await pressSwitch('Allow reminders');

    expect(listPendingIds(services)).toEqual([]);
  });

  it('adds names to pending notifications when names are turned on', async () => {
    const { scheduler } = await openReminderSettings({ records });

    await pressSwitch('Show medication names');

    expect(scheduler.getPendingNotifications()).toMatchObject([{ body: 'Levothyroxine' }]);
  });

  it('schedules the check-in reminder at the chosen time', async () => {
    const { services, pickTime } = await openReminderSettings();

    await pressSwitch('Daily check-in reminder');
    await pickTime(/^Check-in time/, '21:30');

    expect(listPendingIds(services)).toEqual(['checkIn/21:30']);
  });

  it('schedules a test reminder five seconds ahead', async () => {
    const { scheduler } = await openReminderSettings({ now: '2027-01-08T09:00' });

    await pressButton('Send a test reminder');

    expect(scheduler.getPendingNotifications()).toMatchObject([
      { title: 'Test reminder', reminder: { fireAt: '2027-01-08T09:00:05.000Z' } },
    ]);
  });

  it('says that the test reminder was not sent when the user refuses permission', async () => {
    const { scheduler } = await openReminderSettings();
    scheduler.grantsPermission = false;

    await pressButton('Send a test reminder');

    expect(screen.getByText('The test reminder could not be sent')).toBeOnTheScreen();
  });

  it('links to the battery settings while the system optimises the app', async () => {
    const services = createFakeServices();
    services.reminderScheduler.access.isBatteryOptimized = true;
    const { scheduler } = await openReminderSettings({ services });

    await pressButton(/^Battery settings/);

    expect(scheduler.openedSettingsPages).toEqual(['battery']);
  });
});
