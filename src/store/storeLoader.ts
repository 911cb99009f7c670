import type { Services } from '@/services/Services';

import { createStore } from './createStore';
import type { PersistedState } from './persistedState';
import { overwriteStorage } from './persistence/overwriteStorage';
import { toastShown } from './slices/sessionSlice';
import type { AppStore } from './types';

/** `restoredState` replaces unreadable stored data. It is ignored once a store has opened. */
export type StoreLoader = (restoredState?: PersistedState) => Promise<AppStore>;

async function restoreStore(services: Services, state: PersistedState): Promise<AppStore> {
  await overwriteStorage(services.storage, state);
  const store = await createStore(services);
  store.dispatch(toastShown({ message: 'Backup restored' }));
  return store;
}

/**
 * Returns a function that resolves to the process's one store; two stores on one storage would
 * corrupt it. After a rejection, the next call reads the storage again.
 */
export function createStoreLoader(services: Services): StoreLoader {
  let storePromise: Promise<AppStore> | null = null;
  return restoredState => {
    storePromise ??= (
      restoredState ? restoreStore(services, restoredState) : createStore(services)
    ).catch((error: unknown) => {
      storePromise = null;
      throw error;
    });
    return storePromise;
  };
}
