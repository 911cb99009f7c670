import type { CheckIn } from '@/domain/checkIns/checkIn';
import {
  findDailyCheckIn,
  planCheckInDeletion,
  planCheckInSave,
  type CheckInFields,
} from '@/domain/checkIns/checkInChanges';

import { getChangeContext } from './changeContext';
import { saveChanges, type SaveThunk } from './saveThunks';

/** Saves the one daily check-in of `fields.date`. Answers that `fields` omits keep their value. */
export function saveDailyCheckIn(fields: Omit<CheckInFields, 'type'>): SaveThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const existingCheckIn = findDailyCheckIn(state.checkIns, fields.date);
    const changes = planCheckInSave(
      state,
      existingCheckIn,
      { ...fields, type: 'daily' },
      getChangeContext(services)
    );
    return dispatch(saveChanges(changes, { message: 'Check-in saved', isUndoable: true }));
  };
}

export function deleteCheckIn(checkIn: CheckIn): SaveThunk {
  return (dispatch, getState, { clock }) => {
    const changes = planCheckInDeletion(getState(), checkIn, clock.getNow());
    return dispatch(saveChanges(changes, { message: 'Check-in deleted', isUndoable: true }));
  };
}
