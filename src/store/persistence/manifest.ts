export const MANIFEST_KEY = 'perennial:manifest';
export const PARTITION_KEY_PREFIX = 'perennial:partition:';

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

/** Lists the keys of one partition in order; empty when `manifest` does not list it. */
export function listChunkKeys(manifest: Manifest, partitionName: string): string[] {
  const [generation, chunkCount] = manifest.partitions[partitionName] ?? [0, 0];
  return Array.from({ length: chunkCount }, (_, chunkIndex) =>
    getChunkKey(partitionName, generation, chunkIndex)
  );
}
