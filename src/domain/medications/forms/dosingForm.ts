import { z } from 'zod';

import { createRefinement, type FieldErrors } from '../../forms/fieldErrors';
import { createRequiredTextSchema, createTextSchema } from '../../forms/fieldSchemas';
import { getAmountError, getIntegerError } from '../../numbers/numberErrors';
import { localDateSchema, localTimeSchema } from '../../time/timeSchemas';
import { regimenSchema } from '../medication';

const LABEL_MAX_LENGTH = 60;
/** Ten years, the longest replacement interval of an intrauterine device. */
const MAXIMUM_PERIOD_DAYS = 3660;

/** The fields that the medication form and the regimen form share. Numbers are held as typed. */
export const dosingFieldsSchema = regimenSchema
  .pick({ scheduleType: true, times: true, weekdays: true, startDate: true, endDate: true })
  .extend({
    doseAmount: z.string(),
    doseUnit: createRequiredTextSchema(LABEL_MAX_LENGTH, 'Enter a unit.'),
    strength: createTextSchema(LABEL_MAX_LENGTH),
    intervalDays: z.string(),
    /** Null keeps the phase of an interval schedule. */
    intervalAnchorDate: localDateSchema.nullable(),
    activeDays: z.string(),
    pauseDays: z.string(),
    /** Empty keeps the phase of a cyclic schedule. */
    cycleDay: z.string().trim(),
    /** The day on which the form opened, so that `cycleDay` does not shift at midnight. */
    openedDate: localDateSchema,
    /** Empty `weekdays` and a null `time` match any. */
    amountOverrides: z.array(
      z.object({
        amount: z.string(),
        weekdays: regimenSchema.shape.weekdays,
        time: localTimeSchema.nullable(),
      })
    ),
  });

export type DosingValues = z.infer<typeof dosingFieldsSchema>;
export type OverrideValues = DosingValues['amountOverrides'][number];

function haveSameCondition(left: OverrideValues, right: OverrideValues): boolean {
  const matchAnyWeekday = left.weekdays.length === 0 && right.weekdays.length === 0;
  const shareWeekday = left.weekdays.some(weekday => right.weekdays.includes(weekday));
  return left.time === right.time && (matchAnyWeekday || shareWeekday);
}

function getConditionError(
  override: OverrideValues,
  earlierOverrides: readonly OverrideValues[],
  values: DosingValues
): string | null {
  if (override.weekdays.length === 0 && override.time === null) {
    return 'Choose when you take this amount.';
  }
  const hasUnusedWeekday = override.weekdays.some(weekday => !values.weekdays.includes(weekday));
  if (values.scheduleType === 'weekly' && hasUnusedWeekday) {
    return 'Choose only days on which you take it.';
  }
  return earlierOverrides.some(other => haveSameCondition(override, other))
    ? 'Another amount already covers this day and time.'
    : null;
}

function getOverrideErrors(values: DosingValues): FieldErrors {
  const errors: FieldErrors = {};
  values.amountOverrides.forEach((override, index, overrides) => {
    const path = `amountOverrides.${index}`;
    errors[`${path}.amount`] = getAmountError(override.amount);
    errors[`${path}.weekdays`] = getConditionError(override, overrides.slice(0, index), values);
    errors[`${path}.time`] =
      override.time !== null &&
      !values.times.includes(override.time) &&
      'Choose one of your times.';
  });
  return errors;
}

function getCycleErrors({ activeDays, pauseDays, cycleDay }: DosingValues): FieldErrors {
  const errors = {
    activeDays: getIntegerError(activeDays, 1, MAXIMUM_PERIOD_DAYS),
    pauseDays: getIntegerError(pauseDays, 0, MAXIMUM_PERIOD_DAYS),
  };
  if (errors.activeDays !== null || errors.pauseDays !== null || cycleDay === '') return errors;
  return { cycleDay: getIntegerError(cycleDay, 1, Number(activeDays) + Number(pauseDays)) };
}

function getScheduleErrors(values: DosingValues): FieldErrors {
  const { scheduleType, times, weekdays, intervalDays } = values;
  if (scheduleType === 'prn') return {};
  const duplicateTimeError =
    new Set(times).size < times.length && 'Each time can appear only once.';
  return {
    times: times.length === 0 ? 'Add at least one time.' : duplicateTimeError,
    weekdays: scheduleType === 'weekly' && weekdays.length === 0 && 'Choose at least one day.',
    intervalDays:
      scheduleType === 'interval' && getIntegerError(intervalDays, 1, MAXIMUM_PERIOD_DAYS),
    ...(scheduleType === 'cyclic' && getCycleErrors(values)),
    ...getOverrideErrors(values),
  };
}

/** Validates only the fields that the chosen `scheduleType` shows. */
export function getDosingErrors(values: DosingValues): FieldErrors {
  const { doseAmount, startDate, endDate } = values;
  return {
    doseAmount: getAmountError(doseAmount),
    endDate:
      endDate !== null && endDate < startDate && 'The end date cannot be before the start date.',
    ...getScheduleErrors(values),
  };
}

export const dosingFormSchema = dosingFieldsSchema.superRefine(createRefinement(getDosingErrors));
