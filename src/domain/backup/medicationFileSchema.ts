import { z } from 'zod';

import { isJsonObject } from '@/utils/json';

import {
  medicationSchema,
  regimenSchema,
  type Medication,
  type Regimen,
} from '../medications/medication';
import { toLocalDate, type Instant, type LocalDate } from '../time/localDate';

/** `problem` follows `fieldName` in the user-facing error message. */
function toIssueOptions(fieldName: string, problem: string) {
  return { path: [fieldName], params: { problem } };
}

function areRegimensOrdered(regimens: readonly Regimen[]): boolean {
  return regimens.every(({ endDate }, index) => {
    const nextRegimen = regimens[index + 1];
    return !nextRegimen || (endDate !== null && endDate < nextRegimen.startDate);
  });
}

const regimenFileSchema = regimenSchema
  .partial({
    strength: true,
    activeDays: true,
    pauseDays: true,
    anchorDate: true,
    amountOverrides: true,
  })
  .transform((regimen): Regimen => ({
    strength: '',
    activeDays: null,
    pauseDays: null,
    anchorDate: regimen.startDate,
    amountOverrides: [],
    ...regimen,
  }))
  .refine(
    ({ startDate, endDate }) => endDate === null || endDate >= startDate,
    toIssueOptions('endDate', 'is before the start date')
  )
  .refine(
    ({ scheduleType, intervalDays }) => scheduleType !== 'interval' || intervalDays !== null,
    toIssueOptions('intervalDays', 'is missing')
  )
  .refine(
    ({ scheduleType, activeDays, pauseDays }) =>
      scheduleType !== 'cyclic' || (activeDays !== null && pauseDays !== null),
    toIssueOptions('activeDays', 'or “pause days” is missing')
  );

/** A medication without `regimens` is read as the single regimen in its top-level fields. */
function addDefaultRegimens(value: unknown, exportDate: LocalDate): unknown {
  if (!isJsonObject(value)) return value;
  const { status, endDate } = value;
  // The stop preceded the planned `endDate`, so its date is unknown; see `inferStopDate`.
  const isStoppedEarly =
    status === 'stopped' && typeof endDate === 'string' && endDate > exportDate;
  return { regimens: [{ ...value, endDate: isStoppedEarly ? null : endDate }], ...value };
}

export function createMedicationFileSchema(exportedAt: Instant): z.ZodType<Medication> {
  const regimensSchema = z
    .array(regimenFileSchema)
    .min(1)
    .refine(areRegimensOrdered, { params: { problem: 'overlap or are out of order' } });
  return z.preprocess(
    value => addDefaultRegimens(value, toLocalDate(new Date(exportedAt))),
    medicationSchema
      .extend({ regimens: regimensSchema })
      .partial({
        updatedAt: true,
        hasYearOnlyDates: true,
        trackingStartedAt: true,
        stopReason: true,
        supplyCount: true,
      })
      .transform(medication => ({
        ...medication,
        updatedAt: medication.updatedAt ?? exportedAt,
        trackingStartedAt: medication.trackingStartedAt ?? exportedAt,
        hasYearOnlyDates: medication.hasYearOnlyDates ?? false,
        stopReason: medication.stopReason ?? '',
        supplyCount: medication.supplyCount ?? null,
      }))
  );
}
