import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { StorageError } from './StorageError';

/** The cost of `multiGet` is quadratic in the number of keys. */
const READ_BATCH_SIZE = 100;

type ValuesByKey = ReadonlyMap<string, string | null>;

export async function readValues(
  storage: KeyValueStorage,
  keys: readonly string[]
): Promise<ValuesByKey> {
  const valuesByKey = new Map<string, string | null>();
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    for (const [key, value] of await storage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))) {
      valuesByKey.set(key, value);
    }
  }
  return valuesByKey;
}

/** Parses the JSON document whose chunks are stored under `keys`. */
export function parseChunks(keys: readonly string[], valuesByKey: ValuesByKey): unknown {
  const chunks = keys.map(key => {
    const chunk = valuesByKey.get(key);
    if (!chunk) throw new StorageError('damaged', `key ${key} has no value`);
    return chunk;
  });
  try {
    return JSON.parse(chunks.join(''));
  } catch {
    // The parser's own message quotes the stored text.
    throw new StorageError('damaged', `value of ${keys.join(', ')} is not valid JSON`);
  }
}

export async function readJson(
  storage: KeyValueStorage,
  keys: readonly string[]
): Promise<unknown> {
  return parseChunks(keys, await readValues(storage, keys));
}
