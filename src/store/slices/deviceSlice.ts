import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Instant, LocalDate } from '@/domain/time/localDate';

interface MissedDoseCutoff {
  /** Doses scheduled at or before this instant have been scanned for missed doses. */
  missedDoseCutoffAt: Instant | null;
  /** `getTimezoneOffset` of `missedDoseCutoffAt`, in the time zone in which it was set. */
  missedDoseCutoffOffset: number;
}

export interface DeviceState extends MissedDoseCutoff {
  isAppLockEnabled: boolean;
  /** The days whose imported signals the user has deleted. */
  deletedImportDates: LocalDate[];
  hasAutomaticImportFailed: boolean;
}

const initialState: DeviceState = {
  missedDoseCutoffAt: null,
  missedDoseCutoffOffset: 0,
  isAppLockEnabled: false,
  deletedImportDates: [],
  hasAutomaticImportFailed: false,
};

export function createMissedDoseCutoff(cutoffAt: Instant): MissedDoseCutoff {
  return {
    missedDoseCutoffAt: cutoffAt,
    missedDoseCutoffOffset: new Date(cutoffAt).getTimezoneOffset(),
  };
}

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    missedDoseCutoffMoved: {
      prepare: (cutoffAt: Instant) => ({ payload: createMissedDoseCutoff(cutoffAt) }),
      reducer(state, action: PayloadAction<MissedDoseCutoff>) {
        Object.assign(state, action.payload);
      },
    },
    appLockToggled(state, action: PayloadAction<boolean>) {
      state.isAppLockEnabled = action.payload;
    },
    importedDayDeleted(state, action: PayloadAction<LocalDate>) {
      state.deletedImportDates.push(action.payload);
    },
    automaticImportSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasAutomaticImportFailed = action.payload.hasFailed;
    },
  },
});

export const { missedDoseCutoffMoved, appLockToggled, importedDayDeleted, automaticImportSettled } =
  deviceSlice.actions;
export default deviceSlice.reducer;
