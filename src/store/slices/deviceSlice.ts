import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Instant } from '@/domain/time/localDate';

export interface DeviceState {
  /** Doses scheduled at or before this instant have been scanned for missed doses. */
  missedDoseCutoffAt: Instant | null;
  isAppLockEnabled: boolean;
}

const initialState: DeviceState = { missedDoseCutoffAt: null, isAppLockEnabled: false };

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    missedDoseCutoffMoved(state, action: PayloadAction<Instant>) {
      state.missedDoseCutoffAt = action.payload;
    },
    appLockToggled(state, action: PayloadAction<boolean>) {
      state.isAppLockEnabled = action.payload;
    },
  },
});

export const { missedDoseCutoffMoved, appLockToggled } = deviceSlice.actions;
export default deviceSlice.reducer;
