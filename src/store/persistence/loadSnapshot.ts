import { SCHEMA_VERSION } from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { PersistedState } from '../persistedState';

import { padValue } from './chunks';
import { listChunkKeys, MANIFEST_KEY, PARTITION_KEY_PREFIX, type Manifest } from './manifest';
import { assembleState } from './partitions';
import { StorageError } from './StorageError';

/** The cost of `multiGet` is quadratic in the number of keys. */
const READ_BATCH_SIZE = 100;

export interface StorageSnapshot {
  state: PersistedState;
  manifest: Manifest;
  /** Partition keys that `manifest` does not list, left by an interrupted commit. */
  obsoleteKeys: string[];
}

/** Replaces the parser's error, whose message quotes the stored text. */
function parseStoredJson(name: string, json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new StorageError('damaged', `${name} is not valid JSON`);
  }
}

async function readValues(
  storage: KeyValueStorage,
  keys: readonly string[]
): Promise<Map<string, string>> {
  const valuesByKey = new Map<string, string>();
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    for (const [key, value] of await storage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))) {
      if (value === null) throw new StorageError('damaged', `key ${key} has no value`);
      valuesByKey.set(key, value);
    }
  }
  return valuesByKey;
}

async function readManifest(storage: KeyValueStorage): Promise<Manifest> {
  const valuesByKey = await readValues(storage, [MANIFEST_KEY]);
  const manifest = parseStoredJson(MANIFEST_KEY, valuesByKey.get(MANIFEST_KEY) ?? '') as Manifest;
  if (manifest.schemaVersion > SCHEMA_VERSION) {
    throw new StorageError(
      'newer_version',
      `schemaVersion ${manifest.schemaVersion} exceeds supported version ${SCHEMA_VERSION}`
    );
  }
  return manifest;
}

/** Written at first launch, so that partition keys without a manifest always mean damage. */
async function writeEmptyManifest(storage: KeyValueStorage): Promise<Manifest> {
  const manifest: Manifest = { schemaVersion: SCHEMA_VERSION, generation: 0, partitions: {} };
  await storage.multiSet([[MANIFEST_KEY, padValue(JSON.stringify(manifest))]]);
  return manifest;
}

/** Reads and parses the whole stored state. Rejects, without writing, when any part is unreadable. */
export async function loadSnapshot(
  storage: KeyValueStorage,
  initialState: PersistedState
): Promise<StorageSnapshot> {
  const storedKeys = await storage.getAllKeys();
  const partitionKeys = storedKeys.filter(key => key.startsWith(PARTITION_KEY_PREFIX));
  const hasManifest = storedKeys.includes(MANIFEST_KEY);
  if (!hasManifest && partitionKeys.length > 0) {
    throw new StorageError(
      'damaged',
      `${partitionKeys.length} partition keys exist without ${MANIFEST_KEY}`
    );
  }

  const manifest = await (hasManifest ? readManifest(storage) : writeEmptyManifest(storage));
  const partitions = Object.keys(manifest.partitions).map(name => ({
    name,
    keys: listChunkKeys(manifest, name),
  }));
  const chunksByKey = await readValues(
    storage,
    partitions.flatMap(({ keys }) => keys)
  );
  const valuesByPartition = new Map(
    partitions.map(({ name, keys }) => [
      name,
      parseStoredJson(name, keys.map(key => chunksByKey.get(key)).join('')),
    ])
  );
  return {
    state: assembleState(initialState, valuesByPartition),
    manifest,
    obsoleteKeys: partitionKeys.filter(key => !chunksByKey.has(key)),
  };
}
