import type { z } from 'zod';

import { experimentSchema } from './experiment';

export const experimentFormSchema = experimentSchema
  .omit({ id: true, updatedAt: true, status: true, resultDiff: true })
  .refine(({ metric, medicationId }) => metric !== 'benefit' || medicationId !== null, {
    path: ['medicationId'],
    error: 'Choose the product you want to rate.',
  });

export type ExperimentValues = z.infer<typeof experimentFormSchema>;
