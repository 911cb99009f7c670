import { z } from 'zod';

import { baseRecordSchema, idSchema } from '../records/baseRecord';
import { instantSchema, localDateSchema } from '../time/timeSchemas';

const ratingSchema = z.int().min(1).max(5).nullable();
const scoreSchema = z.int().min(0).max(10).nullable();

/** `na` is an unanswered flow; `unspecified` is imported bleeding of unknown amount. */
const flowSchema = z.enum(['none', 'spotting', 'light', 'medium', 'heavy', 'unspecified', 'na']);

const symptomSchema = z.object({
  name: z.string().trim().min(1),
  /** Null only for an imported symptom. */
  severity: z.int().min(1).max(3).nullable(),
});

export const checkInSchema = baseRecordSchema.extend({
  type: z.enum(['daily', 'product']),
  date: localDateSchema,
  createdAt: instantSchema,
  mood: ratingSchema,
  energy: ratingSchema,
  sleep: ratingSchema,
  flow: flowSchema,
  symptoms: z.array(symptomSchema),
  painScore: scoreSchema,
  isActivityLimited: z.boolean(),
  medicationId: idSchema.nullable(),
  benefit: scoreSchema,
  sideEffects: z.array(z.string()),
  note: z.string(),
});

export type CheckIn = z.infer<typeof checkInSchema>;
export type Flow = z.infer<typeof flowSchema>;
export type Symptom = z.infer<typeof symptomSchema>;
export type CheckInAnswers = Omit<CheckIn, 'id' | 'type' | 'date' | 'createdAt' | 'updatedAt'>;

export const EMPTY_ANSWERS: CheckInAnswers = {
  mood: null,
  energy: null,
  sleep: null,
  flow: 'na',
  symptoms: [],
  painScore: null,
  isActivityLimited: false,
  medicationId: null,
  benefit: null,
  sideEffects: [],
  note: '',
};
