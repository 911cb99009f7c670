import type { RootState } from '../rootReducer';

export const selectIsAppLockEnabled = (state: RootState) => state.device.isAppLockEnabled;

export const selectIsAppLocked = (state: RootState) =>
  selectIsAppLockEnabled(state) && state.appLock.isLocked;

export const selectIsAppCovered = (state: RootState) =>
  selectIsAppLockEnabled(state) && (state.appLock.isLocked || state.appLock.isObscured);
