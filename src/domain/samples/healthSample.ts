import { z } from 'zod';

import type { Flow } from '../checkIns/checkIn';
import { baseRecordSchema } from '../records/baseRecord';
import { instantSchema, localDateSchema } from '../time/timeSchemas';

export const healthSampleSchema = baseRecordSchema.extend({
  /** `<type>:<localDate>` for an imported daily value; `manual:<id>` for a manual one. */
  sourceId: z.string().min(1),
  type: z.string().min(1),
  value: z.number(),
  unit: z.string(),
  start: instantSchema,
  end: instantSchema,
  /** The day of `start`; for sleep, the day of `end`. */
  localDate: localDateSchema,
});

export type HealthSample = z.infer<typeof healthSampleSchema>;

export const SIGNAL_TYPES = [
  'steps',
  'resting_heart_rate',
  'sleep_duration',
  'body_mass',
  'menstrual_flow',
] as const;
export type SignalType = (typeof SIGNAL_TYPES)[number];

/** Returns the bound whose day is the `localDate` of a sample of `type`. */
export function getDatingBound<Bound>(type: string, start: Bound, end: Bound): Bound {
  return type === 'sleep_duration' ? end : start;
}

export const MANUAL_SOURCE_PREFIX = 'manual:';

export function isManualSample(sample: HealthSample): boolean {
  return sample.sourceId.startsWith(MANUAL_SOURCE_PREFIX);
}

/** The `value` of a `menstrual_flow` sample is an index into this list. */
export const SAMPLE_FLOWS: readonly Flow[] = [
  'none',
  'light',
  'medium',
  'heavy',
  'spotting',
  'unspecified',
];

export function getSampleFlow(sample: Pick<HealthSample, 'value'>): Flow {
  return SAMPLE_FLOWS[sample.value] ?? 'na';
}
