import { subHours } from 'date-fns/subHours';

import { groupBy } from '@/utils/collections';

import { toLocalDate, type Instant, type LocalDate, type LocalTime } from '../time/localDate';

import { getDoseKey, type DoseLog } from './doseLog';
import { getMissedDoseCutoff } from './missedDoses';
import type { ScheduledDose } from './schedule';

export interface DoseGroup {
  date: LocalDate;
  time: LocalTime;
  doses: ScheduledDose[];
}

/**
 * Keeps the doses of `today`, and earlier ones under 12 hours old that are unlogged or were logged
 * today. A row that disappeared on Taken would be replaced by today's identical row.
 */
export function filterDueDoses(
  doses: readonly ScheduledDose[],
  logsByKey: ReadonlyMap<string, DoseLog>,
  today: LocalDate,
  now: Instant
): ScheduledDose[] {
  const cutoffAt = getMissedDoseCutoff(new Date(now));
  return doses.filter(dose => {
    const log = logsByKey.get(getDoseKey(dose));
    const wasLoggedBeforeToday = log !== undefined && toLocalDate(new Date(log.updatedAt)) < today;
    return dose.date === today || (dose.scheduledAt > cutoffAt && !wasLoggedBeforeToday);
  });
}

/** Groups `doses` by date and wall-clock time, keeping their order. */
export function groupDosesByTime(doses: readonly ScheduledDose[]): DoseGroup[] {
  return [...groupBy(doses, dose => `${dose.date} ${dose.time}`).values()].map(group => ({
    date: group[0].date,
    time: group[0].time,
    doses: group,
  }));
}

export function countTakenInLast24Hours(
  doseLogs: readonly DoseLog[],
  medicationId: string,
  now: Instant
): number {
  const startAt = subHours(new Date(now), 24).toISOString();
  return doseLogs.filter(
    log => log.medicationId === medicationId && log.status === 'taken' && log.actionAt > startAt
  ).length;
}
