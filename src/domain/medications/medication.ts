import { z } from 'zod';

import { baseRecordSchema } from '../records/baseRecord';
import type { ChangeContext } from '../records/changeContext';
import { instantSchema, localDateSchema, localTimeSchema } from '../time/timeSchemas';

/** 0 is Sunday. */
const weekdaySchema = z.int().min(0).max(6);

/** A null `weekday` or `time` matches any. */
const amountOverrideSchema = z.object({
  weekday: weekdaySchema.nullable(),
  time: localTimeSchema.nullable(),
  amount: z.number().positive(),
});

export const regimenSchema = z.object({
  doseAmount: z.number().positive(),
  doseUnit: z.string(),
  strength: z.string(),
  scheduleType: z.enum(['daily', 'weekly', 'interval', 'cyclic', 'prn']),
  times: z.array(localTimeSchema),
  weekdays: z.array(weekdaySchema),
  intervalDays: z.int().positive().nullable(),
  activeDays: z.int().positive().nullable(),
  pauseDays: z.int().nonnegative().nullable(),
  /** Day 1 of a cyclic schedule, or any dose day of an interval schedule. */
  anchorDate: localDateSchema,
  amountOverrides: z.array(amountOverrideSchema),
  startDate: localDateSchema,
  /** The last day in force, inclusive. */
  endDate: localDateSchema.nullable(),
});

export const medicationSchema = baseRecordSchema.extend({
  name: z.string().trim().min(1),
  form: z.string(),
  reason: z.string(),
  knownSideEffects: z.array(z.string()),
  remindersOn: z.boolean(),
  status: z.enum(['active', 'stopped']),
  /** Ordered by `startDate`, never overlapping. */
  regimens: z.array(regimenSchema).min(1),
  /** When true, a first start on 1 January and an end on 31 December stand for their years. */
  hasYearOnlyDates: z.boolean(),
  /** Doses scheduled at or before this instant are never marked missed. */
  trackingStartedAt: instantSchema,
  stopReason: z.string(),
  supplyCount: z
    .object({ quantity: z.number().nonnegative(), countedAt: instantSchema })
    .nullable(),
});

export type AmountOverride = z.infer<typeof amountOverrideSchema>;
export type Regimen = z.infer<typeof regimenSchema>;
export type Medication = z.infer<typeof medicationSchema>;

/** Tracking starts at `now`, so a medication entered as history has no missed doses. */
export function createMedication(
  fields: Pick<Medication, 'name' | 'regimens'> & Partial<Medication>,
  { now, createId }: ChangeContext
): Medication {
  return {
    id: createId(),
    updatedAt: now.toISOString(),
    trackingStartedAt: now.toISOString(),
    form: '',
    reason: '',
    knownSideEffects: [],
    remindersOn: false,
    status: 'active',
    hasYearOnlyDates: false,
    stopReason: '',
    supplyCount: null,
    ...fields,
  };
}
