import { SCHEMA_VERSION } from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { PersistedState } from '../persistedState';

import { inspectStorage } from './inspectStorage';
import { parseChunkKey } from './manifest';
import { listPartitions } from './partitions';
import { createStateWriter } from './stateWriter';

/**
 * Replaces unreadable stored data with `state`. The new keys take an unused generation, so the old
 * data stays as it was until the new manifest is durable.
 */
export async function overwriteStorage(
  storage: KeyValueStorage,
  state: PersistedState
): Promise<void> {
  const { manifest, chunkKeys } = await inspectStorage(storage);
  const generation = chunkKeys.reduce(
    (maximum, key) => Math.max(maximum, parseChunkKey(key).generation),
    manifest?.generation ?? 0
  );
  await createStateWriter(storage, {
    state,
    manifest: { schemaVersion: SCHEMA_VERSION, generation, partitions: {} },
    obsoleteKeys: [],
    stalePartitions: listPartitions(state),
  }).writeState(state);
  // After a failure the next load finds these keys unlisted, and its first commit removes them.
  if (chunkKeys.length > 0) await storage.multiRemove(chunkKeys).catch(() => undefined);
}
