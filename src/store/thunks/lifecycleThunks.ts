import { appOpened } from '../actions';
import { clockTicked } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

import { markMissedDoses } from './doseThunks';
import { applyDeferredResponses } from './notificationThunks';
import { commitState } from './saveThunks';
import { detectStaleTimeZone, recordTimeZone } from './timeZoneThunks';

/** Reloads the app unless that would lose a form's edits or state that is not durable. */
function reloadAppIfSafe(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { appLifecycle }) => {
    const isSaved = await dispatch(commitState());
    const { unsavedFormCount, isTransactionRunning } = getState().session;
    if (isSaved && unsavedFormCount === 0 && !isTransactionRunning) await appLifecycle.reloadApp();
  };
}

/** Runs at launch, on every return to the foreground and when the date or time zone changes. */
export function handleAppOpen(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    dispatch(clockTicked(clock.getNow()));
    if (getState().session.isTransactionRunning) return;

    await dispatch(recordTimeZone());
    if (dispatch(detectStaleTimeZone())) return dispatch(reloadAppIfSafe());

    await Promise.all([dispatch(applyDeferredResponses()), dispatch(markMissedDoses())]);
    dispatch(appOpened());
  };
}

/** Catches a zone change in the foreground, and retries a reload that had to be postponed. */
export function reloadIfTimeZoneChanged(): AppThunk<Promise<void>> {
  return async dispatch => {
    if (dispatch(detectStaleTimeZone())) await dispatch(handleAppOpen());
  };
}
