import type { Medication } from '@/domain/medications/medication';
import { toDelete } from '@/domain/records/recordChanges';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import { createFakeServices } from '@dev/services.fake';
import { buildMedication } from '@tests/support/builders';
import { readStoredRecords, restartProcess } from '@tests/support/openStore';
import { deliverNotifications, openStoreWithReminders } from '@tests/support/reminders';

import { recordsChanged } from '../actions';
import { recordDose } from '../thunks/doseThunks';

const TITLE = 'Your 08:00 dose';
const SLOT = { medicationIds: ['medication-1'], date: '2027-01-04', time: '08:00' };

describe.each([
  ['absolute triggers', false],
  ['wall-clock triggers', true],
])('notification actions with %s', (_description, followsWallClock) => {
  /** Schedules at 07:00 on 4 January, then delivers what is due at `deliveredAt`. */
  async function receiveReminder(
    deliveredAt: string,
    medications: Medication[] = [buildMedication()]
  ) {
    const services = createFakeServices('2027-01-04T07:00');
    services.reminderScheduler.followsWallClock = followsWallClock;
    const context = await openStoreWithReminders({ services, records: { medications } });
    await deliverNotifications(services, deliveredAt);
    const readStoredLogs = async () => (await readStoredRecords(services.storage)).doseLogs;
    return { ...context, readStoredLogs };
  }

  it.each(['taken', 'skipped'] as const)('stores %s when the app is not running', async status => {
    const { services, scheduler, readStoredLogs } = await receiveReminder('2027-01-04T08:00');
    restartProcess(services);

    await scheduler.pressNotification(TITLE, status);

    expect(await readStoredLogs()).toMatchObject([{ date: '2027-01-04', time: '08:00', status }]);
  });

  it('applies Taken at 00:20 to the 23:30 dose of the day before', async () => {
    const medication = buildMedication({ regimen: { times: ['23:30'] } });
    const { services, scheduler, readStoredLogs } = await receiveReminder('2027-01-04T23:30', [
      medication,
    ]);
    services.clock.setNow('2027-01-05T00:20');

    await scheduler.pressNotification('Your 23:30 dose', 'taken');

    expect(await readStoredLogs()).toMatchObject([{ date: '2027-01-04', status: 'taken' }]);
    expect(await deliverNotifications(services, '2027-01-05T23:30')).toEqual(['Your 23:30 dose']);
  });

  it('applies Taken at 11:00 to the 08:00 dose and not to the 12:00 dose', async () => {
    const medication = buildMedication({ regimen: { times: ['08:00', '12:00'] } });
    const { services, scheduler, readStoredLogs } = await receiveReminder('2027-01-04T08:00', [
      medication,
    ]);
    services.clock.setNow('2027-01-04T11:00');

    await scheduler.pressNotification(TITLE, 'taken');

    expect(await readStoredLogs()).toMatchObject([{ time: '08:00', status: 'taken' }]);
    expect(await deliverNotifications(services, '2027-01-04T12:00')).toEqual(['Your 12:00 dose']);
  });

  it('applies Taken to the latest occurrence of a trigger created days ago', async () => {
    const { scheduler, readStoredLogs } = await receiveReminder('2027-01-20T08:01');

    await scheduler.pressNotification(TITLE, 'taken');

    expect(await readStoredLogs()).toMatchObject([{ date: '2027-01-20' }]);
  });

  it('changes only the doses that are still unlogged', async () => {
    const medications = [buildMedication({ id: 'a' }), buildMedication({ id: 'b' })];
    const { store, scheduler, readStoredLogs } = await receiveReminder(
      '2027-01-04T08:00',
      medications
    );
    await store.dispatch(
      recordDose({ medicationIds: ['a'], date: '2027-01-04', time: '08:00' }, 'skipped')
    );

    await scheduler.pressNotification('Your 08:00 doses', 'taken');

    expect(await readStoredLogs()).toMatchObject([
      { medicationId: 'a', status: 'skipped' },
      { medicationId: 'b', status: 'taken' },
    ]);
  });

  it('logs nothing for a medication that has been deleted', async () => {
    const { store, scheduler, readStoredLogs } = await receiveReminder('2027-01-04T08:00');
    store.dispatch(recordsChanged({ medications: [toDelete(buildMedication())] }));

    await scheduler.pressNotification(TITLE, 'taken');

    expect(await readStoredLogs()).toEqual([]);
  });

  it('logs nothing for a tap', async () => {
    const { scheduler, readStoredLogs } = await receiveReminder('2027-01-04T08:00');

    await scheduler.pressNotification(TITLE);

    expect(await readStoredLogs()).toEqual([]);
  });

  it('fires again 10 minutes after Snooze when the app is not running', async () => {
    const { services, scheduler } = await receiveReminder('2027-01-04T08:00');
    restartProcess(services);

    await scheduler.pressNotification(TITLE, 'snooze');

    expect(await deliverNotifications(services, '2027-01-04T08:09')).toEqual([]);
    expect(await deliverNotifications(services, '2027-01-04T08:10')).toEqual([
      'Snoozed: your 08:00 dose',
    ]);
  });

  it('applies Taken on a snooze after midnight to the original dose', async () => {
    const medication = buildMedication({ regimen: { times: ['23:55'] } });
    const { services, scheduler, readStoredLogs } = await receiveReminder('2027-01-04T23:55', [
      medication,
    ]);
    await scheduler.pressNotification('Your 23:55 dose', 'snooze');
    await deliverNotifications(services, '2027-01-05T00:05');

    await scheduler.pressNotification('Snoozed: your 23:55 dose', 'taken');

    expect(await readStoredLogs()).toMatchObject([{ date: '2027-01-04', time: '23:55' }]);
  });

  it('stores one log when Taken is tapped twice', async () => {
    const { store, readStoredLogs } = await receiveReminder('2027-01-04T08:00');

    await Promise.all([
      store.dispatch(recordDose(SLOT, 'taken')),
      store.dispatch(recordDose(SLOT, 'taken')),
    ]);

    expect(await readStoredLogs()).toHaveLength(1);
  });

  it('cancels the snooze when the dose is recorded in the app', async () => {
    const { services, store, scheduler } = await receiveReminder('2027-01-04T08:00');
    await scheduler.pressNotification(TITLE, 'snooze');
    services.clock.setNow('2027-01-04T08:03');

    await store.dispatch(recordDose(SLOT, 'taken'));
    await yieldToEventLoop();

    expect(await deliverNotifications(services, '2027-01-04T08:10')).toEqual([]);
  });

  it('leaves no toast for the next open after an action in the background', async () => {
    const { store, scheduler } = await receiveReminder('2027-01-04T08:00');

    await scheduler.pressNotification(TITLE, 'taken');

    expect(store.getState().session.toast).toBeNull();
  });

  it.each(['isReadFailing', 'isWriteFailing'] as const)(
    'reports the unsaved answer when storage %s',
    async fault => {
      const { services, scheduler } = await receiveReminder('2027-01-04T08:00');
      restartProcess(services);
      services.storage[fault] = true;

      await scheduler.pressNotification(TITLE, 'taken');

      expect(scheduler.immediateNotifications).toMatchObject([
        { title: 'Your answer was not saved' },
      ]);
    }
  );
});
