import { z } from 'zod';

import { FUTURE_DATE_MESSAGE } from '../forms/pastDate';
import { SIGNAL_TYPES } from '../samples/healthSample';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import { localDateSchema } from '../time/timeSchemas';

import { MAXIMUM_IMPORT_DAYS } from './importRanges';

export function createHealthImportFormSchema(today: LocalDate) {
  return z.object({
    types: z.array(z.enum(SIGNAL_TYPES)).min(1, 'Choose at least one signal.'),
    range: z
      .object({ fromDate: localDateSchema, toDate: localDateSchema })
      .refine(({ toDate }) => toDate <= today, FUTURE_DATE_MESSAGE)
      .refine(
        ({ fromDate, toDate }) => fromDate <= toDate,
        'The last day can’t be before the first.'
      )
      .refine(
        ({ fromDate, toDate }) => countDaysBetween(fromDate, toDate) < MAXIMUM_IMPORT_DAYS,
        `Choose up to ${MAXIMUM_IMPORT_DAYS} days at a time.`
      ),
  });
}

export type HealthImportRequest = z.infer<ReturnType<typeof createHealthImportFormSchema>>;
