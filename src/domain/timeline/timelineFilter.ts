import { memoizeByReference } from '@/utils/memoizeByReference';
import { normalizeText } from '@/utils/text';

import type { EntrySources } from './entrySources';
import { sortNewestFirst } from './eventOrder';
import { resolveTimelineEntry, type TimelineEntry } from './timelineEntry';
import type { TimelineEvent, TimelineEventKind } from './timelineEvent';
import { createMonthSearch } from './timelineSearch';

/** An entry must satisfy every field. */
export interface TimelineFilter {
  query: string;
  /** Matches any of these kinds; empty matches all. */
  kinds: readonly TimelineEventKind[];
  /** Matches any of these tags; empty matches all. */
  tags: readonly string[];
  isFlaggedOnly: boolean;
}

export const EMPTY_FILTER: TimelineFilter = {
  query: '',
  kinds: [],
  tags: [],
  isFlaggedOnly: false,
};

export function isFilterEmpty({ query, kinds, tags, isFlaggedOnly }: TimelineFilter): boolean {
  return query.trim() === '' && kinds.length === 0 && tags.length === 0 && !isFlaggedOnly;
}

/** Returns the matching entries of one month, newest first. */
export type MonthReader = (monthEvents: readonly TimelineEvent[]) => TimelineEntry[];

/** The reader caches each month's entries, so a longer page reads only the additional months. */
export function createMonthReader(filter: TimelineFilter, sources: EntrySources): MonthReader {
  const searchMonth = createMonthSearch(filter.query, sources);
  const tagKeys = new Set(filter.tags.map(normalizeText));
  const isMatch = (event: TimelineEvent) =>
    (!filter.isFlaggedOnly || event.flagged) &&
    (filter.kinds.length === 0 || filter.kinds.includes(event.kind)) &&
    (tagKeys.size === 0 || event.tags.some(tag => tagKeys.has(normalizeText(tag))));

  return memoizeByReference(monthEvents =>
    sortNewestFirst(searchMonth(monthEvents).filter(isMatch)).map(event =>
      resolveTimelineEntry(event, sources)
    )
  );
}
