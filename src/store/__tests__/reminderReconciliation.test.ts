import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import { buildCollections, buildMedication } from '@tests/support/builders';
import {
  deliverNotifications,
  listPendingIds,
  openStoreWithReminders,
} from '@tests/support/reminders';

import { slicesReplaced } from '../actions';
import { recordDose } from '../thunks/doseThunks';
import { reconcileReminders } from '../thunks/reconciliationThunks';
import { updateSettings } from '../thunks/settingsThunks';

const TITLE = 'Your 08:00 dose';
const SLOT = { medicationIds: ['medication-1'], date: '2027-01-08', time: '08:00' };
const REPEATING_MEDICATION = buildMedication();
const ONE_OFF_MEDICATION = buildMedication({ regimen: { endDate: '2027-12-31' } });

function scheduleReminders(...medications: ReturnType<typeof buildMedication>[]) {
  return openStoreWithReminders({ now: '2027-01-08T07:00', records: { medications } });
}

describe('reconcileReminders', () => {
  it('leaves nothing pending or snoozed for a medication that Replace removes', async () => {
    const otherMedication = buildMedication({ id: 'other', regimen: { times: ['21:00'] } });
    const { services, store, scheduler } = await scheduleReminders(
      REPEATING_MEDICATION,
      otherMedication
    );
    await deliverNotifications(services, '2027-01-08T08:00');
    await scheduler.pressNotification(TITLE, 'snooze');

    store.dispatch(slicesReplaced(buildCollections({ medications: [otherMedication] })));
    await yieldToEventLoop();

    expect(listPendingIds(services)).toEqual(['dose/21:00']);
  });

  it('dismisses a displayed notification once its dose is logged in the app', async () => {
    const { services, store, scheduler } = await scheduleReminders(REPEATING_MEDICATION);
    await deliverNotifications(services, '2027-01-08T08:00');

    await store.dispatch(recordDose(SLOT, 'taken'));
    await yieldToEventLoop();

    expect(scheduler.getDisplayedNotifications()).toEqual([]);
  });

  it('dismisses displayed notifications when reminders are switched off', async () => {
    const { services, store, scheduler } = await scheduleReminders(REPEATING_MEDICATION);
    await deliverNotifications(services, '2027-01-08T08:00');

    await store.dispatch(updateSettings({ remindersEnabled: false }));
    await yieldToEventLoop();

    expect(scheduler.getDisplayedNotifications()).toEqual([]);
  });

  it('re-creates the alarms that a force-stop removed', async () => {
    const { services, store, scheduler } = await scheduleReminders(REPEATING_MEDICATION);
    scheduler.forceStopApp();

    await store.dispatch(reconcileReminders());

    expect(await deliverNotifications(services, '2027-01-08T08:00')).toEqual([TITLE]);
  });

  it('schedules alarms that fire without exact-alarm access', async () => {
    const { services, store, scheduler } = await scheduleReminders(REPEATING_MEDICATION);
    scheduler.access.canScheduleExactAlarms = false;

    await store.dispatch(reconcileReminders());

    expect(await deliverNotifications(services, '2027-01-08T08:00')).toEqual([TITLE]);
  });

  it('does not re-create a pending trigger that is seconds away', async () => {
    const { services, store, scheduler } = await scheduleReminders(REPEATING_MEDICATION);
    const scheduleNotification = jest.spyOn(scheduler, 'scheduleNotification');
    services.clock.setNow('2027-01-08T07:59:58');

    await store.dispatch(reconcileReminders());

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('schedules the other reminders when one fails', async () => {
    const { store, scheduler } = await scheduleReminders(ONE_OFF_MEDICATION);
    await scheduler.cancelAllNotifications();
    jest
      .spyOn(scheduler, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('injected fault'));

    await store.dispatch(reconcileReminders());

    expect(scheduler.getPendingNotifications()).toHaveLength(59);
  });

  it('corrects the daylight-saving drift of a repeating trigger on delivery', async () => {
    const { services } = await scheduleReminders(REPEATING_MEDICATION);

    await deliverNotifications(services, '2027-03-27T08:00');

    expect(await deliverNotifications(services, '2027-03-28T08:00')).toEqual([TITLE]);
  });
});

describe('recording a dose', () => {
  it('does not wait for the scheduler', async () => {
    const { store, scheduler } = await scheduleReminders(REPEATING_MEDICATION);
    jest.spyOn(scheduler, 'getAccess').mockReturnValue(new Promise(() => undefined));

    expect(await store.dispatch(recordDose(SLOT, 'taken'))).toBe(true);
  });

  it('leaves the stored reminders slice unchanged, even for a snoozed dose', async () => {
    const { services, store, scheduler } = await scheduleReminders(REPEATING_MEDICATION);
    await deliverNotifications(services, '2027-01-08T08:00');
    await scheduler.pressNotification(TITLE, 'snooze');
    const { reminders } = store.getState();

    await store.dispatch(recordDose(SLOT, 'taken'));
    await yieldToEventLoop();

    expect(store.getState().reminders).toBe(reminders);
  });
});

describe.each([
  ['repeating', REPEATING_MEDICATION],
  ['one-off', ONE_OFF_MEDICATION],
])('an undelivered %s alarm for 08:00', (_description, medication) => {
  async function reconcileAt(now: string) {
    const context = await scheduleReminders(medication);
    context.services.clock.setNow(now);
    await context.store.dispatch(reconcileReminders());
    return context;
  }

  it('still fires after a reconciliation at 08:20', async () => {
    const { services } = await reconcileAt('2027-01-08T08:20');

    expect(await deliverNotifications(services, '2027-01-08T08:40')).toEqual([TITLE]);
  });

  it('counts towards the limit', async () => {
    const { scheduler } = await reconcileAt('2027-01-08T08:20');

    expect(scheduler.getPendingNotifications().length).toBeLessThanOrEqual(60);
  });

  it('is followed by one reminder on the next day', async () => {
    const { services } = await reconcileAt('2027-01-08T08:20');
    await deliverNotifications(services, '2027-01-08T08:40');

    expect(await deliverNotifications(services, '2027-01-09T08:00')).toEqual([TITLE]);
  });

  it('is cancelled when its dose is logged', async () => {
    const { services, store } = await reconcileAt('2027-01-08T08:20');

    await store.dispatch(recordDose(SLOT, 'taken'));
    await yieldToEventLoop();

    expect(await deliverNotifications(services, '2027-01-08T08:40')).toEqual([]);
  });

  it('is cancelled after two hours', async () => {
    const { services } = await reconcileAt('2027-01-08T10:00');

    expect(await deliverNotifications(services, '2027-01-08T10:01')).toEqual([]);
  });

  it('does not stop the next reminder when a force-stop removed it', async () => {
    const { services, store, scheduler } = await scheduleReminders(medication);
    scheduler.forceStopApp();
    services.clock.setNow('2027-01-08T08:20');

    await store.dispatch(reconcileReminders());

    expect(await deliverNotifications(services, '2027-01-09T08:00')).toEqual([TITLE]);
  });
});
