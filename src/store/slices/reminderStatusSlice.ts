import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Instant } from '@/domain/time/localDate';
import type { NotificationAccess } from '@/services/reminders/ReminderScheduler';

import { permissionPromptOpened } from './remindersSlice';

/** State that lasts as long as the process and is never stored. */
interface ReminderStatusState {
  /** Null until it has been read from the system. */
  access: NotificationAccess | null;
  isPermissionPromptOpen: boolean;
  hasSchedulingFailed: boolean;
  deliveredAtById: Record<string, Instant>;
  testReminderAt: Instant | null;
  /** The zone in which the JavaScript runtime started. */
  runtimeTimeZone: string | null;
  hasUnhandledPress: boolean;
}

const initialState: ReminderStatusState = {
  access: null,
  isPermissionPromptOpen: false,
  hasSchedulingFailed: false,
  deliveredAtById: {},
  testReminderAt: null,
  runtimeTimeZone: null,
  hasUnhandledPress: false,
};

const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState,
  reducers: {
    accessRead(state, action: PayloadAction<NotificationAccess>) {
      // Assigning field by field keeps the reference when nothing changed.
      state.access = Object.assign(state.access ?? {}, action.payload);
    },
    permissionPromptClosed(state) {
      state.isPermissionPromptOpen = false;
    },
    reconciliationSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSchedulingFailed = action.payload.hasFailed;
    },
    notificationDelivered(state, action: PayloadAction<{ id: string; deliveredAt: Instant }>) {
      state.deliveredAtById[action.payload.id] = action.payload.deliveredAt;
    },
    testReminderRequested(state, action: PayloadAction<Instant>) {
      state.testReminderAt = action.payload;
    },
    runtimeTimeZoneRead(state, action: PayloadAction<string>) {
      state.runtimeTimeZone = action.payload;
    },
    notificationPressed(state) {
      state.hasUnhandledPress = true;
    },
    notificationPressHandled(state) {
      state.hasUnhandledPress = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(permissionPromptOpened, state => {
      state.isPermissionPromptOpen = true;
    });
  },
});

export const {
  accessRead,
  permissionPromptClosed,
  reconciliationSettled,
  notificationDelivered,
  testReminderRequested,
  runtimeTimeZoneRead,
  notificationPressed,
  notificationPressHandled,
} = reminderStatusSlice.actions;
export default reminderStatusSlice.reducer;
