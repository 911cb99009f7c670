import { z } from 'zod';

import { baseRecordSchema, idSchema } from '../records/baseRecord';
import { localDateSchema } from '../time/timeSchemas';

export const MINIMUM_PERIOD_DAYS = 7;
export const MAXIMUM_PERIOD_DAYS = 28;

const periodDaysSchema = z.int().min(MINIMUM_PERIOD_DAYS).max(MAXIMUM_PERIOD_DAYS);

export const experimentSchema = baseRecordSchema.extend({
  template: z.string(),
  metric: z.enum(['mood', 'energy', 'sleep', 'benefit']),
  /** The product whose check-ins supply the `benefit` metric. */
  medicationId: idSchema.nullable(),
  baselineStart: localDateSchema,
  baselineDays: periodDaysSchema,
  trialDays: periodDaysSchema,
  status: z.enum(['baseline', 'trial', 'complete', 'abandoned']),
  resultDiff: z.number().nullable(),
});

export type Experiment = z.infer<typeof experimentSchema>;
