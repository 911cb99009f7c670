import { getMonthRecords, listMonthKeys, type MonthlyCollection } from './monthlyCollection';

/** Caches the result for each month's array, which keeps its reference until the month changes. */
export function memoizeByMonth<Item, Result extends object>(
  computeResult: (records: readonly Item[]) => Result
): (records: readonly Item[]) => Result {
  const resultsByMonth = new WeakMap<readonly Item[], Result>();
  return records => {
    let result = resultsByMonth.get(records);
    if (!result) {
      result = computeResult(records);
      resultsByMonth.set(records, result);
    }
    return result;
  };
}

/**
 * Creates a query over a whole history that re-reads only the months that changed. It returns
 * the results of `queryMonth` for every month, oldest first.
 */
export function createMonthlyQuery<Item, Result>(
  queryMonth: (records: readonly Item[]) => Result[]
): (collection: MonthlyCollection<Item>) => Result[] {
  const getMonthResults = memoizeByMonth(queryMonth);
  return collection =>
    listMonthKeys(collection).flatMap(monthKey =>
      getMonthResults(getMonthRecords(collection, monthKey))
    );
}
