import { createSlice } from '@reduxjs/toolkit';

export interface AppLockState {
  isLocked: boolean;
}

const initialState: AppLockState = { isLocked: false };

const appLockSlice = createSlice({ name: 'appLock', initialState, reducers: {} });

export default appLockSlice.reducer;
