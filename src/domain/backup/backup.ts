import type { BaseRecord } from '../records/baseRecord';
import type { CollectionName, RecordArrays, RecordCollections } from '../records/records';
import type { Settings } from '../settings/settings';
import type { Instant } from '../time/localDate';

export interface Backup extends RecordArrays {
  schemaVersion: number;
  exportedAt: Instant;
  settings: Settings;
}

export const MAX_BACKUP_MEGABYTES = 128;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** In the order of a backup file. */
export const COLLECTION_NAMES: readonly CollectionName[] = [
  'checkIns',
  'medications',
  'doseLogs',
  'events',
  'appointments',
  'samples',
  'experiments',
];

export function countRecords(records: Record<CollectionName, readonly unknown[]>): number {
  return COLLECTION_NAMES.reduce((count, name) => count + records[name].length, 0);
}

/** Lists the arrays that hold one collection: one per month, or the collection's only array. */
export function listRecordGroups(
  collections: RecordCollections,
  name: CollectionName
): (readonly BaseRecord[])[] {
  const collection = collections[name];
  return 'byMonth' in collection
    ? Object.values<readonly BaseRecord[]>(collection.byMonth)
    : [collection];
}

export function countStoredRecords(collections: RecordCollections): number {
  return COLLECTION_NAMES.flatMap(name => listRecordGroups(collections, name)).reduce(
    (count, records) => count + records.length,
    0
  );
}

export function hasRecords(collections: RecordCollections): boolean {
  return COLLECTION_NAMES.some(name =>
    listRecordGroups(collections, name).some(records => records.length > 0)
  );
}
