import { compareStrings } from '@/utils/collections';

import type { Medication, Regimen } from '../medications/medication';
import { getRegimenOnDate } from '../medications/regimens';
import {
  combineDateAndTime,
  countDaysBetween,
  getWeekday,
  listDates,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../time/localDate';

export interface ScheduledDose {
  medicationId: string;
  date: LocalDate;
  time: LocalTime;
  amount: number;
  scheduledAt: Instant;
}

/** Returns the zero-based index of `date` in a period of `periodDays` that starts on `anchorDate`. */
function getPeriodDayIndex(anchorDate: LocalDate, periodDays: number, date: LocalDate): number {
  const remainder = countDaysBetween(anchorDate, date) % periodDays;
  return (remainder + periodDays) % periodDays;
}

/** Returns the one-based day of `date` within a cyclic regimen, counting pause days too. */
export function getCycleDay(regimen: Regimen, date: LocalDate): number {
  const cycleLength = (regimen.activeDays ?? 1) + (regimen.pauseDays ?? 0);
  return getPeriodDayIndex(regimen.anchorDate, cycleLength, date) + 1;
}

function isDoseDay(regimen: Regimen, date: LocalDate): boolean {
  switch (regimen.scheduleType) {
    case 'daily':
      return true;
    case 'weekly':
      return regimen.weekdays.includes(getWeekday(date));
    case 'interval':
      return getPeriodDayIndex(regimen.anchorDate, regimen.intervalDays ?? 1, date) === 0;
    case 'cyclic':
      return getCycleDay(regimen, date) <= (regimen.activeDays ?? 1);
    case 'prn':
      return false;
  }
}

/** An override for both weekday and time beats one for the weekday, which beats one for the time. */
function getDoseAmount(regimen: Regimen, date: LocalDate, time: LocalTime): number {
  if (regimen.amountOverrides.length === 0) return regimen.doseAmount;
  const findAmount = (overrideWeekday: number | null, overrideTime: LocalTime | null) =>
    regimen.amountOverrides.find(
      override => override.weekday === overrideWeekday && override.time === overrideTime
    )?.amount;
  const weekday = getWeekday(date);
  return (
    findAmount(weekday, time) ??
    findAmount(weekday, null) ??
    findAmount(null, time) ??
    regimen.doseAmount
  );
}

function listDosesOnDate(medication: Medication, date: LocalDate): ScheduledDose[] {
  const regimen = getRegimenOnDate(medication, date);
  if (!regimen || !isDoseDay(regimen, date)) return [];
  return [...new Set(regimen.times)].sort().map(time => ({
    medicationId: medication.id,
    date,
    time,
    amount: getDoseAmount(regimen, date, time),
    scheduledAt: combineDateAndTime(date, time).toISOString(),
  }));
}

/**
 * Lists the doses due from `fromDate` to `toDate` inclusive, in order. A stopped medication has
 * none: its past is read from its logs.
 */
export function listScheduledDoses(
  medication: Medication,
  fromDate: LocalDate,
  toDate: LocalDate
): ScheduledDose[] {
  if (medication.status === 'stopped') return [];
  return listDates(fromDate, toDate).flatMap(date => listDosesOnDate(medication, date));
}

/** Lists the doses of all `medications` from `fromDate` to `toDate` inclusive, soonest first. */
export function listAllScheduledDoses(
  medications: readonly Medication[],
  fromDate: LocalDate,
  toDate: LocalDate
): ScheduledDose[] {
  return medications
    .flatMap(medication => listScheduledDoses(medication, fromDate, toDate))
    .sort((left, right) => compareStrings(left.scheduledAt, right.scheduledAt));
}
