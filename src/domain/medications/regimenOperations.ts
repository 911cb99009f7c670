import { addLocalDays, type LocalDate } from '../time/localDate';

import { haveSameDosing, haveSameSchedule, type Dosing } from './dosing';
import type { Regimen } from './medication';
import { areAdjacent, hasEndedBefore } from './regimens';

// Every function here takes and returns regimens that are ordered and do not overlap.

/** Joins adjacent regimens that both have `dosing`. */
function mergeAdjacentRegimens(regimens: readonly Regimen[], dosing: Dosing): Regimen[] {
  const merged: Regimen[] = [];
  for (const regimen of regimens) {
    const previous = merged[merged.length - 1];
    const isContinuation =
      previous &&
      areAdjacent(previous, regimen) &&
      haveSameDosing(previous, dosing) &&
      haveSameDosing(regimen, dosing);
    if (isContinuation) {
      merged[merged.length - 1] = { ...previous, endDate: regimen.endDate };
    } else {
      merged.push(regimen);
    }
  }
  return merged;
}

/**
 * Applies `dosing` from `fromDate` to the end of the regimen then in force, and to later regimens
 * that start by `lastStartDate`. Gaps and the remaining planned changes stay.
 */
export function applyDosing(
  regimens: readonly Regimen[],
  dosing: Dosing,
  fromDate: LocalDate,
  lastStartDate = fromDate
): Regimen[] {
  const splitRegimens = regimens.flatMap((regimen): Regimen[] => {
    const { startDate, endDate } = regimen;
    const isLater = startDate > fromDate && startDate > lastStartDate;
    if (isLater || hasEndedBefore(regimen, fromDate)) return [regimen];
    if (startDate >= fromDate) return [{ ...dosing, startDate, endDate }];
    return [
      { ...regimen, endDate: addLocalDays(fromDate, -1) },
      { ...dosing, startDate: fromDate, endDate },
    ];
  });
  return mergeAdjacentRegimens(splitRegimens, dosing);
}

/**
 * Gives the schedule of `newDosing` to the regimens after `afterDate` that had the schedule of
 * `oldDosing`, so that the next step of a taper does not restore the old time.
 */
export function propagateSchedule(
  regimens: readonly Regimen[],
  oldDosing: Dosing,
  newDosing: Dosing,
  afterDate: LocalDate
): Regimen[] {
  const { scheduleType, times, weekdays, intervalDays, activeDays, pauseDays, anchorDate } =
    newDosing;
  const schedule = {
    scheduleType,
    times,
    weekdays,
    intervalDays,
    activeDays,
    pauseDays,
    anchorDate,
  };
  return regimens.map(regimen => {
    const sharesSchedule =
      regimen.amountOverrides.every(({ time }) => time === null) &&
      haveSameSchedule(regimen, oldDosing);
    return regimen.startDate > afterDate && sharesSchedule ? { ...regimen, ...schedule } : regimen;
  });
}

/** A cycle or interval that counted from the old start date counts from the new one. */
export function moveStartDate(regimen: Regimen, startDate: LocalDate): Regimen {
  const anchorDate = regimen.anchorDate === regimen.startDate ? startDate : regimen.anchorDate;
  return { ...regimen, startDate, anchorDate };
}

/** Replaces the regimen at `index`. An adjacent predecessor stays adjacent. */
export function replaceRegimen(
  regimens: readonly Regimen[],
  index: number,
  replacement: Regimen
): Regimen[] {
  const replacedRegimens = regimens.map((regimen, otherIndex) => {
    if (otherIndex === index) return replacement;
    return areAdjacent(regimen, regimens[index])
      ? { ...regimen, endDate: addLocalDays(replacement.startDate, -1) }
      : regimen;
  });
  const original = regimens[index];
  return original && haveSameDosing(original, replacement)
    ? replacedRegimens
    : mergeAdjacentRegimens(replacedRegimens, replacement);
}

/** Removes the regimen at `index`, unless it is the first. An adjacent predecessor takes its days. */
export function removeRegimen(regimens: readonly Regimen[], index: number): Regimen[] {
  const previous = regimens[index - 1];
  const regimen = regimens[index];
  if (!previous || !regimen) return [...regimens];
  return areAdjacent(previous, regimen)
    ? applyDosing(regimens, previous, regimen.startDate)
    : regimens.filter(other => other !== regimen);
}

/**
 * Makes `endDate` the last day, or removes the end when it is null. Later regimens are dropped.
 * `endDate` must not be before the first start date.
 */
export function setEndDate(regimens: readonly Regimen[], endDate: LocalDate | null): Regimen[] {
  return regimens
    .filter(regimen => endDate === null || regimen.startDate <= endDate)
    .map((regimen, index) => {
      const containsEndDate = endDate !== null && !hasEndedBefore(regimen, endDate);
      return containsEndDate || index === regimens.length - 1 ? { ...regimen, endDate } : regimen;
    });
}
