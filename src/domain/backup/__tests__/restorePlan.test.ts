import { buildRestorePlan } from '@tests/support/backups';
import {
  buildAppointment,
  buildCheckIn,
  buildCollections,
  buildDoseLog,
  buildEvent,
  buildMedication,
} from '@tests/support/builders';

const medications = [buildMedication()];

describe('planRestore', () => {
  it.each([
    ['merge', { addedCount: 2, updatedCount: 1, removedCount: 0 }],
    ['replace', { addedCount: 2, updatedCount: 1, removedCount: 1 }],
  ] as const)('counts what %s adds, updates and removes', async (mode, expectedCounts) => {
    const [unchangedEvent, editedEvent] = [buildEvent(), buildEvent()];
    const local = buildCollections({ events: [unchangedEvent, editedEvent, buildEvent()] });
    const laterVersion = { ...editedEvent, title: 'Edited', updatedAt: '2027-01-05T00:00:00.000Z' };

    const plan = await buildRestorePlan(local, {
      events: [unchangedEvent, laterVersion, buildEvent(), buildEvent()],
    });

    expect(plan[mode]).toMatchObject(expectedCounts);
  });

  it('counts a missed log that a taken one replaces as an update', async () => {
    const local = buildCollections({ medications, doseLogs: [buildDoseLog({ status: 'missed' })] });

    const plan = await buildRestorePlan(local, { medications, doseLogs: [buildDoseLog()] });

    expect(plan.merge).toMatchObject({ addedCount: 0, updatedCount: 1, removedCount: 0 });
  });

  it('names only the medications that would become active', async () => {
    const plan = await buildRestorePlan(buildCollections({ medications }), {
      medications: [
        ...medications,
        buildMedication({ id: 'active', name: 'Iron' }),
        buildMedication({ id: 'stopped', name: 'Naproxen', status: 'stopped' }),
      ],
    });

    expect(plan.merge.activatedMedicationNames).toEqual(['Iron']);
  });

  it('counts the repeated ids and natural keys of the file', async () => {
    const plan = await buildRestorePlan(buildCollections(), {
      medications: [...medications, ...medications],
      checkIns: [buildCheckIn(), buildCheckIn()],
    });

    expect(plan).toMatchObject({ duplicateCount: 2, replace: { addedCount: 2 } });
  });

  it('counts the dangling references of the file', async () => {
    const plan = await buildRestorePlan(buildCollections(), {
      doseLogs: [buildDoseLog()],
      events: [buildEvent({ kind: 'checkin', refId: 'missing' })],
      appointments: [buildAppointment({ eventIds: ['missing'] })],
    });

    expect(plan).toMatchObject({ danglingReferenceCount: 3, duplicateCount: 0 });
  });

  it('keeps the reference of a month that a merge does not change', async () => {
    const local = buildCollections({ events: [buildEvent({ localDate: '2026-12-01' })] });

    const plan = await buildRestorePlan(local, { events: [buildEvent()] });

    expect(plan.merge.collections.events.byMonth['2026-12']).toBe(local.events.byMonth['2026-12']);
  });
});
