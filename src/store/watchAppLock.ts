import type { TrackedServices } from '@/services/systemFlows';

import { appLocked, obscuringToggled } from './slices/appLockSlice';
import { unlockApp } from './thunks/appLockThunks';
import type { AppDispatch } from './types';

/** The user can leave the app from a picker, so a system flow defers the lock only this long. */
const SYSTEM_FLOW_TIMEOUT_MS = 5 * 60_000;

/** Locks and covers the app as its status changes. Returns a function that stops watching. */
export function watchAppLock(
  { appLifecycle, clock, isSystemFlowOpen }: TrackedServices,
  dispatch: AppDispatch
): () => void {
  let lockDeadlineMs = Infinity;

  const unsubscribe = appLifecycle.subscribeToStatus(status => {
    const nowMs = clock.getNow().getTime();
    dispatch(obscuringToggled(status !== 'active' && !isSystemFlowOpen()));

    // The unlock prompt itself makes iOS `inactive`, so only `background` locks.
    if (status === 'background')
      lockDeadlineMs = isSystemFlowOpen() ? nowMs + SYSTEM_FLOW_TIMEOUT_MS : -Infinity;
    const isLockDue = nowMs >= lockDeadlineMs;
    if (isLockDue) dispatch(appLocked());

    if (status === 'active') {
      lockDeadlineMs = Infinity;
      if (isLockDue) void dispatch(unlockApp());
    }
  });

  void dispatch(unlockApp());
  return () => {
    unsubscribe();
    // Android can destroy the UI and keep the process, with its store.
    dispatch(obscuringToggled(false));
    dispatch(appLocked());
  };
}
