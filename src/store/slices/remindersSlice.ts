import { createSlice } from '@reduxjs/toolkit';

export interface RemindersState {
  wasNotificationPromptShown: boolean;
}

const initialState: RemindersState = { wasNotificationPromptShown: false };

const remindersSlice = createSlice({ name: 'reminders', initialState, reducers: {} });

export default remindersSlice.reducer;
