import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { PersistedState } from '../persistedState';

import { splitIntoChunks } from './chunks';
import { createGenerationWriter } from './generationWriter';
import type { StorageSnapshot } from './loadSnapshot';
import { listChunkKeys, type Manifest } from './manifest';
import { encodePartition } from './partitionCodec';
import { getPartitionValue, listChangedPartitions } from './partitions';

function serializePartition(state: PersistedState, name: string): string[] {
  const value = getPartitionValue(state, name);
  return value === undefined ? [] : splitIntoChunks(JSON.stringify(encodePartition(name, value)));
}

/** Returns the entry to overwrite when the commit replaces exactly one key, which is atomic. */
function findInPlaceEntry(
  manifest: Manifest,
  state: PersistedState,
  partitionNames: readonly string[]
): [key: string, value: string] | null {
  const [name] = partitionNames;
  if (name === undefined || partitionNames.length > 1) return null;
  const [key, ...otherKeys] = listChunkKeys(name, manifest.partitions[name]);
  if (key === undefined || otherKeys.length > 0) return null;
  const [chunk, ...otherChunks] = serializePartition(state, name);
  return chunk === undefined || otherChunks.length > 0 ? null : [key, chunk];
}

/**
 * Stores the changed partitions of a state. A kill or rejection at any point leaves the whole old
 * state or the whole new one. Calls must not overlap.
 */
export function createStateWriter(storage: KeyValueStorage, snapshot: StorageSnapshot) {
  const { getManifest, writeGeneration, clearStorage } = createGenerationWriter(storage, snapshot);
  let committedState = snapshot.state;
  // A rejected write may still be durable, so its partitions are rewritten under a new manifest.
  const stalePartitions = new Set(snapshot.stalePartitions);

  function markStale(partitionNames: readonly string[]): void {
    for (const name of partitionNames) stalePartitions.add(name);
  }

  async function writeState(state: PersistedState): Promise<void> {
    const names = [
      ...new Set([...stalePartitions, ...listChangedPartitions(committedState, state)]),
    ];
    const inPlaceEntry =
      stalePartitions.size > 0 ? null : findInPlaceEntry(getManifest(), state, names);
    if (inPlaceEntry) {
      markStale(names);
      await storage.multiSet([inPlaceEntry]);
    } else if (names.length > 0) {
      await writeGeneration(
        names,
        name => serializePartition(state, name),
        () => markStale(names)
      );
    }
    committedState = state;
    stalePartitions.clear();
  }

  /** Removes everything, unlisted iOS files included. The next `writeState` stores its state whole. */
  async function eraseStorage(): Promise<void> {
    const names = Object.keys(getManifest().partitions);
    await writeGeneration(
      names,
      () => [],
      () => markStale(names)
    );
    await clearStorage();
  }

  return { writeState, eraseStorage };
}
