import { compareStrings, groupBy } from '@/utils/collections';

import { getMarkerLetter } from '../charts/chartMarkers';
import { calculateDailyMean, filterValuesInRange, type DailyValue } from '../charts/chartPoints';
import type { Medication } from '../medications/medication';
import { listRegimenChanges } from '../medications/regimenChanges';
import type { DateFormatter } from '../time/dateFormatter';
import { addLocalDays, getTrailingRange, type DateRange, type LocalDate } from '../time/localDate';

export const COMPARISON_DAYS = 28;
const MIN_LOGGED_DAYS = 5;

/** Every medication start, change and stop of one date. */
export interface TrendMarker {
  date: LocalDate;
  /** The first day that counts as "after". A stop is dated on the last day with doses. */
  effectiveDate: LocalDate;
  letter: string;
  descriptions: string[];
}

interface WindowMean {
  /** Null with fewer than `MIN_LOGGED_DAYS` logged days. */
  mean: number | null;
  dayCount: number;
}

/** Lists the markers in `range`, oldest first. */
export function listTrendMarkers(
  medications: readonly Medication[],
  { fromDate, toDate }: DateRange,
  formatter: DateFormatter
): TrendMarker[] {
  const changes = medications
    .flatMap(medication =>
      listRegimenChanges(medication, formatter).map(change => ({
        ...change,
        name: medication.name,
      }))
    )
    .filter(({ date }) => date >= fromDate && date <= toDate)
    .sort((left, right) => compareStrings(left.date, right.date));

  return [...groupBy(changes, ({ date }) => date)].map(([date, dayChanges], index) => ({
    date,
    effectiveDate: dayChanges.every(({ kind }) => kind === 'stopped')
      ? addLocalDays(date, 1)
      : date,
    letter: getMarkerLetter(index),
    descriptions: dayChanges.map(({ name, description }) => `${name} · ${description}`),
  }));
}

function calculateWindowMean(values: readonly DailyValue[], toDate: LocalDate): WindowMean {
  const windowValues = filterValuesInRange(values, getTrailingRange(toDate, COMPARISON_DAYS));
  const dayCount = windowValues.length;
  return { mean: dayCount < MIN_LOGGED_DAYS ? null : calculateDailyMean(windowValues), dayCount };
}

/** Averages the `COMPARISON_DAYS` before `effectiveDate`, and as many starting on it. */
export function compareAroundDate(
  values: readonly DailyValue[],
  effectiveDate: LocalDate
): Record<'before' | 'after', WindowMean> {
  return {
    before: calculateWindowMean(values, addLocalDays(effectiveDate, -1)),
    after: calculateWindowMean(values, addLocalDays(effectiveDate, COMPARISON_DAYS - 1)),
  };
}
