import {
  getLatestVersion,
  migrateData,
  MIGRATIONS,
  type Migration,
} from '@/domain/migrations/migrations';
import { toRecordArrays, toRecordCollections, type RecordArrays } from '@/domain/records/records';
import type { Settings } from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { PersistedState } from '../persistedState';

import {
  isChunkKey,
  listChunkKeys,
  MANIFEST_KEY,
  readManifest,
  writeManifest,
  type Manifest,
} from './manifest';
import { decodePartition } from './partitionCodec';
import { assembleState, listPartitions } from './partitions';
import { StorageError } from './StorageError';
import { parseChunks } from './storedJson';

/** The cost of `multiGet` is quadratic in the number of keys. */
const READ_BATCH_SIZE = 100;

export interface StorageSnapshot {
  state: PersistedState;
  manifest: Manifest;
  /** Chunk keys that `manifest` does not list, left by an interrupted commit. */
  obsoleteKeys: string[];
  /** Partitions whose stored value differs from `state`. The first commit rewrites them. */
  stalePartitions: string[];
}

/** Migrates in memory. The stored data keeps its version until the first commit replaces it whole. */
function migrateSnapshot(
  snapshot: StorageSnapshot,
  migrations: readonly Migration[]
): StorageSnapshot {
  const { manifest } = snapshot;
  const data = { ...toRecordArrays(snapshot.state), settings: snapshot.state.settings };
  const { settings, ...records } = migrateData(data, manifest.schemaVersion, migrations);
  const state = {
    ...snapshot.state,
    ...toRecordCollections(records as RecordArrays),
    settings: settings as Settings,
  };
  return {
    ...snapshot,
    state,
    manifest: { ...manifest, schemaVersion: getLatestVersion(migrations) },
    stalePartitions: [...Object.keys(manifest.partitions), ...listPartitions(state)],
  };
}

async function loadManifest(
  storage: KeyValueStorage,
  storedKeys: readonly string[],
  schemaVersion: number
): Promise<Manifest> {
  if (storedKeys.includes(MANIFEST_KEY)) return readManifest(storage, schemaVersion);
  if (storedKeys.some(isChunkKey)) {
    throw new StorageError('damaged', `chunk keys exist without ${MANIFEST_KEY}`);
  }
  // Written at first launch, so that chunk keys without a manifest always mean damage.
  const manifest = { schemaVersion, generation: 0, partitions: {} };
  await writeManifest(storage, manifest);
  return manifest;
}

/** Parses each batch as it arrives, so the stored text is never in memory all at once. */
async function readPartitions(storage: KeyValueStorage, manifest: Manifest) {
  const partitions = Object.entries(manifest.partitions).map(([name, location]) => ({
    name,
    keys: listChunkKeys(name, location),
  }));
  const valuesByPartition = new Map<string, unknown>();
  for (let index = 0; index < partitions.length; index += READ_BATCH_SIZE) {
    const batch = partitions.slice(index, index + READ_BATCH_SIZE);
    const chunksByKey = new Map(await storage.multiGet(batch.flatMap(({ keys }) => keys)));
    for (const { name, keys } of batch) {
      valuesByPartition.set(name, decodePartition(name, parseChunks(keys, chunksByKey)));
    }
  }
  return { valuesByPartition, listedKeys: new Set(partitions.flatMap(({ keys }) => keys)) };
}

/** Reads and migrates the whole stored state. Rejects, without writing, when any part is unreadable. */
export async function loadSnapshot(
  storage: KeyValueStorage,
  initialState: PersistedState,
  migrations = MIGRATIONS
): Promise<StorageSnapshot> {
  const schemaVersion = getLatestVersion(migrations);
  const storedKeys = await storage.getAllKeys();
  const manifest = await loadManifest(storage, storedKeys, schemaVersion);
  const { valuesByPartition, listedKeys } = await readPartitions(storage, manifest);
  const snapshot = {
    state: assembleState(initialState, valuesByPartition),
    manifest,
    obsoleteKeys: storedKeys.filter(key => isChunkKey(key) && !listedKeys.has(key)),
    stalePartitions: [],
  };
  return manifest.schemaVersion < schemaVersion ? migrateSnapshot(snapshot, migrations) : snapshot;
}
