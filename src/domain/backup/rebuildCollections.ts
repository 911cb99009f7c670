import { forEachItem, type SlicedTask } from '@/utils/slicedTask';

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
import { getMonthKey, type LocalDate, type MonthKey } from '../time/localDate';

type DatedRecord = BaseRecord & ({ localDate: LocalDate } | { date: LocalDate });

function getRecordMonth(record: DatedRecord): MonthKey {
  return getMonthKey('localDate' in record ? record.localDate : record.date);
}

function* rebuildMonths<Item extends DatedRecord>(
  adapter: MonthlyAdapter<Item>,
  records: readonly Item[],
  previousCollection: MonthlyCollection<Item>
): SlicedTask<MonthlyCollection<Item>> {
  const recordsByMonth = new Map<MonthKey, Item[]>();
  yield* forEachItem(records, record => {
    const monthKey = getRecordMonth(record);
    const monthRecords = recordsByMonth.get(monthKey);
    if (monthRecords) monthRecords.push(record);
    else recordsByMonth.set(monthKey, [record]);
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
