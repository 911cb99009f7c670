import { compareStrings } from '@/utils/collections';

import { getPeriodDayIndex, listDoseTimes } from '../medications/dosing';
import type { Medication, Regimen } from '../medications/medication';
import { getRegimenOnDate } from '../medications/regimens';
import {
  combineDateAndTime,
  getWeekday,
  listDates,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../time/localDate';

export interface RegimenDose {
  date: LocalDate;
  time: LocalTime;
  amount: number;
  scheduledAt: Instant;
}

export interface ScheduledDose extends RegimenDose {
  medicationId: string;
}

/** Returns the one-based day of `date` within a cyclic regimen, counting pause days too. */
export function getCycleDay(regimen: Regimen, date: LocalDate): number {
  return getPeriodDayIndex(regimen, date) + 1;
}

export function isDoseDay(regimen: Regimen, date: LocalDate): boolean {
  switch (regimen.scheduleType) {
    case 'daily':
      return true;
    case 'weekly':
      return regimen.weekdays.includes(getWeekday(date));
    case 'interval':
      return getPeriodDayIndex(regimen, date) === 0;
    case 'cyclic':
      return getCycleDay(regimen, date) <= (regimen.activeDays ?? 1);
    case 'prn':
      return false;
  }
}

/** Overrides apply in this order of precedence: weekday and time, weekday only, time only. */
export function getDoseAmount(regimen: Regimen, date: LocalDate, time: LocalTime): number {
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

/** Lists the doses that `regimen` schedules on `date`, ignoring its start and end dates. */
export function listRegimenDoses(regimen: Regimen, date: LocalDate): RegimenDose[] {
  if (!isDoseDay(regimen, date)) return [];
  return listDoseTimes(regimen).map(time => ({
    date,
    time,
    amount: getDoseAmount(regimen, date, time),
    scheduledAt: combineDateAndTime(date, time).toISOString(),
  }));
}

/** Lists the doses that the regimen in force on `date` schedules, even for a stopped medication. */
export function listDosesOnDate(medication: Medication, date: LocalDate): ScheduledDose[] {
  const regimen = getRegimenOnDate(medication, date);
  if (!regimen) return [];
  return listRegimenDoses(regimen, date).map(dose => ({ medicationId: medication.id, ...dose }));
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
