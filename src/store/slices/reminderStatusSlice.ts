import { createSlice } from '@reduxjs/toolkit';

export interface ReminderStatusState {
  isPermissionDenied: boolean;
}

const initialState: ReminderStatusState = { isPermissionDenied: false };

const reminderStatusSlice = createSlice({ name: 'reminderStatus', initialState, reducers: {} });

export default reminderStatusSlice.reducer;
