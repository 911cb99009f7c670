import { listScheduledDoses } from '@/domain/doses/schedule';
import { toInsert } from '@/domain/records/recordChanges';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import { buildRestorePlan } from '@tests/support/backups';
import { buildCheckIn, buildEvent, buildMedication } from '@tests/support/builders';
import { openStore, readStoredRecords } from '@tests/support/openStore';

import { handleAppOpen } from '../lifecycleThunks';
import { snoozeDoses } from '../reminderThunks';
import { restoreBackup } from '../restoreThunks';
import { saveChanges } from '../saveThunks';

describe('restoreBackup', () => {
  it.each([
    ['replace', '21:00'],
    ['merge', null],
  ] as const)(
    "keeps this phone's disclaimer acceptance among the settings after %s",
    async (mode, checkInReminderTime) => {
      const { store } = await openStore();
      const plan = await buildRestorePlan(store.getState(), {}, { checkInReminderTime: '21:00' });

      await store.dispatch(restoreBackup(plan, mode));

      expect(store.getState().settings).toMatchObject({
        checkInReminderTime,
        disclaimerAcceptedAt: '2027-01-08T09:00:00.000Z',
      });
    }
  );

  it('marks no dose before a Replace as missed', async () => {
    const { store, services, getRecords } = await openStore();
    const plan = await buildRestorePlan(store.getState(), { medications: [buildMedication()] });
    await store.dispatch(restoreBackup(plan, 'replace'));

    services.clock.setNow('2027-01-08T23:00');
    await store.dispatch(handleAppOpen());

    expect(getRecords().doseLogs).toEqual([]);
  });

  it('leaves nothing pending or snoozed for a medication that Replace removes', async () => {
    const medication = buildMedication();
    const { store, services } = await openStore({ records: { medications: [medication] } });
    await store.dispatch(snoozeDoses(listScheduledDoses(medication, '2027-01-08', '2027-01-08')));
    await yieldToEventLoop();
    expect(services.reminderScheduler.getPendingNotifications()).toHaveLength(2);

    await store.dispatch(restoreBackup(await buildRestorePlan(store.getState(), {}), 'replace'));
    await yieldToEventLoop();

    expect(services.reminderScheduler.getPendingNotifications()).toEqual([]);
  });

  it('merges without losing a record that was saved after the preview', async () => {
    const { store, getRecords } = await openStore();
    const [backupEvent, newEvent] = [buildEvent(), buildEvent()];
    const plan = await buildRestorePlan(store.getState(), { events: [backupEvent] });
    await store.dispatch(saveChanges({ events: [toInsert(newEvent)] }));

    await store.dispatch(restoreBackup(plan, 'merge'));

    expect(getRecords().events).toEqual([newEvent, backupEvent]);
  });

  it('rolls back without losing a record that was saved during the write', async () => {
    const { store, services } = await openStore();
    const plan = await buildRestorePlan(store.getState(), { events: [buildEvent()] });
    const checkIn = buildCheckIn();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

    await Promise.all([
      store.dispatch(restoreBackup(plan, 'replace')),
      store.dispatch(saveChanges({ checkIns: [toInsert(checkIn)] })),
    ]);

    expect(await readStoredRecords(services.storage)).toMatchObject({
      checkIns: [checkIn],
      events: [],
    });
  });
});
