import { getMonthRecords, listMonthKeys } from '../records/monthlyCollection';
import type { RecordCollections } from '../records/records';
import { getMonthKey, MAXIMUM_DATE, type LocalDate } from '../time/localDate';

import { sortNewestFirst } from './eventOrder';
import type { TimelineEntry } from './timelineEntry';
import type { TimelineEvent } from './timelineEvent';
import type { MonthReader } from './timelineFilter';

/** A position in the timeline: the event `id`, or else the newest event up to `localDate`. */
export interface TimelineCursor {
  localDate: LocalDate;
  id?: string;
}

interface PageRequest {
  /** The first entry of the page; defaults to the newest. */
  cursor?: TimelineCursor;
  /** Reading stops after the month in which the page reaches this many entries. */
  entryLimit: number;
  /** Reading stops after the month in which this many events have been examined. */
  scanLimit: number;
}

interface TimelinePage {
  entries: TimelineEntry[];
  stopReason: 'end' | 'entryLimit' | 'scanLimit';
}

const NEWEST_CURSOR: TimelineCursor = { localDate: MAXIMUM_DATE };

/** `sortedEvents` is newest first. */
function countNewerEvents(sortedEvents: readonly TimelineEvent[], cursor: TimelineCursor): number {
  const index = sortedEvents.findIndex(({ id }) => id === cursor.id);
  return index >= 0
    ? index
    : sortedEvents.filter(({ localDate }) => localDate > cursor.localDate).length;
}

/** Reads entries newest first, one month at a time, until a limit is reached. */
export function readTimelinePage(
  events: RecordCollections['events'],
  readMonth: MonthReader,
  { cursor = NEWEST_CURSOR, entryLimit, scanLimit }: PageRequest
): TimelinePage {
  const cursorMonthKey = getMonthKey(cursor.localDate);
  const entries: TimelineEntry[] = [];
  let scannedCount = 0;

  for (const monthKey of listMonthKeys(events).reverse()) {
    if (monthKey > cursorMonthKey) continue;
    if (entries.length >= entryLimit) return { entries, stopReason: 'entryLimit' };
    if (scannedCount >= scanLimit) return { entries, stopReason: 'scanLimit' };

    const monthEvents = getMonthRecords(events, monthKey);
    const monthEntries = readMonth(monthEvents);
    const matchedEvents = monthEntries.map(({ event }) => event);
    const startIndex = monthKey === cursorMonthKey ? countNewerEvents(matchedEvents, cursor) : 0;
    for (const entry of monthEntries.slice(startIndex)) entries.push(entry);
    scannedCount += monthEvents.length;
  }
  return { entries, stopReason: 'end' };
}

/** Returns the cursor up to `eventCount` events newer than `cursor`, or undefined at the newest. */
export function findNewerCursor(
  events: RecordCollections['events'],
  cursor: TimelineCursor,
  eventCount: number
): TimelineCursor | undefined {
  const cursorMonthKey = getMonthKey(cursor.localDate);
  const cursorMonthEvents = sortNewestFirst(getMonthRecords(events, cursorMonthKey));
  let newerEvents = cursorMonthEvents.slice(0, countNewerEvents(cursorMonthEvents, cursor));

  for (const monthKey of listMonthKeys(events).filter(key => key > cursorMonthKey)) {
    if (newerEvents.length >= eventCount) break;
    newerEvents = sortNewestFirst(getMonthRecords(events, monthKey)).concat(newerEvents);
  }
  return newerEvents.slice(-eventCount)[0];
}
