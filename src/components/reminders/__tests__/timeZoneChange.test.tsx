import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/services.fake';
import { buildDoseLog, buildMedication } from '@tests/support/builders';
import { pressButton, pressRadio, runAndSettle } from '@tests/support/interactions';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';
import { setTimeZone } from '@tests/support/timeZone';

const NOTICE_TITLE = 'Your time zone has changed';

/** Opens the app in London at 09:00, with today's 08:00 dose taken. */
function renderAppInLondon(services = createFakeServices('2027-01-08T09:00')) {
  return renderApp({
    services,
    records: { medications: [buildMedication()], doseLogs: [buildDoseLog()] },
  });
}

async function reopenInSydney(app: RenderedApp, localNow = '2027-01-09T07:00'): Promise<void> {
  setTimeZone('Australia/Sydney');
  await app.reopenApp(localNow);
}

async function restartInSydney(): Promise<RenderedApp> {
  const app = await renderAppInLondon();
  await reopenInSydney(app);
  await app.restartApp();
  return app;
}

describe('the reload after a time-zone change', () => {
  it('does not happen while the zone is unchanged', async () => {
    const app = await renderAppInLondon();

    await app.reopenApp('2027-01-09T07:00');

    expect(app.services.appLifecycle.reloadCount).toBe(0);
  });

  it('happens on return to the foreground', async () => {
    const app = await renderAppInLondon();
    setTimeZone('Australia/Sydney');

    await app.reopenApp();

    expect(app.services.appLifecycle.reloadCount).toBe(1);
  });

  it('precedes marking doses as missed', async () => {
    const app = await renderAppInLondon();

    await reopenInSydney(app, '2027-01-12T07:00');

    expect(app.getRecords().doseLogs).toMatchObject([{ status: 'taken' }]);
  });

  it('waits until a form with edits is saved', async () => {
    const app = await renderAppInLondon();
    await pressButton('Full check-in');
    await pressRadio(/^Mood 4/);
    await reopenInSydney(app);
    expect(app.services.appLifecycle.reloadCount).toBe(0);

    await pressButton('Save');

    expect(app.services.appLifecycle.reloadCount).toBe(1);
  });

  it('does not happen while the state cannot be stored', async () => {
    const app = await renderAppInLondon();
    app.services.storage.isWriteFailing = true;

    await reopenInSydney(app);

    expect(app.services.appLifecycle.reloadCount).toBe(0);
  });

  it('precedes recording an answer to a repeating wall-clock trigger', async () => {
    const services = createFakeServices('2027-01-08T09:00');
    const scheduler = Object.assign(services.reminderScheduler, { followsWallClock: true });
    const app = await renderAppInLondon(services);
    await reopenInSydney(app, '2027-01-09T08:00');
    await runAndSettle(scheduler.deliverDueNotifications);
    await runAndSettle(() => scheduler.pressNotification('Your 08:00 dose', 'taken'));
    expect(app.getRecords().doseLogs).toHaveLength(1);

    await app.restartApp();

    expect(app.getRecords().doseLogs[1]).toMatchObject({ date: '2027-01-09', status: 'taken' });
  });
});

describe('the first launch in a new time zone', () => {
  it('moves the one reminder to the new wall clock', async () => {
    const { services } = await restartInSydney();

    expect(services.reminderScheduler.getPendingNotifications()).toMatchObject([
      { reminder: { date: '2027-01-09', time: '08:00', fireAt: '2027-01-08T21:00:00.000Z' } },
    ]);
  });

  it('shows the notice with the last dose in local time', async () => {
    await restartInSydney();

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Last taken yesterday at 19:00, 12 hours ago')).toBeOnTheScreen();
  });

  it('keeps a dismissed notice hidden after a restart', async () => {
    const app = await restartInSydney();

    await pressButton('Got it');
    await app.restartApp();

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
