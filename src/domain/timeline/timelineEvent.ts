import { z } from 'zod';

import { baseRecordSchema, idSchema } from '../records/baseRecord';
import type { ChangeContext } from '../records/changeContext';
import { DATE_PRECISIONS } from '../time/dateFormatter';
import { toLocalDate, toLocalNoon, type Instant, type LocalDate } from '../time/localDate';
import { instantSchema, localDateSchema } from '../time/timeSchemas';

export const timelineEventSchema = baseRecordSchema.extend({
  /** Orders events within one `localDate`. */
  date: instantSchema,
  /** The first day of the month or year when `datePrecision` is not `day`. */
  localDate: localDateSchema,
  datePrecision: z.enum(DATE_PRECISIONS),
  kind: z.enum(['note', 'checkin', 'medication_change', 'appointment', 'imported']),
  title: z.string(),
  body: z.string(),
  lifeStage: z.string().nullable(),
  /** When true, `lifeStage` begins on `localDate` and lasts until the next such event. */
  startsLifeStage: z.boolean(),
  tags: z.array(z.string()),
  /** The check-in, medication or appointment of that `kind`; on a note, a manual measurement. */
  refId: idSchema.nullable(),
  flagged: z.boolean(),
});

export type TimelineEvent = z.infer<typeof timelineEventSchema>;
export type TimelineEventKind = TimelineEvent['kind'];

export type TimelineEventFields = Pick<TimelineEvent, 'kind' | 'localDate' | 'title'> &
  Partial<Omit<TimelineEvent, 'id' | 'updatedAt'>>;

/** An event of today is timed `now`; on any other day the time is unknown, so it is noon. */
export function getEventInstant(localDate: LocalDate, now: Date): Instant {
  return (localDate === toLocalDate(now) ? now : toLocalNoon(localDate)).toISOString();
}

export function createTimelineEvent(
  fields: TimelineEventFields,
  { now, createId }: ChangeContext
): TimelineEvent {
  return {
    id: createId(),
    updatedAt: now.toISOString(),
    date: getEventInstant(fields.localDate, now),
    datePrecision: 'day',
    body: '',
    lifeStage: null,
    startsLifeStage: false,
    tags: [],
    refId: null,
    flagged: false,
    ...fields,
  };
}
