import { appOpened } from '../actions';
import { clockTicked } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

import { markMissedDoses } from './doseThunks';

/** Runs at launch, on every return to the foreground and when the date changes. */
export function handleAppOpen(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    dispatch(clockTicked(clock.getNow()));
    if (getState().session.isTransactionRunning) return;
    await dispatch(markMissedDoses());
    dispatch(appOpened());
  };
}
