import type { BaseRecord } from './baseRecord';
import type { CollectionName, RecordTypes } from './records';

/** An insert has no `before`, and a delete has no `after`. */
export interface RecordChange<Item> {
  before: Item | null;
  after: Item | null;
}

/** Everything that one user action changes. It is applied and stored as a whole. */
export type RecordChanges = { [Name in CollectionName]?: RecordChange<RecordTypes[Name]>[] };

export function toInsert<Item>(record: Item): RecordChange<Item> {
  return { before: null, after: record };
}

export function toDelete<Item>(record: Item): RecordChange<Item> {
  return { before: record, after: null };
}

/** Applies `fields` to `record` and sets its `updatedAt` to `now`. */
export function toUpdate<Item extends BaseRecord>(
  record: Item,
  fields: Partial<NoInfer<Item>>,
  now: Date
): RecordChange<Item> {
  return { before: record, after: { ...record, ...fields, updatedAt: now.toISOString() } };
}

export function hasChanges(changes: RecordChanges): boolean {
  return Object.values(changes).some(collectionChanges => collectionChanges.length > 0);
}

/** Returns the changes that undo `changes`. */
export function invertChanges(changes: RecordChanges): RecordChanges {
  return Object.fromEntries(
    Object.entries(changes).map(([name, collectionChanges]) => [
      name,
      collectionChanges.map(({ before, after }) => ({ before: after, after: before })).reverse(),
    ])
  );
}

/** Applies `changes` by id. An updated record keeps its index; inserted records are appended. */
export function applyChanges<Item extends BaseRecord>(
  records: readonly Item[],
  changes: readonly RecordChange<Item>[]
): Item[] {
  const outcomesById = new Map<string, Item | null>();
  for (const { before, after } of changes) {
    if (before) outcomesById.set(before.id, null);
    if (after) outcomesById.set(after.id, after);
  }

  const nextRecords: Item[] = [];
  for (const record of records) {
    const outcome = outcomesById.get(record.id);
    if (outcome !== null) nextRecords.push(outcome ?? record);
    if (outcome) outcomesById.delete(record.id);
  }
  for (const insertedRecord of outcomesById.values()) {
    if (insertedRecord) nextRecords.push(insertedRecord);
  }
  return nextRecords;
}
