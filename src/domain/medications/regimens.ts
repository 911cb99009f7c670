import { addLocalDays, MAXIMUM_DATE, MINIMUM_DATE, type LocalDate } from '../time/localDate';

import type { Medication, Regimen } from './medication';

export function hasEndedBefore(regimen: Regimen, date: LocalDate): boolean {
  return regimen.endDate !== null && regimen.endDate < date;
}

/** Returns the regimen in force on `date`, or null before the start, in a gap or after the end. */
export function getRegimenOnDate(
  medication: Pick<Medication, 'regimens'>,
  date: LocalDate
): Regimen | null {
  return (
    medication.regimens.find(
      regimen => regimen.startDate <= date && !hasEndedBefore(regimen, date)
    ) ?? null
  );
}

/** Returns the regimen in force on `date`, else the next one to start, else the last one. */
export function getNearestRegimen(medication: Medication, date: LocalDate): Regimen {
  const { id, regimens } = medication;
  const regimen =
    regimens.find(other => !hasEndedBefore(other, date)) ?? regimens[regimens.length - 1];
  if (!regimen) throw new Error(`medication ${id} has an empty regimens array`);
  return regimen;
}

export function getFirstRegimen(medication: Medication): Regimen {
  return getNearestRegimen(medication, MINIMUM_DATE);
}

export function getLastRegimen(medication: Medication): Regimen {
  return getNearestRegimen(medication, MAXIMUM_DATE);
}

export function hasSchedule(regimens: readonly Regimen[]): boolean {
  return regimens.some(regimen => regimen.scheduleType !== 'prn');
}

/** A medication is active until it is stopped or its last regimen has ended. */
export function isMedicationActive(medication: Medication, today: LocalDate): boolean {
  return (
    medication.status === 'active' &&
    medication.regimens.some(regimen => !hasEndedBefore(regimen, today))
  );
}

/** Whether `later` starts on the day after `earlier` ends. False when either is undefined. */
export function areAdjacent(earlier: Regimen | undefined, later: Regimen | undefined): boolean {
  return later !== undefined && earlier?.endDate === addLocalDays(later.startDate, -1);
}
