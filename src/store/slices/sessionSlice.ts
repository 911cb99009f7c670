import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordChanges } from '@/domain/records/recordChanges';
import { toLocalDate, type Instant, type LocalDate } from '@/domain/time/localDate';

import { recordsChanged, slicesReplaced } from '../actions';

interface Toast {
  message: string;
  undoChanges?: RecordChanges;
}

/** State that lasts as long as the process and is never stored. */
interface SessionState {
  /** Refreshed every minute, on every open and on every save. Thunks read the clock instead. */
  now: Instant;
  today: LocalDate;
  toast: Toast | null;
  hasFailedWrite: boolean;
  /** True while a write that may be rolled back is in progress. */
  isTransactionRunning: boolean;
  unsavedFormCount: number;
}

const initialState: SessionState = {
  now: '1970-01-01T00:00:00.000Z',
  today: '1970-01-01',
  toast: null,
  hasFailedWrite: false,
  isTransactionRunning: false,
  unsavedFormCount: 0,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    clockTicked: {
      prepare: (now: Date) => ({ payload: { now: now.toISOString(), today: toLocalDate(now) } }),
      reducer(state, action: PayloadAction<Pick<SessionState, 'now' | 'today'>>) {
        Object.assign(state, action.payload);
      },
    },
    toastShown(state, action: PayloadAction<Toast>) {
      state.toast = action.payload;
    },
    toastDismissed(state) {
      state.toast = null;
    },
    writeFailureChanged(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasFailedWrite = action.payload.hasFailed;
    },
    transactionToggled(state, action: PayloadAction<boolean>) {
      state.isTransactionRunning = action.payload;
    },
    unsavedFormOpened(state) {
      state.unsavedFormCount += 1;
    },
    unsavedFormClosed(state) {
      state.unsavedFormCount -= 1;
    },
  },
  extraReducers: builder => {
    // A later change can invalidate the toast's `undoChanges`.
    builder.addMatcher(isAnyOf(recordsChanged, slicesReplaced), state => {
      if (state.toast?.undoChanges) state.toast = null;
    });
  },
});

export const {
  clockTicked,
  toastShown,
  toastDismissed,
  writeFailureChanged,
  transactionToggled,
  unsavedFormOpened,
  unsavedFormClosed,
} = sessionSlice.actions;
export default sessionSlice.reducer;
