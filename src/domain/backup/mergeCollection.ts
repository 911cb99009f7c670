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

export function pickLaterRecord<Item extends BaseRecord>(first: Item, second: Item): Item {
  return second.updatedAt > first.updatedAt ? second : first;
}

/** Keeps the later version of each id, at the index of the id's first occurrence. */
function* deduplicateIds<Item extends BaseRecord>(records: readonly Item[]) {
  const uniqueRecords: Item[] = [];
  const indexesById = new Map<string, number>();
  yield* forEachItem(records, record => {
    const index = indexesById.get(record.id) ?? uniqueRecords.length;
    indexesById.set(record.id, index);
    uniqueRecords[index] = pickLaterRecord(uniqueRecords[index] ?? record, record);
  });
  return {
    records: uniqueRecords,
    findRecord: (id: string) => uniqueRecords[indexesById.get(id) ?? -1],
  };
}

export function mergeById<Item extends BaseRecord>(
  localRecords: readonly Item[],
  incomingRecords: readonly Item[]
): SlicedTask<MergedCollection<Item>> {
  return deduplicateIds(localRecords.concat(incomingRecords));
}

/** Merges by id, then joins the records that share a natural key. */
export function* mergeByNaturalKey<Item extends BaseRecord>(
  localRecords: readonly Item[],
  incomingRecords: readonly Item[],
  { getNaturalKey, joinRecords }: JoinRule<Item>
): SlicedTask<MergedCollection<Item>> {
  const incoming = yield* deduplicateIds(incomingRecords);
  const latest = yield* mergeById(localRecords, incoming.records);
  const records: Item[] = [];
  const indexesByKey = new Map<string | null, number>();
  const indexesById = new Map<string, number>();

  function addRecord(record: Item): void {
    const key = getNaturalKey(record);
    const index = indexesByKey.get(key) ?? records.length;
    if (key !== null) indexesByKey.set(key, index);
    indexesById.set(record.id, index);

    const existingRecord = records[index];
    const keptRecord = existingRecord ? joinRecords(existingRecord, record) : record;
    records[index] = keptRecord;
    if (existingRecord)
      addSupersededVersion(keptRecord.id === record.id ? existingRecord.id : record.id);
  }

  // A join that drops an id leaves the file's older version of it without a counterpart. A second
  // merge would add that version, so this one does, which keeps merging idempotent.
  const revisitedIds = new Set<string>();
  function addSupersededVersion(droppedId: string): void {
    const incomingRecord = incoming.findRecord(droppedId);
    if (
      !incomingRecord ||
      incomingRecord === latest.findRecord(droppedId) ||
      revisitedIds.has(droppedId)
    )
      return;
    revisitedIds.add(droppedId);
    addRecord(incomingRecord);
  }

  yield* forEachItem(latest.records, addRecord);
  return { records, findRecord: id => records[indexesById.get(id) ?? -1] };
}
