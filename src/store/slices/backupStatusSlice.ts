import { createSlice } from '@reduxjs/toolkit';

export interface BackupStatusState {
  lastExportAt: string | null;
}

const initialState: BackupStatusState = { lastExportAt: null };

const backupStatusSlice = createSlice({ name: 'backupStatus', initialState, reducers: {} });

export default backupStatusSlice.reducer;
