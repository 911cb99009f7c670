import { groupBy } from '@/utils/collections';

import { countDaysBetween, type LocalDate, type LocalTime } from '../time/localDate';

import type { AmountOverride, Regimen } from './medication';

/** The amounts and schedule of a regimen, without `startDate` and `endDate`. */
export type Dosing = Omit<Regimen, 'startDate' | 'endDate'>;

/** One tablet every day at 08:00 from `startDate`. */
export function createDefaultRegimen(startDate: LocalDate): Regimen {
  return {
    doseAmount: 1,
    doseUnit: 'tablet',
    strength: '',
    scheduleType: 'daily',
    times: ['08:00'],
    weekdays: [],
    intervalDays: null,
    activeDays: null,
    pauseDays: null,
    anchorDate: startDate,
    amountOverrides: [],
    startDate,
    endDate: null,
  };
}

/** One `doseUnit` as needed from `startDate`. */
export function createAsNeededRegimen(startDate: LocalDate, doseUnit: string): Regimen {
  return { ...createDefaultRegimen(startDate), doseUnit, scheduleType: 'prn', times: [] };
}

export function listDoseTimes(dosing: Dosing): LocalTime[] {
  return dosing.scheduleType === 'prn' ? [] : [...new Set(dosing.times)].sort();
}

/** Returns the length in days of a cycle or interval; 1 for schedules that have no anchor. */
export function getPeriodDays(dosing: Dosing): number {
  if (dosing.scheduleType === 'cyclic') return (dosing.activeDays ?? 1) + (dosing.pauseDays ?? 0);
  return dosing.scheduleType === 'interval' ? (dosing.intervalDays ?? 1) : 1;
}

/** Returns the zero-based index of `date` in the period that repeats from `anchorDate`. */
export function getPeriodDayIndex(dosing: Dosing, date: LocalDate): number {
  const periodDays = getPeriodDays(dosing);
  const remainder = countDaysBetween(dosing.anchorDate, date) % periodDays;
  return (remainder + periodDays) % periodDays;
}

/** Joins the weekdays that share an amount and a time. Empty `weekdays` match any. */
export function groupAmountOverrides(overrides: readonly AmountOverride[]) {
  const groups = groupBy(overrides, ({ amount, time, weekday }) =>
    JSON.stringify([amount, time, weekday === null])
  );
  return [...groups.values()].map(group => ({
    amount: group[0].amount,
    time: group[0].time,
    weekdays: group.flatMap(({ weekday }) => weekday ?? []),
  }));
}

function getAmountsKey({ doseAmount, doseUnit, strength, amountOverrides }: Dosing): string {
  const overrideKeys = amountOverrides.map(({ weekday, time, amount }) =>
    JSON.stringify([weekday, time, amount])
  );
  return JSON.stringify([doseAmount, doseUnit.trim(), strength.trim(), overrideKeys.sort()]);
}

/** Omits the fields that `scheduleType` does not use; a restored backup may still fill them. */
function getScheduleKey(dosing: Dosing): string {
  return JSON.stringify([
    dosing.scheduleType,
    listDoseTimes(dosing),
    getPeriodDays(dosing),
    dosing.scheduleType === 'weekly' ? [...dosing.weekdays].sort() : null,
    dosing.scheduleType === 'cyclic' ? dosing.activeDays : null,
  ]);
}

export function haveSameAmounts(left: Dosing, right: Dosing): boolean {
  return getAmountsKey(left) === getAmountsKey(right);
}

/** Anchor dates that lie a whole number of periods apart give the same schedule. */
export function haveSameSchedule(left: Dosing, right: Dosing): boolean {
  return (
    getScheduleKey(left) === getScheduleKey(right) &&
    getPeriodDayIndex(left, right.anchorDate) === 0
  );
}

export function haveSameDosing(left: Dosing, right: Dosing): boolean {
  return haveSameAmounts(left, right) && haveSameSchedule(left, right);
}

/** Keeps the regimens that have the amounts and schedule of `dosing`, in any phase. */
export function filterByDosing(regimens: readonly Regimen[], dosing: Dosing): Regimen[] {
  return regimens.filter(regimen =>
    haveSameDosing(regimen, { ...dosing, anchorDate: regimen.anchorDate })
  );
}
