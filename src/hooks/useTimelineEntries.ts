import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { TimelineEntry } from '@/domain/timeline/timelineEntry';
import {
  createMonthReader,
  EMPTY_FILTER,
  type TimelineFilter,
} from '@/domain/timeline/timelineFilter';
import { readTimelinePage, type TimelineCursor } from '@/domain/timeline/timelinePage';
import { selectEvents } from '@/store/selectors/recordSelectors';
import { selectEntrySources } from '@/store/selectors/timelineSelectors';

import { useAppSelector } from './storeHooks';

interface TimelineEntries {
  /** The pages loaded so far, newest first. */
  entries: TimelineEntry[];
  /** True while older months are being scanned, so an empty `entries` is not yet final. */
  isSearching: boolean;
  /** Appends the next page; pass it to a list's `onEndReached`. */
  loadMore: () => void;
}

const PAGE_SIZE = 30;
/** The number of events examined between two turns of the event loop. */
const SCAN_BATCH_SIZE = 1500;
const INITIAL_LIMITS = { entryLimit: PAGE_SIZE, scanLimit: SCAN_BATCH_SIZE };

/** Pages through the entries that match `filter`, from `cursor` or else from the newest. */
export function useTimelineEntries(
  filter: Partial<TimelineFilter>,
  cursor?: TimelineCursor
): TimelineEntries {
  const { query: typedQuery, kinds, tags, isFlaggedOnly } = { ...EMPTY_FILTER, ...filter };
  const query = useDeferredValue(typedQuery);
  const events = useAppSelector(selectEvents);
  const sources = useAppSelector(selectEntrySources);

  // Limits belong to the filter that they grew under, so a new filter starts on its first page.
  const filterKey = JSON.stringify([query, kinds, tags, isFlaggedOnly]);
  const [limits, setLimits] = useState({ filterKey, ...INITIAL_LIMITS });
  const { entryLimit, scanLimit } = limits.filterKey === filterKey ? limits : INITIAL_LIMITS;

  const readMonth = useMemo(
    () => createMonthReader({ query, kinds, tags, isFlaggedOnly }, sources),
    [query, kinds, tags, isFlaggedOnly, sources]
  );
  const { entries, stopReason } = useMemo(
    () => readTimelinePage(events, readMonth, { cursor, entryLimit, scanLimit }),
    [events, readMonth, cursor, entryLimit, scanLimit]
  );
  const isSearching = stopReason === 'scanLimit';

  useEffect(() => {
    if (!isSearching) return undefined;
    const timer = setTimeout(() =>
      setLimits({ filterKey, entryLimit, scanLimit: scanLimit + SCAN_BATCH_SIZE })
    );
    return () => clearTimeout(timer);
  }, [isSearching, filterKey, entryLimit, scanLimit]);

  const loadMore = () => {
    if (stopReason !== 'entryLimit') return;
    setLimits({ filterKey, entryLimit: entries.length + PAGE_SIZE, scanLimit });
  };

  return { entries, isSearching, loadMore };
}
