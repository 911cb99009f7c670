import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { StorageSnapshot } from './loadSnapshot';
import { getChunkKey, isChunkKey, listChunkKeys, writeManifest, type Manifest } from './manifest';

/** Bounds the memory of a large commit, and the time for which it blocks the event loop. */
const WRITE_BATCH_LENGTH = 1_000_000;

/** Returns no chunks for a partition that is removed. */
type PartitionSerializer = (partitionName: string) => string[];

/**
 * Commits several partitions at once: new keys first, then the manifest, then the removal of the
 * superseded keys. Calls must not overlap.
 */
export function createGenerationWriter(storage: KeyValueStorage, snapshot: StorageSnapshot) {
  let { manifest } = snapshot;
  let { generation } = manifest;
  let isManifestStored = true;
  /** No manifest that could be in storage lists these keys. */
  const obsoleteKeys = new Set(snapshot.obsoleteKeys);
  /** A rejected manifest lists these keys, and it may be durable. */
  let unconfirmedKeys: string[] = [];

  function listKeys({ partitions }: Manifest, partitionNames: readonly string[]): string[] {
    return partitionNames.flatMap(name => listChunkKeys(name, partitions[name]));
  }

  async function removeObsoleteKeys(): Promise<void> {
    if (obsoleteKeys.size === 0) return;
    try {
      await storage.multiRemove([...obsoleteKeys]);
      obsoleteKeys.clear();
    } catch {
      // No reader uses these keys, and the next generation retries the removal.
    }
  }

  /** Resolves to the manifest that would list the new keys. They are obsolete until it is written. */
  async function writeChunks(
    partitionNames: readonly string[],
    serializePartition: PartitionSerializer
  ): Promise<Manifest> {
    generation += 1;
    const partitions = { ...manifest.partitions };
    const batch: [key: string, value: string][] = [];
    let batchLength = 0;
    for (const name of partitionNames) {
      const chunks = serializePartition(name);
      partitions[name] = [generation, chunks.length];
      if (chunks.length === 0) Reflect.deleteProperty(partitions, name);
      chunks.forEach((chunk, chunkIndex) => {
        const key = getChunkKey(name, generation, chunkIndex);
        obsoleteKeys.add(key);
        batch.push([key, chunk]);
        batchLength += chunk.length;
      });
      if (batchLength >= WRITE_BATCH_LENGTH) {
        await storage.multiSet(batch.splice(0));
        batchLength = 0;
      }
    }
    if (batch.length > 0) await storage.multiSet(batch);
    return { ...manifest, generation, partitions };
  }

  async function commitManifest(
    nextManifest: Manifest,
    partitionNames: readonly string[]
  ): Promise<void> {
    const supersededKeys = [...listKeys(manifest, partitionNames), ...unconfirmedKeys];
    for (const key of listKeys(nextManifest, partitionNames)) {
      obsoleteKeys.delete(key);
      unconfirmedKeys.push(key);
    }
    await writeManifest(storage, nextManifest);
    manifest = nextManifest;
    unconfirmedKeys = [];
    for (const key of supersededKeys) obsoleteKeys.add(key);
  }

  /** After `onCommitPoint` is called, a rejection no longer implies that storage is unchanged. */
  async function writeGeneration(
    partitionNames: readonly string[],
    serializePartition: PartitionSerializer,
    onCommitPoint: () => void
  ): Promise<void> {
    if (!isManifestStored) await writeManifest(storage, manifest);
    isManifestStored = true;
    try {
      const nextManifest = await writeChunks(partitionNames, serializePartition);
      onCommitPoint();
      await commitManifest(nextManifest, partitionNames);
    } finally {
      // After a failure this frees the space that the partial write took on a full disk.
      await removeObsoleteKeys();
    }
  }

  /**
   * Requires a manifest without partitions. `clear` is not atomic, so the chunk keys go first: any
   * that outlived the manifest would read as damage.
   */
  async function clearStorage(): Promise<void> {
    const chunkKeys = (await storage.getAllKeys()).filter(isChunkKey);
    if (chunkKeys.length > 0) await storage.multiRemove(chunkKeys);
    isManifestStored = false;
    await storage.clear();
  }

  return { getManifest: () => manifest, writeGeneration, clearStorage };
}
