import { z } from 'zod';

import { createTextSchema } from '../../forms/fieldSchemas';
import { localDateSchema } from '../../time/timeSchemas';
import type { Medication } from '../medication';
import { getFirstRegimen } from '../regimens';

import { REASON_MAX_LENGTH } from './medicationForm';

export function createStopFormSchema(medication: Medication) {
  return z.object({
    endDate: localDateSchema.refine(
      date => date >= getFirstRegimen(medication).startDate,
      'The last day cannot be before the start date.'
    ),
    stopReason: createTextSchema(REASON_MAX_LENGTH),
  });
}

export type StopValues = z.infer<ReturnType<typeof createStopFormSchema>>;
