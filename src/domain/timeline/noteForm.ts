import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  NAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
} from '../forms/fieldSchemas';
import type { LocalDate } from '../time/localDate';

import { createApproximateDateSchema, toDateInput } from './approximateDate';
import { parseTags } from './tags';
import type { TimelineEvent } from './timelineEvent';

const TAGS_MAX_LENGTH = 200;

export function createNoteFormSchema(maximumDate: LocalDate, knownTags: readonly string[]) {
  return z
    .object({
      title: createRequiredTextSchema(NAME_MAX_LENGTH, 'Enter a title.'),
      date: createApproximateDateSchema(maximumDate),
      /** Null when the note takes the stage of its date. */
      lifeStage: z.string().nullable(),
      tags: createTextSchema(TAGS_MAX_LENGTH).transform(text => parseTags(text, knownTags)),
      body: createTextSchema(NOTE_MAX_LENGTH),
      flagged: z.boolean(),
    })
    .transform(({ date, ...fields }) => ({ ...fields, ...date }));
}

export type NoteFormValues = z.input<ReturnType<typeof createNoteFormSchema>>;
export type NoteFields = z.output<ReturnType<typeof createNoteFormSchema>>;

/** Returns the values of `event`, or those of a new note on `defaultDate`. */
export function getNoteFormValues(
  event: TimelineEvent | undefined,
  defaultDate: LocalDate
): NoteFormValues {
  return {
    title: event?.title ?? '',
    date: toDateInput(event ?? { localDate: defaultDate, datePrecision: 'day' }),
    lifeStage: event?.lifeStage ?? null,
    tags: event?.tags.join(', ') ?? '',
    body: event?.body ?? '',
    flagged: event?.flagged ?? false,
  };
}
