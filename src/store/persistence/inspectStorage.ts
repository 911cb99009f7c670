import { SCHEMA_VERSION } from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { isChunkKey, readManifest, type Manifest } from './manifest';
import { isNewerVersionError } from './StorageError';

interface StorageInventory {
  /** Null when it is missing or unreadable. */
  manifest: Manifest | null;
  chunkKeys: string[];
}

/** Lists the contents of damaged storage. Rejects when they belong to a newer version. */
export async function inspectStorage(storage: KeyValueStorage): Promise<StorageInventory> {
  const chunkKeys = (await storage.getAllKeys()).filter(isChunkKey);
  const manifest = await readManifest(storage, SCHEMA_VERSION).catch((error: unknown) => {
    if (isNewerVersionError(error)) throw error;
    return null;
  });
  return { manifest, chunkKeys };
}
