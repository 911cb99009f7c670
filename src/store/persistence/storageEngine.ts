import type { Storage } from 'redux-persist';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createSerialRunner } from '@/utils/createSerialRunner';

import type { PersistedState } from '../persistedState';

import type { StorageSnapshot } from './loadSnapshot';
import { createStateWriter } from './stateWriter';

interface StorageEngine extends Storage {
  /** Writes the state last passed to `setItem`, and rejects when that fails. */
  commitStagedState: () => Promise<void>;
}

/** Creates the redux-persist engine. It takes and returns unserialised state. */
export function createStorageEngine(
  storage: KeyValueStorage,
  snapshot: StorageSnapshot,
  onWriteSettled: (hasFailed: boolean) => void
): StorageEngine {
  const writeState = createStateWriter(storage, snapshot);
  let stagedState = snapshot.state;

  const commitStagedState = createSerialRunner(async () => {
    try {
      await writeState(stagedState);
    } catch (error) {
      onWriteSettled(true);
      throw error;
    }
    onWriteSettled(false);
  });

  return {
    commitStagedState,
    getItem: () => Promise.resolve(stagedState),
    setItem(_key, state: PersistedState) {
      // redux-persist mutates `state` after this call. Failures are reported to `onWriteSettled`.
      stagedState = { ...state };
      return commitStagedState().catch(() => undefined);
    },
    removeItem: key => Promise.reject(new Error(`purging key ${key} is not supported`)),
  };
}
