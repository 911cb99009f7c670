import { createFakeStorage, type FakeStorage } from '@dev/storage.fake';

/** Selects the entries of a failing call that still take effect. */
const ENTRY_FILTERS = {
  none: () => false,
  all: () => true,
  first: (index: number) => index === 0,
  allButFirst: (index: number) => index > 0,
  alternate: (index: number) => index % 2 === 1,
};

type AppliedEntries = keyof typeof ENTRY_FILTERS;

/** `none` and `all` are the outcomes of an atomic call; the others need a non-atomic one. */
export const APPLIED_ENTRIES = Object.keys(ENTRY_FILTERS) as AppliedEntries[];

export interface StorageFault {
  /** The number of calls that succeed before the fault. */
  callIndex: number;
  /** After a `kill`, no later call has any effect. A `reject` affects one call. */
  type: 'kill' | 'reject';
  appliedEntries: AppliedEntries;
}

interface FaultyStorage extends FakeStorage {
  /** Counts the calls since the last `injectFaults`. */
  getCallCount: () => number;
  injectFaults: (...faults: StorageFault[]) => void;
}

export function createFaultyStorage(values = new Map<string, string>()): FaultyStorage {
  const storage = createFakeStorage(values);
  let faults: StorageFault[] = [];
  let callCount = 0;

  async function runCall<Entry, Result>(
    entries: readonly Entry[],
    applyEntries: (entries: Entry[]) => Promise<Result>
  ): Promise<Result> {
    const callIndex = callCount;
    callCount += 1;
    if (faults.some(fault => fault.type === 'kill' && fault.callIndex < callIndex)) {
      throw new Error(`call ${callIndex} follows a kill`);
    }
    const fault = faults.find(other => other.callIndex === callIndex);
    if (!fault) return applyEntries([...entries]);

    const appliedEntries = entries.filter((_, index) => ENTRY_FILTERS[fault.appliedEntries](index));
    if (appliedEntries.length > 0) await applyEntries(appliedEntries);
    throw new Error(`injected ${fault.type} at call ${callIndex}`);
  }

  return {
    ...storage,
    getAllKeys: () => runCall([], storage.getAllKeys),
    multiGet: keys => runCall(keys, storage.multiGet),
    multiSet: entries => runCall(entries, storage.multiSet),
    multiRemove: keys => runCall(keys, storage.multiRemove),
    clear: () => runCall([...values.keys()], storage.multiRemove),
    getCallCount: () => callCount,
    injectFaults(...newFaults) {
      faults = newFaults;
      callCount = 0;
    },
  };
}

/** Lists every fault of `type` that an operation of `callCount` storage calls can meet. */
export function listFaults(type: StorageFault['type'], callCount: number): StorageFault[] {
  return APPLIED_ENTRIES.flatMap(appliedEntries =>
    Array.from({ length: callCount }, (_, callIndex) => ({ type, callIndex, appliedEntries }))
  );
}
