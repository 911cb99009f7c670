import { isMedicationActive } from '@/domain/medications/regimens';

import { timeZoneNoticeDismissed, timeZoneRecorded } from '../slices/remindersSlice';
import { runtimeTimeZoneRead } from '../slices/reminderStatusSlice';
import type { AppThunk } from '../types';

import { commitState, type SaveThunk } from './saveThunks';

/**
 * Returns whether the system's zone differs from the one at the first call. Hermes caches the UTC
 * offset for the life of the runtime, so local dates are then wrong until the app reloads.
 */
export function detectStaleTimeZone(): AppThunk<boolean> {
  return (dispatch, getState, { systemSettings }) => {
    const timeZone = systemSettings.getTimeZone();
    if (timeZone === null) return false;
    if (getState().reminderStatus.runtimeTimeZone === null) dispatch(runtimeTimeZoneRead(timeZone));
    return timeZone !== getState().reminderStatus.runtimeTimeZone;
  };
}

/** Stores the system's zone. A change shows the notice on Today if a medication is active. */
export function recordTimeZone(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { systemSettings }) => {
    const { reminders, reminderStatus, medications, session } = getState();
    const timeZone = systemSettings.getTimeZone();
    if (timeZone === null || timeZone === reminders.lastTimeZone) return;

    const previousTimeZone = reminders.lastTimeZone ?? reminderStatus.runtimeTimeZone ?? timeZone;
    const showsNotice =
      timeZone !== previousTimeZone &&
      medications.some(medication => isMedicationActive(medication, session.today));
    dispatch(timeZoneRecorded({ timeZone, showsNotice }));
    await dispatch(commitState());
  };
}

export function dismissTimeZoneNotice(): SaveThunk {
  return dispatch => {
    dispatch(timeZoneNoticeDismissed());
    return dispatch(commitState());
  };
}
