import type { Storage } from 'redux-persist';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createSerialRunner } from '@/utils/createSerialRunner';

import type { PersistedState } from '../persistedState';

import type { StorageSnapshot } from './loadSnapshot';
import { createStateWriter } from './stateWriter';

interface StorageEngine extends Storage {
  /** Writes the state last passed to `setItem`, and rejects when that fails. */
  commitStagedState: () => Promise<void>;
  /** Erases the storage, then writes the state last passed to `setItem`. */
  rewriteStorage: () => Promise<void>;
}

/** Creates the redux-persist engine. It takes and returns unserialised state. */
export function createStorageEngine(
  storage: KeyValueStorage,
  snapshot: StorageSnapshot,
  onFailureChange: (hasFailed: boolean) => void
): StorageEngine {
  const { writeState, eraseStorage } = createStateWriter(storage, snapshot);
  let stagedState = snapshot.state;
  let isEraseRequested = false;
  let hasLastWriteFailed = false;

  async function writeStagedState(): Promise<void> {
    // A failed erase is not retried: by then the storage could hold new records.
    const isErasing = isEraseRequested;
    isEraseRequested = false;
    try {
      if (isErasing) await eraseStorage();
    } finally {
      await writeState(stagedState);
    }
  }

  const commitStagedState = createSerialRunner(async () => {
    try {
      await writeStagedState();
    } catch (error) {
      hasLastWriteFailed = true;
      onFailureChange(true);
      throw error;
    }
    if (hasLastWriteFailed) onFailureChange(false);
    hasLastWriteFailed = false;
  });

  return {
    commitStagedState,
    rewriteStorage() {
      isEraseRequested = true;
      return commitStagedState();
    },
    getItem: () => Promise.resolve(stagedState),
    setItem(_key, state: PersistedState) {
      // redux-persist mutates `state` after this call. Failures are reported to `onFailureChange`.
      stagedState = { ...state };
      return commitStagedState().catch(() => undefined);
    },
    removeItem: key => Promise.reject(new Error(`purging key ${key} is not supported`)),
  };
}
