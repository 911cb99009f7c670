import { compareStrings } from '@/utils/collections';

import type { DatePrecision } from '../time/dateFormatter';

import type { TimelineEvent } from './timelineEvent';

const PRECISION_RANKS: Record<DatePrecision, number> = { year: 0, month: 1, day: 2 };

/**
 * Orders events oldest first. A year precedes its months and a month precedes its days. The start
 * of a life stage precedes the other events of its date.
 */
export function compareEvents(left: TimelineEvent, right: TimelineEvent): number {
  return (
    compareStrings(left.localDate, right.localDate) ||
    PRECISION_RANKS[left.datePrecision] - PRECISION_RANKS[right.datePrecision] ||
    Number(right.startsLifeStage) - Number(left.startsLifeStage) ||
    compareStrings(left.date, right.date)
  );
}

/** Of two events that compare equal, the one inserted later comes first. */
export function sortNewestFirst(events: readonly TimelineEvent[]): TimelineEvent[] {
  return [...events].sort(compareEvents).reverse();
}
