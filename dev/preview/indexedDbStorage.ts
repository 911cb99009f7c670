import { clear, createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** AsyncStorage uses localStorage in a browser, which holds only about 5 MB. */
export function createIndexedDbStorage(): KeyValueStorage {
  const objectStore = createStore('perennial', 'values');
  return {
    getAllKeys: () => keys<string>(objectStore),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], objectStore);
      return requestedKeys.map((key, index): [string, string | null] => [
        key,
        values[index] ?? null,
      ]);
    },
    multiSet: entries => setMany(entries, objectStore),
    multiRemove: removedKeys => delMany([...removedKeys], objectStore),
    clear: () => clear(objectStore),
  };
}
