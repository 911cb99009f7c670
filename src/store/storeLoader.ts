import type { Services } from '@/services/Services';

import { createStore } from './createStore';
import type { AppStore } from './types';

export type StoreLoader = () => Promise<AppStore>;

/**
 * Returns a function that resolves to the process's one store; two stores on one storage would
 * corrupt it. After a rejection, the next call reads the storage again.
 */
export function createStoreLoader(services: Services): StoreLoader {
  let storePromise: Promise<AppStore> | null = null;
  return () => {
    storePromise ??= createStore(services).catch((error: unknown) => {
      storePromise = null;
      throw error;
    });
    return storePromise;
  };
}
