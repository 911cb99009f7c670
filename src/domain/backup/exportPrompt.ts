import { memoizeByReference } from '@/utils/memoizeByReference';

import type { BaseRecord } from '../records/baseRecord';
import type { RecordCollections } from '../records/records';
import { countDaysBetween, toLocalDate, type Instant, type LocalDate } from '../time/localDate';

import { COLLECTION_NAMES, hasRecords, listRecordGroups } from './backup';

const PROMPT_INTERVAL_DAYS = 30;

/** Whether the prompt interval has passed since each of `instants`. Nulls are ignored. */
export function hasPromptIntervalPassed(
  instants: readonly (Instant | null)[],
  today: LocalDate
): boolean {
  return instants.every(
    instant =>
      instant === null ||
      countDaysBetween(toLocalDate(new Date(instant)), today) >= PROMPT_INTERVAL_DAYS
  );
}

const getLatestUpdate = memoizeByReference((records: readonly BaseRecord[]) => ({
  updatedAt: records.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    ''
  ),
}));

export function hasUnexportedRecords(
  collections: RecordCollections,
  lastExportAt: Instant | null
): boolean {
  if (lastExportAt === null) return hasRecords(collections);
  return COLLECTION_NAMES.some(name =>
    // New records are usually in the month that was added last.
    listRecordGroups(collections, name)
      .reverse()
      .some(records => getLatestUpdate(records).updatedAt > lastExportAt)
  );
}
