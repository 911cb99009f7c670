import type { RecordCollections } from '@/domain/records/records';
import type { Settings } from '@/domain/settings/settings';

import type { BackupStatusState } from './slices/backupStatusSlice';
import type { DeviceState } from './slices/deviceSlice';
import type { EntitlementState } from './slices/entitlementSlice';
import type { RemindersState } from './slices/remindersSlice';

/** The slices that are written to storage. Only the records and `settings` enter a backup. */
export interface PersistedState extends RecordCollections {
  settings: Settings;
  device: DeviceState;
  reminders: RemindersState;
  entitlement: EntitlementState;
  backupStatus: BackupStatusState;
}

export const MONTHLY_SLICE_NAMES = ['checkIns', 'doseLogs', 'events', 'samples'] as const;
export const LIST_SLICE_NAMES = ['medications', 'appointments', 'experiments'] as const;
/** These describe this device and stay out of backups. */
export const DEVICE_SLICE_NAMES = ['device', 'reminders', 'entitlement', 'backupStatus'] as const;
export const OBJECT_SLICE_NAMES = ['settings', ...DEVICE_SLICE_NAMES] as const;

export const SINGLE_PARTITION_SLICE_NAMES = [...LIST_SLICE_NAMES, ...OBJECT_SLICE_NAMES];
export const PERSISTED_SLICE_NAMES = [...MONTHLY_SLICE_NAMES, ...SINGLE_PARTITION_SLICE_NAMES];

export function pickSlices(
  state: PersistedState,
  sliceNames: readonly (keyof PersistedState)[]
): Partial<PersistedState> {
  return Object.fromEntries(sliceNames.map(name => [name, state[name]]));
}
