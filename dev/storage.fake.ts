import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** Android's cursor window cannot hold a larger row. */
const MAX_READ_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
}

export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  async function runOperation<Result>(
    isFailing: boolean,
    operation: () => Result
  ): Promise<Result> {
    await Promise.resolve();
    if (isFailing) throw new Error('storage operation failed');
    return operation();
  }

  function readEntry(key: string): [string, string | null] {
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READ_BYTES) {
      throw new Error(`row for key ${key} exceeds ${MAX_READ_BYTES} bytes`);
    }
    return [key, value];
  }

  const storage: FakeStorage = {
    values,
    isReadFailing: false,
    isWriteFailing: false,
    getAllKeys: () => runOperation(storage.isReadFailing, () => [...values.keys()]),
    multiGet: keys => runOperation(storage.isReadFailing, () => keys.map(readEntry)),
    multiSet: entries =>
      runOperation(storage.isWriteFailing, () => {
        if (entries.length === 0) throw new Error('multiSet requires a non-empty entries array');
        for (const [key, value] of entries) values.set(key, value);
      }),
    multiRemove: keys =>
      runOperation(storage.isWriteFailing, () => keys.forEach(key => values.delete(key))),
    clear: () => runOperation(storage.isWriteFailing, () => values.clear()),
  };
  return storage;
}
