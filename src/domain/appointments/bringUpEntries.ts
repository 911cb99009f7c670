import { createMonthlyQuery } from '../records/monthlyQuery';
import type { RecordCollections } from '../records/records';
import { sortNewestFirst } from '../timeline/eventOrder';
import {
  resolveTimelineEntry,
  type EntrySources,
  type TimelineEntry,
} from '../timeline/timelineEntry';
import type { TimelineEvent } from '../timeline/timelineEvent';

type EventQuery = (events: RecordCollections['events']) => TimelineEvent[];

/** An id does not encode its month, so each `eventIds` array gets one cached monthly query. */
const queriesByEventIds = new WeakMap<readonly string[], EventQuery>();

function getEventQuery(eventIds: readonly string[]): EventQuery {
  let query = queriesByEventIds.get(eventIds);
  if (!query) {
    const idSet = new Set(eventIds);
    query = createMonthlyQuery(events => events.filter(({ id }) => idSet.has(id)));
    queriesByEventIds.set(eventIds, query);
  }
  return query;
}

/** Lists the entries of `eventIds`, newest first. An id without an event is skipped. */
export function listBringUpEntries(
  events: RecordCollections['events'],
  sources: EntrySources,
  eventIds: readonly string[]
): TimelineEntry[] {
  if (eventIds.length === 0) return [];
  return sortNewestFirst(getEventQuery(eventIds)(events)).map(event =>
    resolveTimelineEntry(event, sources)
  );
}
