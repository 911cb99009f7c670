import type { Settings } from '@/domain/settings/settings';

import { missedDoseCutoffMoved } from '../slices/deviceSlice';
import { settingsUpdated } from '../slices/settingsSlice';

import { commitState, type SaveThunk } from './saveThunks';

export function updateSettings(settings: Partial<Settings>): SaveThunk {
  return dispatch => {
    dispatch(settingsUpdated(settings));
    return dispatch(commitState());
  };
}

/** Tracking on this device starts here: no earlier dose can be marked missed. */
export function acceptDisclaimer(): SaveThunk {
  return (dispatch, _getState, { clock }) => {
    const now = clock.getNow().toISOString();
    dispatch(missedDoseCutoffMoved(now));
    return dispatch(updateSettings({ disclaimerAcceptedAt: now }));
  };
}
