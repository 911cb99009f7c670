import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DoseAction, Reminder } from '@/domain/reminders/reminder';
import type { Snooze } from '@/domain/reminders/snoozes';
import type { Instant } from '@/domain/time/localDate';

export interface NotificationResponse {
  reminder: Reminder;
  action: DoseAction;
  respondedAt: Instant;
}

/** Stored on this device and left out of backups. */
export interface RemindersState {
  snoozes: Snooze[];
  /** Android reports "never asked" as denied, so only this flag tells the two apart. */
  wasNotificationPromptShown: boolean;
  lastTimeZone: string | null;
  isTimeZoneNoticeVisible: boolean;
  /** Responses that wait for the reload after a time-zone change. */
  deferredResponses: NotificationResponse[];
}

const initialState: RemindersState = {
  snoozes: [],
  wasNotificationPromptShown: false,
  lastTimeZone: null,
  isTimeZoneNoticeVisible: false,
  deferredResponses: [],
};

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    snoozesUpdated(state, action: PayloadAction<Snooze[]>) {
      state.snoozes = action.payload;
    },
    permissionPromptOpened(state) {
      state.wasNotificationPromptShown = true;
    },
    timeZoneRecorded(state, action: PayloadAction<{ timeZone: string; showsNotice: boolean }>) {
      state.lastTimeZone = action.payload.timeZone;
      state.isTimeZoneNoticeVisible = action.payload.showsNotice;
    },
    timeZoneNoticeDismissed(state) {
      state.isTimeZoneNoticeVisible = false;
    },
    responseDeferred(state, action: PayloadAction<NotificationResponse>) {
      state.deferredResponses.push(action.payload);
    },
    deferredResponsesCleared(state) {
      state.deferredResponses = [];
    },
  },
});

export const {
  snoozesUpdated,
  permissionPromptOpened,
  timeZoneRecorded,
  timeZoneNoticeDismissed,
  responseDeferred,
  deferredResponsesCleared,
} = remindersSlice.actions;
export default remindersSlice.reducer;
