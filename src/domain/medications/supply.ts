import { listMedicationLogs } from '../doses/medicationLogs';
import { iterateUnloggedDoses } from '../doses/upcomingDoses';
import type { RecordCollections } from '../records/records';
import { addLocalDays, toLocalDate, type LocalDate } from '../time/localDate';

import { isCountableUnit } from './doseUnits';
import type { Medication, Regimen } from './medication';
import { getNearestRegimen, isMedicationActive } from './regimens';

const FORECAST_DAYS = 366;
const LOW_SUPPLY_DAYS = 7;
const LOW_AS_NEEDED_DOSE_COUNT = 3;
/** A log is dated by its scheduled day, which can be this many days before its `actionAt`. */
const LATE_DOSE_DAYS = 31;

export interface Supply {
  medication: Medication;
  /** In the regimen's `doseUnit`. */
  remainingQuantity: number;
  /** The day of the first dose that the supply does not cover; null when none is forecast. */
  runOutDate: LocalDate | null;
}

/** Removes the binary floating-point error that accumulates over amounts such as 0.1. */
export function roundQuantity(quantity: number): number {
  return Number(quantity.toFixed(6));
}

/** Tablets or patches are counted directly, and a unit such as mg in doses of `size`. */
export function getSupplyUnit({ doseUnit, doseAmount }: Regimen): { name: string; size: number } {
  return isCountableUnit(doseUnit) || doseUnit === 'ml'
    ? { name: doseUnit, size: 1 }
    : { name: 'dose', size: doseAmount };
}

/** When an edit changes the unit in which the supply was counted, the number of doses is kept. */
export function convertSupplyCount(
  before: Medication,
  after: Medication
): Medication['supplyCount'] {
  const { supplyCount } = before;
  if (!supplyCount) return null;
  const countDate = toLocalDate(new Date(supplyCount.countedAt));
  const oldRegimen = getNearestRegimen(before, countDate);
  const newRegimen = getNearestRegimen(after, countDate);
  const isUnitCompatible =
    oldRegimen.doseUnit === newRegimen.doseUnit ||
    (isCountableUnit(oldRegimen.doseUnit) && isCountableUnit(newRegimen.doseUnit));
  if (isUnitCompatible) return supplyCount;
  const doseCount = supplyCount.quantity / oldRegimen.doseAmount;
  return { ...supplyCount, quantity: roundQuantity(doseCount * newRegimen.doseAmount) };
}

/**
 * Derives the supply from the last count and the doses taken since. Returns null without a count,
 * or when the unit has changed since the count.
 */
export function calculateSupply(
  medication: Medication,
  doseLogs: RecordCollections['doseLogs'],
  today: LocalDate,
  forecastDays = FORECAST_DAYS
): Supply | null {
  if (!medication.supplyCount) return null;
  const { quantity, countedAt } = medication.supplyCount;
  const countDate = toLocalDate(new Date(countedAt));
  const hasCountedUnit = (date: LocalDate) =>
    getNearestRegimen(medication, date).doseUnit ===
    getNearestRegimen(medication, countDate).doseUnit;
  if (!hasCountedUnit(today)) return null;

  const logs = listMedicationLogs(doseLogs, medication.id, {
    fromDate: addLocalDays(countDate, -LATE_DOSE_DAYS),
    toDate: addLocalDays(today, 1),
  });
  const takenQuantity = logs
    .filter(log => log.status === 'taken' && log.actionAt > countedAt)
    .reduce((sum, log) => sum + log.amount, 0);
  const remainingQuantity = Math.max(0, roundQuantity(quantity - takenQuantity));

  const range = { fromDate: today, toDate: addLocalDays(today, forecastDays) };
  let requiredQuantity = 0;
  for (const dose of iterateUnloggedDoses(medication, doseLogs, range)) {
    if (!hasCountedUnit(dose.date)) break;
    requiredQuantity = roundQuantity(requiredQuantity + dose.amount);
    if (requiredQuantity > remainingQuantity) {
      return { medication, remainingQuantity, runOutDate: dose.date };
    }
  }
  return { medication, remainingQuantity, runOutDate: null };
}

/** Lists the supplies that run out within a week or, if taken as needed, hold at most three doses. */
export function listLowSupplies(
  medications: readonly Medication[],
  doseLogs: RecordCollections['doseLogs'],
  today: LocalDate
): Supply[] {
  return medications
    .filter(medication => isMedicationActive(medication, today))
    .flatMap(medication => calculateSupply(medication, doseLogs, today, LOW_SUPPLY_DAYS) ?? [])
    .filter(({ medication, remainingQuantity, runOutDate }) => {
      const { scheduleType, doseAmount } = getNearestRegimen(medication, today);
      return scheduleType === 'prn'
        ? remainingQuantity <= doseAmount * LOW_AS_NEEDED_DOSE_COUNT
        : runOutDate !== null;
    });
}
