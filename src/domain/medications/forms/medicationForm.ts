import { z } from 'zod';

import { createRefinement, type FieldErrors } from '../../forms/fieldErrors';
import {
  createRequiredTextSchema,
  createTextSchema,
  NAME_MAX_LENGTH,
} from '../../forms/fieldSchemas';
import type { LocalDate } from '../../time/localDate';
import { localDateSchema } from '../../time/timeSchemas';
import { createDefaultRegimen, haveSameDosing } from '../dosing';
import type { Medication, Regimen } from '../medication';
import { applyDosing, moveStartDate, propagateSchedule, setEndDate } from '../regimenOperations';
import { getFirstRegimen, getLastRegimen, getRegimenOnDate, hasSchedule } from '../regimens';

import { dosingFieldsSchema, getDosingErrors, type DosingValues } from './dosingForm';
import { toDosing, toDosingValues } from './dosingValues';

export const REASON_MAX_LENGTH = 500;

/** A stored medication, and the one of its regimens whose dosing a form shows. */
export interface EditTarget {
  medication: Medication;
  regimen: Regimen;
}

const medicationFieldsSchema = dosingFieldsSchema.extend({
  name: createRequiredTextSchema(NAME_MAX_LENGTH, 'Enter a name.'),
  form: createTextSchema(NAME_MAX_LENGTH),
  reason: z.string(),
  knownSideEffects: z.array(z.string()),
  remindersOn: z.boolean(),
  hasYearOnlyDates: z.boolean(),
  /** The first day of a changed dosing. Ignored while `isCorrection` is true. */
  effectiveDate: localDateSchema,
  isCorrection: z.boolean(),
});

export type MedicationValues = z.infer<typeof medicationFieldsSchema>;

export function createMedicationValues(today: LocalDate): MedicationValues {
  return {
    ...toDosingValues(createDefaultRegimen(today), today),
    name: '',
    form: '',
    reason: '',
    knownSideEffects: [],
    remindersOn: true,
    hasYearOnlyDates: false,
    effectiveDate: today,
    isCorrection: false,
  };
}

/** `startDate` and `endDate` are those of the whole medication, not of `regimen`. */
export function toMedicationValues(
  { medication, regimen }: EditTarget,
  today: LocalDate,
  defaultEffectiveDate: LocalDate
): MedicationValues {
  const { name, form, reason, knownSideEffects, remindersOn } = medication;
  const isInForce =
    medication.status === 'active' &&
    getRegimenOnDate(medication, defaultEffectiveDate) === regimen;
  return {
    ...toDosingValues(regimen, today),
    name,
    form,
    reason,
    knownSideEffects,
    // An as-needed medication that gains a schedule starts with reminders on, like a new one.
    remindersOn: remindersOn || !hasSchedule(medication.regimens),
    hasYearOnlyDates: medication.hasYearOnlyDates,
    startDate: getFirstRegimen(medication).startDate,
    endDate: getLastRegimen(medication).endDate,
    effectiveDate: isInForce ? defaultEffectiveDate : regimen.startDate,
    isCorrection: !isInForce,
  };
}

export function hasDosingChanged(values: DosingValues, regimen: Regimen): boolean {
  return !haveSameDosing(toDosing(values, regimen.startDate, regimen), regimen);
}

function applyDates(regimens: readonly Regimen[], values: DosingValues): Regimen[] {
  const movedRegimens = regimens.map((regimen, index) =>
    index === 0 ? moveStartDate(regimen, values.startDate) : regimen
  );
  return setEndDate(movedRegimens, values.endDate);
}

/** Returns the regimens that valid `values` give a new medication, or `target` after the edit. */
export function buildMedicationRegimens(values: MedicationValues, target?: EditTarget): Regimen[] {
  const { startDate, endDate } = values;
  if (!target) return [{ ...toDosing(values, startDate), startDate, endDate }];

  const { medication } = target;
  const regimens = applyDates(medication.regimens, values);
  if (!hasDosingChanged(values, target.regimen)) return regimens;

  const regimen = regimens[medication.regimens.indexOf(target.regimen)] ?? target.regimen;
  const fromDate = values.isCorrection ? regimen.startDate : values.effectiveDate;
  const dosing = toDosing(values, fromDate, regimen);
  const rescheduledRegimens = propagateSchedule(regimens, regimen, dosing, fromDate);
  return applyDosing(rescheduledRegimens, dosing, fromDate, regimen.startDate);
}

function getHistoryErrors(
  values: MedicationValues,
  { medication, regimen }: EditTarget
): FieldErrors {
  const firstEndDate = medication.regimens.length > 1 ? getFirstRegimen(medication).endDate : null;
  if (firstEndDate !== null && values.startDate > firstEndDate) {
    return { startDate: 'Choose a day before the first change.' };
  }
  if (values.isCorrection || !hasDosingChanged(values, regimen)) return {};
  const regimens = applyDates(medication.regimens, values);
  return {
    effectiveDate:
      !getRegimenOnDate({ regimens }, values.effectiveDate) &&
      'Choose a day while you take this medication.',
  };
}

export function createMedicationFormSchema(target?: EditTarget) {
  const reason = createTextSchema(REASON_MAX_LENGTH, target?.medication.reason);
  return medicationFieldsSchema.extend({ reason }).superRefine(
    createRefinement((values: MedicationValues) => {
      const errors = getDosingErrors(values);
      const isDosingValid = !Object.values(errors).some(Boolean);
      return target && isDosingValid ? getHistoryErrors(values, target) : errors;
    })
  );
}
