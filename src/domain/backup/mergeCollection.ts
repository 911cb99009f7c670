import { forEachItem, type SlicedTask } from '@/utils/slicedTask';

import type { BaseRecord } from '../records/baseRecord';

/** Identifies and joins records that have different ids but describe the same thing. */
export interface JoinRule<Item> {
  /** Returns null for a record that has no natural key. */
  getNaturalKey: (record: Item) => string | null;
  /** The result has the id of one of the two. On a tie, `first` wins. */
  joinRecords: (first: Item, second: Item) => Item;
}

export interface MergedCollection<Item> {
  records: Item[];
  /** Returns the record with `id`, or the record that it was joined into. */
  findRecord: (id: string) => Item | undefined;
}

/** The versions of one id. */
interface Versions<Item> {
  latest: Item;
  latestIncoming: Item | null;
  /** The index in the merged records; -1 until the id is added. */
  mergedIndex: number;
}

export function pickLaterRecord<Item extends BaseRecord>(first: Item, second: Item): Item {
  return second.updatedAt > first.updatedAt ? second : first;
}

function* indexVersions<Item extends BaseRecord>(
  localRecords: readonly Item[],
  incomingRecords: readonly Item[]
): SlicedTask<Map<string, Versions<Item>>> {
  const versionsById = new Map<string, Versions<Item>>();

  function addVersion(record: Item): Versions<Item> {
    let versions = versionsById.get(record.id);
    if (!versions) {
      versions = { latest: record, latestIncoming: null, mergedIndex: -1 };
      versionsById.set(record.id, versions);
    }
    versions.latest = pickLaterRecord(versions.latest, record);
    return versions;
  }

  yield* forEachItem(localRecords, addVersion);
  yield* forEachItem(incomingRecords, record => {
    const versions = addVersion(record);
    versions.latestIncoming = pickLaterRecord(versions.latestIncoming ?? record, record);
  });
  return versionsById;
}

/** Keeps the later version of each id, then joins the records that `joinRule` gives one key. */
export function* mergeCollection<Item extends BaseRecord>(
  localRecords: readonly Item[],
  incomingRecords: readonly Item[],
  joinRule?: JoinRule<Item>
): SlicedTask<MergedCollection<Item>> {
  const versionsById = yield* indexVersions(localRecords, incomingRecords);
  const records: Item[] = [];
  const indexesByKey = new Map<string | null, number>();

  function addRecord(record: Item, versions: Versions<Item>): void {
    const key = joinRule?.getNaturalKey(record) ?? null;
    const index = indexesByKey.get(key) ?? records.length;
    if (key !== null) indexesByKey.set(key, index);
    versions.mergedIndex = index;

    const existingRecord = records[index];
    if (existingRecord && joinRule) {
      const joinedRecord = joinRule.joinRecords(existingRecord, record);
      records[index] = joinedRecord;
      addSupersededVersion(joinedRecord.id === record.id ? existingRecord.id : record.id);
    } else {
      records.push(record);
    }
  }

  // A join that drops an id leaves the file's older version of it without a counterpart. A second
  // merge would add that version, so this one does, which keeps merging idempotent.
  function addSupersededVersion(droppedId: string): void {
    const versions = versionsById.get(droppedId);
    const supersededVersion = versions?.latestIncoming;
    if (!supersededVersion || supersededVersion === versions.latest) return;
    versions.latestIncoming = null;
    addRecord(supersededVersion, versions);
  }

  yield* forEachItem([...versionsById.values()], versions => addRecord(versions.latest, versions));
  return { records, findRecord: id => records[versionsById.get(id)?.mergedIndex ?? -1] };
}
