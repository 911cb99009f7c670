import { groupBy } from '@/utils/collections';

import { getMarkerLetter } from '../charts/chartMarkers';
import { calculateDailyMean, filterValuesInRange, type DailyValue } from '../charts/chartPoints';
import type { Medication } from '../medications/medication';
import type { DateFormatter } from '../time/dateFormatter';
import { addLocalDays, getTrailingRange, type DateRange, type LocalDate } from '../time/localDate';

import { getEffectiveDate, listNamedChanges } from './namedChanges';

export const COMPARISON_DAYS = 28;
const MIN_LOGGED_DAYS = 5;

/** Every medication start, change and stop of one date. */
export interface TrendMarker {
  date: LocalDate;
  /** The first day that counts as "after". */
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
  range: DateRange,
  formatter: DateFormatter
): TrendMarker[] {
  const changes = listNamedChanges(medications, range, formatter).filter(
    change => change.hasExactDate
  );
  return [...groupBy(changes, ({ date }) => date)].map(([date, dayChanges], index) => ({
    date,
    effectiveDate: dayChanges.map(getEffectiveDate).sort()[0] ?? date,
    letter: getMarkerLetter(index),
    descriptions: dayChanges.map(
      ({ medicationName, description }) => `${medicationName} · ${description}`
    ),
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
