import { compareStrings, groupBy } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoizeByReference';

import {
  addLocalMonths,
  getMonthKey,
  type DateRange,
  type LocalDate,
  type MonthKey,
} from '../time/localDate';

import type { BaseRecord } from './baseRecord';
import { applyChanges, toDelete, toInsert, type RecordChange } from './recordChanges';

/**
 * Records grouped by calendar month, so that a read or write costs the same at any history
 * length. Each month is non-empty, sorted by date, and keeps its reference until it changes.
 */
export interface MonthlyCollection<Item> {
  byMonth: Readonly<Record<MonthKey, readonly Item[]>>;
}

const EMPTY_MONTH: readonly never[] = [];

const getSortedMonthKeys = memoizeByReference((collection: MonthlyCollection<unknown>) =>
  Object.keys(collection.byMonth).sort()
);

/** Lists the months that hold records, oldest first. */
export function listMonthKeys(collection: MonthlyCollection<unknown>): MonthKey[] {
  return getSortedMonthKeys(collection).slice();
}

export function getMonthRecords<Item>(
  collection: MonthlyCollection<Item>,
  monthKey: MonthKey
): readonly Item[] {
  return collection.byMonth[monthKey] ?? EMPTY_MONTH;
}

/** Counts by binary search the leading items for which `isLeading` is true. */
function countLeadingItems<Item>(
  items: readonly Item[],
  isLeading: (item: Item) => boolean
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isLeading(items[middleIndex] as Item)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Creates the operations on a collection whose records are dated by `getDate`. */
export function createMonthlyAdapter<Item extends BaseRecord>(
  getDate: (record: Item) => LocalDate
) {
  type Collection = MonthlyCollection<Item>;

  function getRecordMonth(record: Item): MonthKey {
    return getMonthKey(getDate(record));
  }

  /** A new record is usually the latest, and Hermes sorts ordered input no faster than any other. */
  function sortByDate(records: Item[]): readonly Item[] {
    let previousDate = '';
    for (const record of records) {
      const date = getDate(record);
      if (date < previousDate)
        return records.sort((left, right) => compareStrings(getDate(left), getDate(right)));
      previousDate = date;
    }
    return records;
  }

  /** A change that moves a record to another month becomes a delete and an insert. */
  function splitByMonth(change: RecordChange<Item>) {
    const { before, after } = change;
    if (before && after && getRecordMonth(before) === getRecordMonth(after)) {
      return [{ ...change, monthKey: getRecordMonth(after) }];
    }
    return [
      ...(before ? [{ ...toDelete(before), monthKey: getRecordMonth(before) }] : []),
      ...(after ? [{ ...toInsert(after), monthKey: getRecordMonth(after) }] : []),
    ];
  }

  return {
    createCollection(records: readonly Item[]): Collection {
      const byMonth: Record<MonthKey, readonly Item[]> = {};
      for (const [monthKey, monthRecords] of groupBy(records, getRecordMonth)) {
        byMonth[monthKey] = sortByDate(monthRecords);
      }
      return { byMonth };
    },

    applyChanges(collection: Collection, changes: readonly RecordChange<Item>[]): Collection {
      const byMonth = { ...collection.byMonth };
      for (const [monthKey, monthChanges] of groupBy(
        changes.flatMap(splitByMonth),
        change => change.monthKey
      )) {
        const records = applyChanges(getMonthRecords(collection, monthKey), monthChanges);
        if (records.length > 0) {
          byMonth[monthKey] = sortByDate(records);
        } else {
          Reflect.deleteProperty(byMonth, monthKey);
        }
      }
      return { byMonth };
    },

    /** Lists every record, oldest first. The cost grows with the history. */
    listAll(collection: Collection): Item[] {
      return listMonthKeys(collection).flatMap(monthKey => getMonthRecords(collection, monthKey));
    },

    /** Lists the records in `range`, oldest first, reading only the months that it spans. */
    listInRange(collection: Collection, { fromDate, toDate }: DateRange): Item[] {
      const records: Item[] = [];
      const lastMonthKey = getMonthKey(toDate);
      for (let key = getMonthKey(fromDate); key <= lastMonthKey; key = addLocalMonths(key, 1)) {
        for (const record of getMonthRecords(collection, key)) {
          const date = getDate(record);
          if (date >= fromDate && date <= toDate) records.push(record);
        }
      }
      return records;
    },

    listOnDate(collection: Collection, date: LocalDate): Item[] {
      const records = getMonthRecords(collection, getMonthKey(date));
      return records.slice(
        countLeadingItems(records, record => getDate(record) < date),
        countLeadingItems(records, record => getDate(record) <= date)
      );
    },

    /** Scans from the latest date backwards and stops at the first match. */
    findLatest(collection: Collection, isMatch: (record: Item) => boolean): Item | undefined {
      for (const monthKey of listMonthKeys(collection).reverse()) {
        const match = getMonthRecords(collection, monthKey).filter(isMatch).pop();
        if (match) return match;
      }
      return undefined;
    },
  };
}

export type MonthlyAdapter<Item extends BaseRecord> = ReturnType<typeof createMonthlyAdapter<Item>>;
