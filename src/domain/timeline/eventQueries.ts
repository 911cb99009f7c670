import { createMonthlyQuery } from '../records/monthlyQuery';
import { eventsAdapter, type RecordCollections } from '../records/records';
import type { LocalDate } from '../time/localDate';

import type { TimelineEvent, TimelineEventKind } from './timelineEvent';

type EventCollection = RecordCollections['events'];

/** Creates a query for the events of `kind` that have a given `refId`, on any date. */
function createReferenceQuery(kind: TimelineEventKind) {
  const listEventsOfKind = createMonthlyQuery((events: readonly TimelineEvent[]) =>
    events.filter(event => event.kind === kind)
  );
  return (events: EventCollection, refId: string): TimelineEvent[] =>
    listEventsOfKind(events).filter(event => event.refId === refId);
}

export const listAppointmentEvents = createReferenceQuery('appointment');
export const listMedicationEvents = createReferenceQuery('medication_change');

/** Lists the events on `date` that have `refId`, reading only that month. */
export function listReferringEvents(
  events: EventCollection,
  refId: string,
  date: LocalDate
): TimelineEvent[] {
  return eventsAdapter.listOnDate(events, date).filter(event => event.refId === refId);
}

export function hasImportedEvent(events: EventCollection, date: LocalDate): boolean {
  return eventsAdapter.listOnDate(events, date).some(event => event.kind === 'imported');
}
