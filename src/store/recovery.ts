import type { RestoreMode, RestorePlan } from '@/domain/backup/restorePlan';
import type { Services } from '@/services/Services';
import type { ProgressListener } from '@/utils/slicedTask';

import { buildBackupFile } from './backupFiles';
import type { PersistedState } from './persistedState';
import { salvageState } from './persistence/salvageState';
import { getInitialState } from './rootReducer';
import { createMissedDoseCutoff } from './slices/deviceSlice';
import { getRestoredSlices } from './thunks/restoreThunks';

/**
 * Resolves to the readable part of the stored state, or to null when the user fails the device
 * lock. The lock applies unless the stored app-lock setting is readable and off.
 */
export async function unlockReadableState({
  clock,
  security,
  storage,
}: Services): Promise<PersistedState | null> {
  const { state, isAppLockKnownOff } = await salvageState(
    storage,
    getInitialState(),
    clock.getNow()
  );
  const isLocked = !isAppLockKnownOff && (await security.hasDeviceLock());
  return isLocked && !(await security.authenticateOwner()) ? null : state;
}

/** The file has its own name, so that it cannot overwrite a complete backup of the same day. */
export async function shareReadableState(
  { clock, files }: Services,
  state: PersistedState,
  onProgress: ProgressListener
): Promise<void> {
  const file = await buildBackupFile(state, clock.getNow(), onProgress);
  await files.shareFile({ ...file, name: file.name.replace('.json', '-recovered.json') });
}

export function buildRecoveredState(
  readableState: PersistedState,
  plan: RestorePlan,
  mode: RestoreMode,
  now: Date
): PersistedState {
  return {
    ...readableState,
    ...getRestoredSlices(readableState, plan, mode, now),
    // The logs of recent doses may be among the unreadable data, so none of them is marked missed.
    device: { ...readableState.device, ...createMissedDoseCutoff(now.toISOString()) },
  };
}
