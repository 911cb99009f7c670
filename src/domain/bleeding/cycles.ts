import { calculateExtent, calculateMedian } from '@/utils/statistics';

import { countDaysBetween, type LocalDate } from '../time/localDate';

import {
  getExclusionOnDate,
  hasPregnancyBetween,
  type Exclusion,
  type Pregnancy,
} from './pregnancies';

/** A longer interval is a gap in the records or in menstruation. */
const MAX_CYCLE_DAYS = 365;

/** The interval from the first day of one episode to the first day of the next. */
export interface Cycle {
  dayCount: number;
  exclusion: Exclusion | 'longGap' | null;
}

export interface CycleFigures {
  cycleCount: number;
  shortestDays: number;
  longestDays: number;
  medianDays: number;
}

export function createCycle(
  startDate: LocalDate,
  nextStartDate: LocalDate,
  pregnancies: readonly Pregnancy[]
): Cycle {
  const dayCount = countDaysBetween(startDate, nextStartDate);
  const pregnancyExclusion = hasPregnancyBetween(pregnancies, startDate, nextStartDate)
    ? 'pregnancy'
    : getExclusionOnDate(pregnancies, startDate);
  return {
    dayCount,
    exclusion: pregnancyExclusion ?? (dayCount > MAX_CYCLE_DAYS ? 'longGap' : null),
  };
}

/** Summarises the cycles without an exclusion; null when there is none. */
export function calculateCycleFigures(cycles: readonly Cycle[]): CycleFigures | null {
  const dayCounts = cycles.filter(cycle => cycle.exclusion === null).map(cycle => cycle.dayCount);
  const extent = calculateExtent(dayCounts);
  const medianDays = calculateMedian(dayCounts);
  if (extent === null || medianDays === null) return null;
  return {
    cycleCount: dayCounts.length,
    shortestDays: extent.minimum,
    longestDays: extent.maximum,
    medianDays,
  };
}
