import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  NAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
} from '../forms/fieldSchemas';
import type { LocalDate } from '../time/localDate';
import { createApproximateDateSchema, toDateInput } from '../timeline/approximateDate';
import type { TimelineEvent } from '../timeline/timelineEvent';

/** Parses the form into the fields of the event that starts the stage. */
export function createLifeStageFormSchema(maximumDate: LocalDate) {
  return z
    .object({
      name: createRequiredTextSchema(NAME_MAX_LENGTH, 'Choose a life stage, or add your own.'),
      startDate: createApproximateDateSchema(maximumDate),
      body: createTextSchema(NOTE_MAX_LENGTH),
    })
    .transform(({ name, startDate, body }) => ({
      ...startDate,
      title: name,
      lifeStage: name,
      startsLifeStage: true,
      body,
    }));
}

type LifeStageFormValues = z.input<ReturnType<typeof createLifeStageFormSchema>>;

/** Returns the values of `event`, or those of a new stage that starts `today`. */
export function getLifeStageFormValues(
  event: TimelineEvent | undefined,
  today: LocalDate
): LifeStageFormValues {
  return {
    name: event?.lifeStage ?? '',
    startDate: toDateInput(event ?? { localDate: today, datePrecision: 'day' }),
    body: event?.body ?? '',
  };
}
