import { memoizeByReference } from '@/utils/memoizeByReference';

import { createMonthlyQuery } from '../records/monthlyQuery';
import type { RecordCollections } from '../records/records';
import type { EntrySources } from '../timeline/entrySources';
import { sortNewestFirst } from '../timeline/eventOrder';
import { resolveTimelineEntry, type TimelineEntry } from '../timeline/timelineEntry';
import type { TimelineEvent } from '../timeline/timelineEvent';
import { createMonthReader, EMPTY_FILTER } from '../timeline/timelineFilter';

/** An id does not encode its month, so each `eventIds` array gets one cached monthly query. */
const getEventQuery = memoizeByReference((eventIds: readonly string[]) => {
  const idSet = new Set(eventIds);
  return createMonthlyQuery((events: readonly TimelineEvent[]) =>
    events.filter(({ id }) => idSet.has(id))
  );
});

/** Lists the events of `eventIds`, newest first. An id without an event is skipped. */
export function listBringUpEvents(
  events: RecordCollections['events'],
  eventIds: readonly string[]
): TimelineEvent[] {
  return eventIds.length === 0 ? [] : sortNewestFirst(getEventQuery(eventIds)(events));
}

export function listBringUpEntries(
  events: RecordCollections['events'],
  sources: EntrySources,
  eventIds: readonly string[]
): TimelineEntry[] {
  return listBringUpEvents(events, eventIds).map(event => resolveTimelineEntry(event, sources));
}

/** Lists one array of flagged events for each month that has any. */
const listFlaggedEventsByMonth = createMonthlyQuery<TimelineEvent, TimelineEvent[]>(events => {
  const flaggedEvents = events.filter(({ flagged }) => flagged);
  return flaggedEvents.length > 0 ? [flaggedEvents] : [];
});

/** Lists every flagged entry that matches `query`, newest first. */
export function searchFlaggedEntries(
  events: RecordCollections['events'],
  sources: EntrySources,
  query: string
): TimelineEntry[] {
  const readMonth = createMonthReader({ ...EMPTY_FILTER, query }, sources);
  return listFlaggedEventsByMonth(events).reverse().flatMap(readMonth);
}
