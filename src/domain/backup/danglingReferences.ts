import { forEachItem, type SlicedTask } from '@/utils/slicedTask';

import type { RecordArrays } from '../records/records';
import type { TimelineEventKind } from '../timeline/timelineEvent';

import type { MergeResult } from './mergeRecords';

/** Counts the references in `records` to a record that they lack. `index` is their merge result. */
export function* countDanglingReferences(
  records: RecordArrays,
  index: MergeResult
): SlicedTask<number> {
  const medicationsById = new Map(records.medications.map(record => [record.id, record]));
  const findMedication = (id: string) => medicationsById.get(id);
  const targetFinders: Record<Exclude<TimelineEventKind, 'imported'>, (id: string) => unknown> = {
    appointment: index.appointments.findRecord,
    checkin: index.checkIns.findRecord,
    medication_change: findMedication,
    note: index.samples.findRecord,
  };

  let danglingCount = 0;
  function checkReference(id: string | null, findTarget: (id: string) => unknown): void {
    if (id !== null && !findTarget(id)) danglingCount += 1;
  }

  for (const referrers of [records.checkIns, records.doseLogs, records.experiments]) {
    yield* forEachItem<{ medicationId: string | null }>(referrers, ({ medicationId }) =>
      checkReference(medicationId, findMedication)
    );
  }
  yield* forEachItem(records.events, ({ kind, refId }) => {
    if (kind !== 'imported') checkReference(refId, targetFinders[kind]);
  });
  yield* forEachItem(records.appointments, ({ eventIds }) =>
    eventIds.forEach(id => checkReference(id, index.events.findRecord))
  );
  return danglingCount;
}
