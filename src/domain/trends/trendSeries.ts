import { groupBy } from '@/utils/collections';
import { calculateMean, type Extent } from '@/utils/statistics';

import type { DailyValue } from '../charts/chartPoints';

/** How the values of a series are bounded, printed and explained. */
export interface TrendScale {
  /** Omitted when the axis fits the values. */
  extent?: Extent;
  /** The caption of the value axis. */
  description: string;
  formatValue: (value: number) => string;
}

export interface TrendSeries {
  /** Unique within a category. */
  key: string;
  /** The name on the series' chip. */
  label: string;
  /** The words before the mean: "Sleep quality averaged". */
  summaryPrefix: string;
  scale: TrendScale;
  values: DailyValue[];
}

export function createRatingScale(
  minimum: number,
  maximum: number,
  description: string
): TrendScale {
  return { extent: { minimum, maximum }, description, formatValue: value => value.toFixed(1) };
}

export function createPercentScale(description: string): TrendScale {
  return {
    extent: { minimum: 0, maximum: 100 },
    description,
    formatValue: value => `${Math.round(value)}%`,
  };
}

/**
 * Averages the values of each date and weights the day by their count, so that a mean of days equals
 * the mean of the records. A record for which `getValue` returns null is skipped.
 */
export function toDailyValues<Item extends Pick<DailyValue, 'date'>>(
  records: readonly Item[],
  getValue: (record: Item) => number | null
): DailyValue[] {
  return [...groupBy(records, ({ date }) => date)].flatMap(([date, dayRecords]) => {
    const dayValues = dayRecords.map(getValue).filter(dayValue => dayValue !== null);
    const value = calculateMean(dayValues);
    return value === null ? [] : { date, value, weight: dayValues.length };
  });
}
