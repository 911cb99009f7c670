import type { ChangeContext } from '../records/changeContext';
import { toDelete, toInsert, toUpdate, type RecordChanges } from '../records/recordChanges';

import type { EntrySources } from './entrySources';
import { planEventDeletion } from './eventDeletion';
import { listImportedSamples } from './eventSubject';
import {
  createTimelineEvent,
  getEventInstant,
  type TimelineEvent,
  type TimelineEventFields,
} from './timelineEvent';

/** A caller that opens the new event afterwards supplies its `id`. */
export type EditableEventFields = Omit<TimelineEventFields, 'kind' | 'date' | 'refId'> &
  Partial<Pick<TimelineEvent, 'id'>>;

/** Inserts a note, or updates `existingEvent`, which keeps its time unless its date changes. */
export function planEventSave(
  existingEvent: TimelineEvent | undefined,
  fields: EditableEventFields,
  context: ChangeContext
): RecordChanges {
  if (!existingEvent)
    return { events: [toInsert(createTimelineEvent({ kind: 'note', ...fields }, context))] };

  const date =
    fields.localDate === existingEvent.localDate
      ? existingEvent.date
      : getEventInstant(fields.localDate, context.now);
  return { events: [toUpdate(existingEvent, { ...fields, date }, context.now)] };
}

/** Deletes `event` and the imported samples of its day. Manual measurements remain. */
export function planImportedDayDeletion(
  sources: EntrySources,
  event: TimelineEvent,
  now: Date
): RecordChanges {
  return {
    samples: listImportedSamples(sources.samples, event.localDate).map(toDelete),
    ...planEventDeletion([event], sources.appointments, now),
  };
}
