import { selectIsAppLocked } from '../selectors/appLockSelectors';
import { appUnlocked } from '../slices/appLockSlice';
import { appLockToggled } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

import { commitState, type SaveThunk } from './saveThunks';

export type AppLockFailure = 'no_device_lock' | 'not_authenticated';

/** Requires one authentication, which prevents a lockout. Resolves to the failure, or null. */
export function enableAppLock(): AppThunk<Promise<AppLockFailure | null>> {
  return async (dispatch, _getState, { security }) => {
    if (!(await security.hasDeviceLock())) return 'no_device_lock';
    if (!(await security.authenticateOwner())) return 'not_authenticated';
    dispatch(appUnlocked());
    dispatch(appLockToggled(true));
    await dispatch(commitState());
    return null;
  };
}

export function disableAppLock(): SaveThunk {
  return dispatch => {
    dispatch(appLockToggled(false));
    return dispatch(commitState());
  };
}

/** Without a device lock no prompt can succeed, so the app lock is turned off with a notice. */
export function unlockApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dialogs, security }) => {
    if (!selectIsAppLocked(getState())) return;
    if (await security.hasDeviceLock()) {
      if (await security.authenticateOwner()) dispatch(appUnlocked());
      return;
    }
    await dispatch(disableAppLock());
    await dialogs.showDialog({
      title: 'App lock is off',
      message:
        'This phone no longer has a screen lock. Set one, then turn app lock on again in More, under Privacy.',
      cancelLabel: 'OK',
      actions: [],
    });
  };
}
