import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Instant } from '@/domain/time/localDate';

export interface BackupStatusState {
  /** When a backup last reached the share sheet, which cannot confirm that it was saved. */
  lastExportAt: Instant | null;
  promptDismissedAt: Instant | null;
}

const initialState: BackupStatusState = { lastExportAt: null, promptDismissedAt: null };

const backupStatusSlice = createSlice({
  name: 'backupStatus',
  initialState,
  reducers: {
    backupExported(state, action: PayloadAction<Instant>) {
      state.lastExportAt = action.payload;
    },
    exportPromptDismissed(state, action: PayloadAction<Instant>) {
      state.promptDismissedAt = action.payload;
    },
  },
});

export const { backupExported, exportPromptDismissed } = backupStatusSlice.actions;
export default backupStatusSlice.reducer;
