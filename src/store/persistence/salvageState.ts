import { COLLECTION_NAMES } from '@/domain/backup/backup';
import { createRecordFileSchemas, settingsFileSchema } from '@/domain/backup/fileSchemas';
import { getMergedRecords, mergeAllCollections } from '@/domain/backup/mergeRecords';
import { rebuildCollections } from '@/domain/backup/rebuildCollections';
import { migrateData } from '@/domain/migrations/migrations';
import { createEmptyRecords, type RecordCollections } from '@/domain/records/records';
import { SCHEMA_VERSION } from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { groupBy } from '@/utils/collections';
import { isJsonObject, type JsonObject } from '@/utils/json';
import { forEachItem, runTask, type SlicedTask } from '@/utils/slicedTask';

import { DEVICE_SLICE_NAMES, type PersistedState } from '../persistedState';

import { inspectStorage } from './inspectStorage';
import { listChunkKeys, parseChunkKey, type PartitionLocation } from './manifest';
import { decodePartition } from './partitionCodec';
import { assembleState, parsePartitionName } from './partitions';
import { assertSupportedVersion } from './StorageError';
import { readJson } from './storedJson';

interface SalvagedState {
  /** The initial state, with every readable slice and every valid record. */
  state: PersistedState;
  /** False when the app-lock setting is on or could not be read. */
  isAppLockKnownOff: boolean;
}

/** Lists every stored generation of every partition, oldest first. */
function inferLocations(chunkKeys: readonly string[]): [string, PartitionLocation][] {
  const chunks = chunkKeys
    .map(parseChunkKey)
    .sort((left, right) => left.generation - right.generation);
  const groups = groupBy(chunks, chunk => `${chunk.partitionName}:${chunk.generation}`);
  return Array.from(groups.values(), group => [
    group[0].partitionName,
    [group[0].generation, group.length],
  ]);
}

/** Reads each partition on its own and skips those that fail. A slice's arrays are concatenated. */
async function readSlices(
  storage: KeyValueStorage,
  locations: readonly [string, PartitionLocation][]
): Promise<JsonObject> {
  const objectsBySlice = new Map<string, unknown>();
  const recordsBySlice = new Map<string, unknown[]>(COLLECTION_NAMES.map(name => [name, []]));
  for (const [partitionName, location] of locations) {
    const [sliceName] = parsePartitionName(partitionName);
    const value = await readJson(storage, listChunkKeys(partitionName, location))
      .then(storedValue => decodePartition(partitionName, storedValue))
      .catch(() => null);
    if (isJsonObject(value)) objectsBySlice.set(sliceName, value);
    if (Array.isArray(value)) value.forEach(record => recordsBySlice.get(sliceName)?.push(record));
  }
  return Object.fromEntries([...objectsBySlice, ...recordsBySlice]);
}

/** Leaves out invalid records, so that an export of the result can be restored. */
function* collectValidRecords(
  data: JsonObject,
  initialState: PersistedState,
  now: Date
): SlicedTask<RecordCollections> {
  const schemas = createRecordFileSchemas(now.toISOString());
  const records = createEmptyRecords();
  for (const name of COLLECTION_NAMES) {
    const validRecords: unknown[] = records[name];
    yield* forEachItem(data[name] as unknown[], value => {
      const result = schemas[name].safeParse(value);
      if (result.success) validRecords.push(result.data);
    });
  }
  const uniqueRecords = getMergedRecords(yield* mergeAllCollections(createEmptyRecords(), records));
  return yield* rebuildCollections(uniqueRecords, initialState);
}

/** Reads whatever is readable from storage that `loadSnapshot` rejects. Writes nothing. */
export async function salvageState(
  storage: KeyValueStorage,
  initialState: PersistedState,
  now: Date
): Promise<SalvagedState> {
  const { manifest, chunkKeys } = await inspectStorage(storage);
  const slices = await readSlices(
    storage,
    manifest ? Object.entries(manifest.partitions) : inferLocations(chunkKeys)
  );
  const settingsVersion = isJsonObject(slices.settings) && Number(slices.settings.schemaVersion);
  const version = manifest?.schemaVersion ?? (settingsVersion || SCHEMA_VERSION);
  assertSupportedVersion(version, SCHEMA_VERSION);

  const data = migrateData(slices, version);
  return {
    state: {
      ...assembleState(
        initialState,
        new Map(DEVICE_SLICE_NAMES.map(name => [name, slices[name] ?? {}]))
      ),
      ...(await runTask(collectValidRecords(data, initialState, now))),
      settings: settingsFileSchema.safeParse(data.settings).data ?? initialState.settings,
    },
    isAppLockKnownOff: isJsonObject(slices.device) && slices.device.isAppLockEnabled === false,
  };
}
