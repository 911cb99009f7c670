import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { isJsonObject } from '@/utils/json';

import { padValue } from './chunks';
import { assertSupportedVersion, StorageError } from './StorageError';
import { readJson } from './storedJson';

export const MANIFEST_KEY = 'perennial:manifest';
const PARTITION_KEY_PREFIX = 'perennial:partition:';

export type PartitionLocation = readonly [generation: number, chunkCount: number];

/** Names the keys that make up the stored state. Writing it is the commit point. */
export interface Manifest {
  schemaVersion: number;
  generation: number;
  partitions: Readonly<Record<string, PartitionLocation>>;
}

export function getChunkKey(partitionName: string, generation: number, chunkIndex: number): string {
  return `${PARTITION_KEY_PREFIX}${partitionName}:${generation}:${chunkIndex}`;
}

export function isChunkKey(key: string): boolean {
  return key.startsWith(PARTITION_KEY_PREFIX);
}

export function parseChunkKey(key: string): { partitionName: string; generation: number } {
  const [partitionName = '', generation] = key.slice(PARTITION_KEY_PREFIX.length).split(':');
  return { partitionName, generation: Number(generation) || 0 };
}

/** Lists the keys of one partition in order; empty without a `location`. */
export function listChunkKeys(
  partitionName: string,
  location: PartitionLocation | undefined
): string[] {
  const [generation, chunkCount] = location ?? [0, 0];
  return Array.from({ length: chunkCount }, (_, chunkIndex) =>
    getChunkKey(partitionName, generation, chunkIndex)
  );
}

function isPositiveInteger(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value > 0;
}

/** Checked by hand because it runs at every launch, on about 2,000 entries after 40 years. */
function isManifest(value: unknown): value is Manifest {
  if (!isJsonObject(value)) return false;
  const { schemaVersion, generation, partitions } = value;
  return (
    isPositiveInteger(schemaVersion) &&
    (generation === 0 || isPositiveInteger(generation)) &&
    isJsonObject(partitions) &&
    Object.values(partitions).every(
      location =>
        Array.isArray(location) &&
        isPositiveInteger(location[0]) &&
        location[0] <= generation &&
        isPositiveInteger(location[1])
    )
  );
}

export async function readManifest(
  storage: KeyValueStorage,
  supportedVersion: number
): Promise<Manifest> {
  const value = await readJson(storage, [MANIFEST_KEY]);
  // A newer manifest may have another shape, so its version is checked first.
  const version = isJsonObject(value) ? value.schemaVersion : undefined;
  if (isPositiveInteger(version)) assertSupportedVersion(version, supportedVersion);
  if (!isManifest(value)) throw new StorageError('damaged', `${MANIFEST_KEY} has an invalid shape`);
  return value;
}

export function writeManifest(storage: KeyValueStorage, manifest: Manifest): Promise<void> {
  return storage.multiSet([[MANIFEST_KEY, padValue(JSON.stringify(manifest))]]);
}
