import { toRecordArrays, type RecordArrays } from '@/domain/records/records';
import type { Settings } from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { loadSnapshot } from '@/store/persistence/loadSnapshot';
import { getInitialState } from '@/store/rootReducer';
import { startRuntime } from '@/store/startRuntime';
import { loadRecords } from '@dev/scenarios/loadRecords';
import { createFakeServices, type FakeServices } from '@dev/services.fake';
import { createFakeStorage } from '@dev/storage.fake';

export interface StoreOptions {
  /** A local date and time such as `2027-01-08T09:00`. Ignored when `services` is given. */
  now?: string;
  services?: FakeServices;
  records?: Partial<RecordArrays>;
  settings?: Partial<Settings>;
}

/** Opens the real store on fake services, with the disclaimer accepted and `records` stored. */
export async function openStore({
  now,
  services = createFakeServices(now),
  records = {},
  settings,
}: StoreOptions = {}) {
  const runtime = startRuntime(services);
  const store = await runtime.loadStore();
  await store.dispatch(loadRecords(records, settings));
  return { runtime, services, store, getRecords: () => toRecordArrays(store.getState()) };
}

/** Reads the records that a restart would find in `storage`. */
export async function readStoredRecords(storage: KeyValueStorage): Promise<RecordArrays> {
  return toRecordArrays((await loadSnapshot(storage, getInitialState())).state);
}

/** Starts a new process on the same phone, in which no store is loaded and no UI is mounted. */
export function restartProcess(services: FakeServices) {
  // The old store keeps the original, so its late writes cannot reach the new process.
  services.storage = createFakeStorage(new Map(services.storage.values));
  return startRuntime(services);
}
