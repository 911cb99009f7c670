import type { ChangeContext } from '@/domain/records/changeContext';
import type { RecordChanges } from '@/domain/records/recordChanges';

import type { RootState } from '../rootReducer';

import { getChangeContext } from './changeContext';
import { saveChanges, type SaveThunk } from './saveThunks';

/** Saves the result of `planChanges`, and confirms with `message` and Undo. */
export function saveUndoableChanges(
  message: string,
  planChanges: (state: RootState, context: ChangeContext) => RecordChanges
): SaveThunk {
  return (dispatch, getState, services) => {
    const changes = planChanges(getState(), getChangeContext(services));
    return dispatch(saveChanges(changes, { message, isUndoable: true }));
  };
}
