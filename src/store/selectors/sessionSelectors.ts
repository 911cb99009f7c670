import type { RootState } from '../rootReducer';

export const selectNow = (state: RootState) => state.session.now;
export const selectToday = (state: RootState) => state.session.today;
export const selectToast = (state: RootState) => state.session.toast;
export const selectHasFailedWrite = (state: RootState) => state.session.hasFailedWrite;
