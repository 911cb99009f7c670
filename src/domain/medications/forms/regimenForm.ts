import { createRefinement, type FieldErrors } from '../../forms/fieldErrors';
import { addLocalDays, type LocalDate } from '../../time/localDate';
import type { Regimen } from '../medication';
import { applyDosing, moveStartDate, replaceRegimen, setEndDate } from '../regimenOperations';
import { areAdjacent, hasEndedBefore } from '../regimens';

import { dosingFieldsSchema, getDosingErrors, type DosingValues } from './dosingForm';
import { toDosing, toDosingValues } from './dosingValues';
import { hasDosingChanged, type EditTarget } from './medicationForm';

const DEFAULT_STEP_DAYS = 7;

/**
 * `correct` edits `regimen` in place. `plan` and `resume` append a regimen after `regimen`, which
 * is then the last one: `plan` without a gap, `resume` with one.
 */
export interface RegimenTarget extends EditTarget {
  mode: 'correct' | 'plan' | 'resume';
}

function getAdjacentRegimens({ medication: { regimens }, regimen }: EditTarget) {
  const index = regimens.indexOf(regimen);
  return { previous: regimens[index - 1], next: regimens[index + 1] };
}

/** The end of a regimen that another follows directly is set by the start of that one. */
export function isEndDateEditable(target: EditTarget): boolean {
  return !areAdjacent(target.regimen, getAdjacentRegimens(target).next);
}

function getDefaultStepDate(lastRegimen: Regimen, today: LocalDate): LocalDate {
  const { startDate, endDate } = lastRegimen;
  if (endDate !== null) return addLocalDays(endDate, 1);
  return addLocalDays(startDate > today ? startDate : today, DEFAULT_STEP_DAYS);
}

export function toRegimenValues({ mode, regimen }: RegimenTarget, today: LocalDate): DosingValues {
  const values = toDosingValues(regimen, today);
  if (mode === 'correct') return values;
  const startDate = mode === 'plan' ? getDefaultStepDate(regimen, today) : today;
  return { ...values, startDate, endDate: null };
}

function buildCorrectedRegimens(values: DosingValues, target: EditTarget): Regimen[] {
  const { medication, regimen } = target;
  const { startDate, endDate } = values;
  const dosing = toDosing(values, startDate, moveStartDate(regimen, startDate));
  const index = medication.regimens.indexOf(regimen);
  return replaceRegimen(medication.regimens, index, { ...dosing, startDate, endDate });
}

function buildContinuedRegimens(values: DosingValues, target: EditTarget): Regimen[] {
  const { startDate, endDate } = values;
  const dosing = toDosing(values, startDate, target.regimen);
  const openEndedRegimens = setEndDate(target.medication.regimens, null);
  return setEndDate(applyDosing(openEndedRegimens, dosing, startDate), endDate);
}

/** A step that starts by the planned last day keeps that day, unless `values.endDate` is set. */
function buildPlannedRegimens(values: DosingValues, target: EditTarget): Regimen[] {
  const { regimen } = target;
  const plannedEndDate = hasEndedBefore(regimen, values.startDate) ? null : regimen.endDate;
  return buildContinuedRegimens({ ...values, endDate: values.endDate ?? plannedEndDate }, target);
}

/** A resume on the day of the stop withdraws the stop. After a gap, a cycle restarts at day 1. */
function buildResumedRegimens(values: DosingValues, target: EditTarget): Regimen[] {
  const { startDate, endDate } = values;
  if (!hasEndedBefore(target.regimen, startDate)) return buildContinuedRegimens(values, target);
  const hasGap = hasEndedBefore(target.regimen, addLocalDays(startDate, -1));
  const dosing = toDosing(values, startDate, hasGap ? undefined : target.regimen);
  return [...target.medication.regimens, { ...dosing, startDate, endDate }];
}

/** Returns the regimens of `target.medication` after saving valid `values`. */
export function buildEditedRegimens(values: DosingValues, target: RegimenTarget): Regimen[] {
  switch (target.mode) {
    case 'correct':
      return buildCorrectedRegimens(values, target);
    case 'plan':
      return buildPlannedRegimens(values, target);
    case 'resume':
      return buildResumedRegimens(values, target);
  }
}

function getCorrectionErrors(
  { startDate, endDate }: DosingValues,
  target: EditTarget
): FieldErrors {
  const { previous, next } = getAdjacentRegimens(target);
  const overlapsPrevious =
    previous !== undefined &&
    (areAdjacent(previous, target.regimen)
      ? startDate <= previous.startDate
      : !hasEndedBefore(previous, startDate));
  const overlapsNext = next !== undefined && (endDate === null || endDate >= next.startDate);
  return {
    startDate: overlapsPrevious && 'Choose a day after the previous change.',
    endDate: overlapsNext && 'Choose a day before the next change.',
  };
}

function getHistoryErrors(values: DosingValues, target: RegimenTarget): FieldErrors {
  const { regimen } = target;
  switch (target.mode) {
    case 'correct':
      return getCorrectionErrors(values, target);
    case 'plan':
      return {
        startDate:
          values.startDate <= regimen.startDate && 'Choose a day after the previous change.',
        doseAmount: !hasDosingChanged(values, regimen) && 'Change the amount or the schedule.',
      };
    case 'resume':
      return {
        startDate:
          values.startDate < (regimen.endDate ?? regimen.startDate) &&
          'Choose the day you stopped or a later one.',
      };
  }
}

export function createRegimenFormSchema(target: RegimenTarget) {
  return dosingFieldsSchema.superRefine(
    createRefinement((values: DosingValues) => {
      const errors = getDosingErrors(values);
      if (errors.endDate && !isEndDateEditable(target)) {
        return { ...errors, startDate: 'Choose a day before the next change.' };
      }
      return Object.values(errors).some(Boolean) ? errors : getHistoryErrors(values, target);
    })
  );
}
