import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import { deliverNotifications } from '@tests/support/reminders';

import { recordDose } from '../thunks/doseThunks';
import { reconcileReminders } from '../thunks/reconciliationThunks';

import {
  ONE_OFF_MEDICATION,
  REPEATING_MEDICATION,
  scheduleReminders,
  SLOT,
  TITLE,
} from './morningDose';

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
