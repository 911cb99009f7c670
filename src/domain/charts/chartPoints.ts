import { groupBy } from '@/utils/collections';

import {
  addLocalDays,
  countDaysBetween,
  getTrailingRange,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

const DAYS_PER_WEEK = 7;

/** The value of one logged day. A series has at most one per date and is ordered oldest first. */
export interface DailyValue {
  date: LocalDate;
  value: number;
  /** The day's share in a mean, such as its dose count for adherence. Defaults to 1. */
  weight?: number;
}

/** The value of one day, or the mean of one week. */
export interface ChartPoint extends DateRange {
  value: number;
  /** The number of logged days from which `value` is calculated. */
  dayCount: number;
}

export function filterValuesInRange(
  values: readonly DailyValue[],
  { fromDate, toDate }: DateRange
): DailyValue[] {
  return values.filter(({ date }) => date >= fromDate && date <= toDate);
}

/** Returns the weighted mean of `values`, or null when it is empty. */
export function calculateDailyMean(values: readonly DailyValue[]): number | null {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { value, weight = 1 } of values) {
    weightedSum += value * weight;
    totalWeight += weight;
  }
  return totalWeight === 0 ? null : weightedSum / totalWeight;
}

export function toDailyPoints(values: readonly DailyValue[]): ChartPoint[] {
  return values.map(({ date, value }) => ({ fromDate: date, toDate: date, value, dayCount: 1 }));
}

/**
 * Averages the logged days of each week in `range`. Weeks count back from `range.toDate`, so only
 * the first can be short. A week without a value has no point.
 */
export function calculateWeeklyMeans(
  values: readonly DailyValue[],
  range: DateRange
): ChartPoint[] {
  const valuesByWeek = groupBy(filterValuesInRange(values, range), ({ date }) =>
    Math.floor(countDaysBetween(date, range.toDate) / DAYS_PER_WEEK)
  );
  return [...valuesByWeek].flatMap(([weeksAgo, weekValues]) => {
    const week = getTrailingRange(
      addLocalDays(range.toDate, -weeksAgo * DAYS_PER_WEEK),
      DAYS_PER_WEEK
    );
    const fromDate = week.fromDate < range.fromDate ? range.fromDate : week.fromDate;
    const value = calculateDailyMean(weekValues);
    return value === null
      ? []
      : { fromDate, toDate: week.toDate, value, dayCount: weekValues.length };
  });
}
