import { requireDoseAmount } from '../../doses/parseDoseAmount';
import { formatEditableDecimal } from '../../numbers/parseDecimal';
import { addLocalDays, type LocalDate } from '../../time/localDate';
import {
  getPeriodDayIndex,
  getPeriodDays,
  groupAmountOverrides,
  listDoseTimes,
  type Dosing,
} from '../dosing';
import type { AmountOverride, Regimen } from '../medication';

import type { DosingValues, OverrideValues } from './dosingForm';

function toAmountOverrides({ amount, time, weekdays }: OverrideValues): AmountOverride[] {
  return (weekdays.length > 0 ? weekdays : [null]).map(weekday => ({
    weekday,
    time,
    amount: requireDoseAmount(amount),
  }));
}

/** Fields that `regimen` does not use get defaults, for a later change of `scheduleType`. */
export function toDosingValues(regimen: Regimen, openedDate: LocalDate): DosingValues {
  return {
    doseAmount: formatEditableDecimal(regimen.doseAmount),
    doseUnit: regimen.doseUnit,
    strength: regimen.strength,
    scheduleType: regimen.scheduleType,
    times: regimen.scheduleType === 'prn' ? ['08:00'] : listDoseTimes(regimen),
    weekdays: regimen.weekdays,
    intervalDays: String(regimen.intervalDays ?? 2),
    intervalAnchorDate: null,
    activeDays: String(regimen.activeDays ?? 21),
    pauseDays: String(regimen.pauseDays ?? 7),
    cycleDay: '',
    openedDate,
    amountOverrides: groupAmountOverrides(regimen.amountOverrides).map(group => ({
      ...group,
      amount: formatEditableDecimal(group.amount),
    })),
    startDate: regimen.startDate,
    endDate: regimen.endDate,
  };
}

/** `cycleDay` refers to today while the regimen is in force, and to its start date otherwise. */
export function getCycleReferenceDate({
  openedDate,
  startDate,
  endDate,
}: Pick<DosingValues, 'openedDate' | 'startDate' | 'endDate'>): LocalDate {
  return startDate <= openedDate && openedDate <= (endDate ?? openedDate) ? openedDate : startDate;
}

function getEnteredAnchorDate(values: DosingValues): LocalDate | null {
  if (values.scheduleType === 'interval') return values.intervalAnchorDate;
  if (values.scheduleType !== 'cyclic' || values.cycleDay === '') return null;
  return addLocalDays(getCycleReferenceDate(values), 1 - Number(values.cycleDay));
}

/** A period of a new length counts from the start of the period that contains `fromDate`. */
function getInheritedAnchorDate(dosing: Dosing, previous: Dosing, fromDate: LocalDate): LocalDate {
  if (dosing.scheduleType !== previous.scheduleType) return fromDate;
  if (getPeriodDays(dosing) === getPeriodDays(previous)) return previous.anchorDate;
  return addLocalDays(fromDate, -getPeriodDayIndex(previous, fromDate));
}

/**
 * Converts valid `values` to the dosing that applies from `fromDate`. Without an entered phase,
 * a cycle or interval continues that of `previous`.
 */
export function toDosing(values: DosingValues, fromDate: LocalDate, previous?: Dosing): Dosing {
  const { scheduleType } = values;
  const isScheduled = scheduleType !== 'prn';
  const dosing: Dosing = {
    doseAmount: requireDoseAmount(values.doseAmount),
    doseUnit: values.doseUnit,
    strength: values.strength,
    scheduleType,
    times: isScheduled ? [...values.times].sort() : [],
    weekdays: scheduleType === 'weekly' ? [...values.weekdays].sort() : [],
    intervalDays: scheduleType === 'interval' ? Number(values.intervalDays) : null,
    activeDays: scheduleType === 'cyclic' ? Number(values.activeDays) : null,
    pauseDays: scheduleType === 'cyclic' ? Number(values.pauseDays) : null,
    anchorDate: fromDate,
    amountOverrides: isScheduled ? values.amountOverrides.flatMap(toAmountOverrides) : [],
  };
  const inheritedDate = previous ? getInheritedAnchorDate(dosing, previous, fromDate) : fromDate;
  return { ...dosing, anchorDate: getEnteredAnchorDate(values) ?? inheritedDate };
}
