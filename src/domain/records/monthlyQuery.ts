import { memoizeByReference } from '@/utils/memoizeByReference';

import { getMonthRecords, listMonthKeys, type MonthlyCollection } from './monthlyCollection';

/**
 * Creates a query over a whole history that re-reads only the months that changed. It returns
 * the results of `queryMonth` for every month, oldest first.
 */
export function createMonthlyQuery<Item, Result>(
  queryMonth: (records: readonly Item[]) => Result[]
): (collection: MonthlyCollection<Item>) => Result[] {
  const getMonthResults = memoizeByReference(queryMonth);
  return collection =>
    listMonthKeys(collection).flatMap(monthKey =>
      getMonthResults(getMonthRecords(collection, monthKey))
    );
}
