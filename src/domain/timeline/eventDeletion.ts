import type { Appointment } from '../appointments/appointment';
import { toDelete, toUpdate, type RecordChanges } from '../records/recordChanges';

import type { TimelineEvent } from './timelineEvent';

/** Deletes `events` and removes their ids from the `eventIds` of `appointments`. */
export function planEventDeletion(
  events: readonly TimelineEvent[],
  appointments: readonly Appointment[],
  now: Date
): Required<Pick<RecordChanges, 'events' | 'appointments'>> {
  const deletedIds = new Set(events.map(event => event.id));
  return {
    events: events.map(toDelete),
    appointments: appointments.flatMap(appointment => {
      const eventIds = appointment.eventIds.filter(id => !deletedIds.has(id));
      return eventIds.length < appointment.eventIds.length
        ? toUpdate(appointment, { eventIds }, now)
        : [];
    }),
  };
}
