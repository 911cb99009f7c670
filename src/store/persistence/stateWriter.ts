import { SCHEMA_VERSION } from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { PersistedState } from '../persistedState';

import { padValue, splitIntoChunks } from './chunks';
import type { StorageSnapshot } from './loadSnapshot';
import { getChunkKey, listChunkKeys, MANIFEST_KEY, type Manifest } from './manifest';
import { getPartitionValue, listChangedPartitions } from './partitions';

type StorageEntry = [key: string, value: string];

/** A removed partition has no chunks. */
interface PartitionWrite {
  name: string;
  chunks: string[];
}

function serializePartition(state: PersistedState, name: string): PartitionWrite {
  const value = getPartitionValue(state, name);
  return { name, chunks: value === undefined ? [] : splitIntoChunks(JSON.stringify(value)) };
}

/** Returns the entry to overwrite when `writes` replace exactly one key, which is atomic. */
function findInPlaceEntry(
  manifest: Manifest,
  writes: readonly PartitionWrite[]
): StorageEntry | null {
  const [write, ...otherWrites] = writes;
  if (!write || otherWrites.length > 0) return null;
  const [key, ...otherKeys] = listChunkKeys(manifest, write.name);
  const [chunk, ...otherChunks] = write.chunks;
  return key && chunk && otherKeys.length + otherChunks.length === 0 ? [key, chunk] : null;
}

function buildNextManifest(
  manifest: Manifest,
  generation: number,
  writes: readonly PartitionWrite[]
): Manifest {
  const partitions = { ...manifest.partitions };
  for (const { name, chunks } of writes) {
    if (chunks.length > 0) {
      partitions[name] = [generation, chunks.length];
    } else {
      Reflect.deleteProperty(partitions, name);
    }
  }
  return { schemaVersion: SCHEMA_VERSION, generation, partitions };
}

/**
 * Returns a function that stores the changed partitions of a state. A kill or rejection at any
 * point leaves the whole old state or the whole new one. Calls must not overlap.
 */
export function createStateWriter(storage: KeyValueStorage, snapshot: StorageSnapshot) {
  let { state: committedState, manifest } = snapshot;
  let { generation } = manifest;
  const obsoleteKeys = new Set(snapshot.obsoleteKeys);
  // A rejected write may still be durable, so its partitions are rewritten under a new manifest.
  const unconfirmedPartitions = new Set<string>();

  async function removeObsoleteKeys(): Promise<void> {
    if (obsoleteKeys.size === 0) return;
    try {
      await storage.multiRemove([...obsoleteKeys]);
      obsoleteKeys.clear();
    } catch {
      // The commit is already durable, and the next generation retries the removal.
    }
  }

  async function writeGeneration(writes: readonly PartitionWrite[]): Promise<void> {
    generation += 1;
    const nextManifest = buildNextManifest(manifest, generation, writes);
    const supersededKeys = writes.flatMap(({ name }) => listChunkKeys(manifest, name));
    const entries = writes.flatMap(({ name, chunks }) =>
      chunks.map((chunk, index): StorageEntry => [getChunkKey(name, generation, index), chunk])
    );

    // The new keys count as obsolete until a confirmed manifest lists them.
    for (const [key] of entries) obsoleteKeys.add(key);
    if (entries.length > 0) await storage.multiSet(entries);
    await storage.multiSet([[MANIFEST_KEY, padValue(JSON.stringify(nextManifest))]]);
    manifest = nextManifest;
    for (const [key] of entries) obsoleteKeys.delete(key);
    for (const key of supersededKeys) obsoleteKeys.add(key);
    await removeObsoleteKeys();
  }

  return async function writeState(state: PersistedState): Promise<void> {
    const isRetry = unconfirmedPartitions.size > 0;
    for (const name of listChangedPartitions(committedState, state))
      unconfirmedPartitions.add(name);

    const writes = [...unconfirmedPartitions].map(name => serializePartition(state, name));
    const inPlaceEntry = isRetry ? null : findInPlaceEntry(manifest, writes);
    if (inPlaceEntry) {
      await storage.multiSet([inPlaceEntry]);
    } else if (writes.length > 0) {
      await writeGeneration(writes);
    }
    committedState = state;
    unconfirmedPartitions.clear();
  };
}
