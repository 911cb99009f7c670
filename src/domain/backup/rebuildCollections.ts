import { forEachBatch, type SlicedTask } from '@/utils/slicedTask';

import type { BaseRecord } from '../records/baseRecord';
import {
  getMonthRecords,
  type MonthlyAdapter,
  type MonthlyCollection,
} from '../records/monthlyCollection';
import {
  checkInsAdapter,
  doseLogsAdapter,
  eventsAdapter,
  samplesAdapter,
  type RecordArrays,
  type RecordCollections,
} from '../records/records';
import type { MonthKey } from '../time/localDate';

function* rebuildMonths<Item extends BaseRecord>(
  adapter: MonthlyAdapter<Item>,
  records: readonly Item[],
  previousCollection: MonthlyCollection<Item>
): SlicedTask<MonthlyCollection<Item>> {
  const recordsByMonth = new Map<MonthKey, Item[]>();
  yield* forEachBatch(records, batch => {
    for (const [monthKey, batchRecords] of Object.entries(
      adapter.createCollection(batch).byMonth
    )) {
      const monthRecords = recordsByMonth.get(monthKey) ?? [];
      monthRecords.push(...batchRecords);
      recordsByMonth.set(monthKey, monthRecords);
    }
  });

  const byMonth: Record<MonthKey, readonly Item[]> = {};
  for (const [monthKey, monthRecords] of recordsByMonth) {
    const previousRecords = getMonthRecords(previousCollection, monthKey);
    const isUnchanged =
      monthRecords.length === previousRecords.length &&
      monthRecords.every((record, index) => record === previousRecords[index]);
    byMonth[monthKey] = isUnchanged
      ? previousRecords
      : getMonthRecords(adapter.createCollection(monthRecords), monthKey);
    yield monthRecords.length;
  }
  return { byMonth };
}

/**
 * The sliced form of `toRecordCollections`. A month that is unchanged from `previous` keeps its
 * reference, so it is not written again.
 */
export function* rebuildCollections(
  records: RecordArrays,
  previous: RecordCollections
): SlicedTask<RecordCollections> {
  return {
    ...records,
    checkIns: yield* rebuildMonths(checkInsAdapter, records.checkIns, previous.checkIns),
    doseLogs: yield* rebuildMonths(doseLogsAdapter, records.doseLogs, previous.doseLogs),
    events: yield* rebuildMonths(eventsAdapter, records.events, previous.events),
    samples: yield* rebuildMonths(samplesAdapter, records.samples, previous.samples),
  };
}
