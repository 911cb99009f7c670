import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import { buildCollections, buildMedication } from '@tests/support/builders';
import { deliverNotifications, listPendingIds } from '@tests/support/reminders';

import { slicesReplaced } from '../actions';
import { recordDose } from '../thunks/doseThunks';
import { reconcileReminders } from '../thunks/reconciliationThunks';
import { updateSettings } from '../thunks/settingsThunks';

import {
  ONE_OFF_MEDICATION,
  REPEATING_MEDICATION,
  scheduleReminders,
  SLOT,
  TITLE,
} from './morningDose';

describe('reconcileReminders', () => {
  it('keeps only the reminders of the medications that remain after slicesReplaced', async () => {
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
