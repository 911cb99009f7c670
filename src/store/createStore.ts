import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';

import type { Services } from '@/services/Services';

import { registerListeners } from './listeners/registerListeners';
import { PERSISTED_SLICE_NAMES } from './persistedState';
import { loadSnapshot } from './persistence/loadSnapshot';
import { createStorageEngine } from './persistence/storageEngine';
import rootReducer, { getInitialState, type RootState } from './rootReducer';
import { clockTicked, writeFailureChanged } from './slices/sessionSlice';
import type { AppDispatch, AppStore, ThunkExtra } from './types';

/**
 * Reads all stored data, then creates the store. When the read rejects no store exists, so
 * nothing can overwrite the stored data.
 */
export async function createStore(services: Services): Promise<AppStore> {
  const snapshot = await loadSnapshot(services.storage, getInitialState());
  const engine = createStorageEngine(services.storage, snapshot, hasFailed => {
    store.dispatch(writeFailureChanged({ hasFailed }));
  });

  const extra: ThunkExtra = {
    ...services,
    persistence: {
      commitPendingWrites() {
        // `flush` stages the state synchronously, but its promise also resolves after a failure.
        void persistor.flush();
        return engine.commitStagedState();
      },
      rewriteStorage: engine.rewriteStorage,
      openTransactions: new Set(),
    },
  };

  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    key: 'root',
    storage: engine,
    whitelist: PERSISTED_SLICE_NAMES,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    devTools: false,
    middleware: getDefaultMiddleware =>
      // Both development checks traverse every record on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware),
  });

  const persistor = await new Promise<Persistor>(resolve => {
    const rehydratingPersistor = persistStore(store, null, () => resolve(rehydratingPersistor));
  });
  await persistor.flush();
  store.dispatch(clockTicked(services.clock.getNow()));
  registerListeners(listeners.startListening);
  return store;
}
