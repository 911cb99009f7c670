import { screen } from '@testing-library/react-native';

import { buildMedication } from '@tests/support/builders';
import { pressButton } from '@tests/support/interactions';
import { listPendingIds } from '@tests/support/reminders';
import { renderApp } from '@tests/support/renderApp';

const SNOOZE_LABEL = 'Snooze: Levothyroxine at 08:00';
const SNOOZED_LABEL = 'Snoozed until 09:10: Levothyroxine at 08:00';
const records = { medications: [buildMedication({ remindersOn: false })] };

async function snoozeDoseAtNine() {
  const app = await renderApp({ now: '2027-01-08T09:00', records });
  await pressButton(SNOOZE_LABEL);
  return app;
}

describe('Snooze on Today', () => {
  it('schedules a reminder in 10 minutes, also for a medication without reminders', async () => {
    const { services } = await snoozeDoseAtNine();

    expect(listPendingIds(services)).toEqual(['snooze/08:00/2027-01-08/2027-01-08T09:10:00.000Z']);
  });

  it('survives a restart', async () => {
    const app = await snoozeDoseAtNine();

    await app.restartApp();

    expect(screen.getByRole('button', { name: SNOOZED_LABEL })).toBeOnTheScreen();
  });

  it('replaces the earlier snooze of the same dose', async () => {
    const app = await snoozeDoseAtNine();
    await app.setNow('2027-01-08T09:05');

    await pressButton(SNOOZED_LABEL);

    expect(listPendingIds(app.services)).toEqual([
      'snooze/08:00/2027-01-08/2027-01-08T09:15:00.000Z',
    ]);
  });

  it('is offered again once the 10 minutes have passed', async () => {
    const app = await snoozeDoseAtNine();

    await app.setNow('2027-01-08T09:10');

    expect(screen.getByRole('button', { name: SNOOZE_LABEL })).toBeOnTheScreen();
  });

  it('is hidden while all reminders are switched off', async () => {
    await renderApp({ records, settings: { remindersEnabled: false } });

    expect(screen.queryByRole('button', { name: SNOOZE_LABEL })).toBeNull();
  });
});
