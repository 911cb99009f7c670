import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { StorageError } from './StorageError';

/** Parses the JSON document whose chunks are stored under `keys`. */
export function parseChunks(
  keys: readonly string[],
  valuesByKey: ReadonlyMap<string, string | null>
): unknown {
  const chunks = keys.map(key => {
    const chunk = valuesByKey.get(key);
    if (!chunk) throw new StorageError('damaged', `key ${key} has no value`);
    return chunk;
  });
  try {
    // Unlike `join`, this does not copy a single chunk.
    return JSON.parse(chunks.reduce((json, chunk) => json + chunk));
  } catch {
    // The parser's own message quotes the stored text.
    throw new StorageError('damaged', `value of ${keys.join(', ')} is not valid JSON`);
  }
}

export async function readJson(
  storage: KeyValueStorage,
  keys: readonly string[]
): Promise<unknown> {
  return parseChunks(keys, new Map(await storage.multiGet(keys)));
}
