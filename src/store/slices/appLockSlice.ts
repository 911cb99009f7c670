import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AppLockState {
  /** Has an effect only while `device.isAppLockEnabled` is true. */
  isLocked: boolean;
  /** True while the app is not in the foreground, as in the app switcher. */
  isObscured: boolean;
}

const initialState: AppLockState = { isLocked: true, isObscured: false };

const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    appLocked(state) {
      state.isLocked = true;
    },
    appUnlocked(state) {
      state.isLocked = false;
    },
    obscuringToggled(state, action: PayloadAction<boolean>) {
      state.isObscured = action.payload;
    },
  },
});

export const { appLocked, appUnlocked, obscuringToggled } = appLockSlice.actions;
export default appLockSlice.reducer;
