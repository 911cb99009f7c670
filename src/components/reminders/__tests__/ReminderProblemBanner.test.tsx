import { screen } from '@testing-library/react-native';

import type { NotificationAccess } from '@/services/reminders/ReminderScheduler';
import { createFakeServices } from '@dev/services.fake';
import { buildMedication } from '@tests/support/builders';
import { pressButton } from '@tests/support/interactions';
import { listPendingIds } from '@tests/support/reminders';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';

const records = { medications: [buildMedication()] };

async function changeAccess(app: RenderedApp, access: Partial<NotificationAccess>): Promise<void> {
  Object.assign(app.services.reminderScheduler.access, access);
  await app.reopenApp();
}

describe('the reminder banner on Today', () => {
  it.each([
    ['Notifications are off', 'notifications', { isAuthorized: false }],
    ['Reminders are blocked', 'channel', { isChannelBlocked: true }],
    ['Reminders may be late', 'exactAlarms', { canScheduleExactAlarms: false }],
  ])('shows "%s" with a button to the %s page', async (title, page, access) => {
    const app = await renderApp({ records });
    await changeAccess(app, access);

    await pressButton('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(app.services.reminderScheduler.openedSettingsPages).toEqual([page]);
  });

  it('disappears when the user returns with notifications allowed', async () => {
    const app = await renderApp({ records });
    await changeAccess(app, { isAuthorized: false });

    await changeAccess(app, { isAuthorized: true });

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('offers a retry after scheduling fails', async () => {
    const services = createFakeServices();
    services.reminderScheduler.isSchedulingFailing = true;
    await renderApp({ services, records });
    services.reminderScheduler.isSchedulingFailing = false;

    await pressButton('Try again');

    expect(listPendingIds(services)).toEqual(['dose/08:00']);
    expect(screen.queryByText('Some reminders could not be set')).toBeNull();
  });
});
