import type { UnknownAction } from '@reduxjs/toolkit';

import { hasChanges, invertChanges, type RecordChanges } from '@/domain/records/recordChanges';

import { recordsChanged } from '../actions';
import { clockTicked, toastShown, transactionToggled } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Resolves to whether the state is durable. After a failure it stays in memory under a banner. */
export type SaveThunk = AppThunk<Promise<boolean>>;

interface SaveFeedback {
  /** Shown as a toast once the write is durable. */
  message: string;
  isUndoable?: boolean;
}

export function commitState(): SaveThunk {
  return (_dispatch, _getState, { persistence }) =>
    persistence.commitPendingWrites().then(
      () => true,
      () => false
    );
}

export function saveChanges(changes: RecordChanges, feedback?: SaveFeedback): SaveThunk {
  return async (dispatch, _getState, { clock }) => {
    if (!hasChanges(changes)) return dispatch(commitState());

    dispatch(clockTicked(clock.getNow()));
    dispatch(recordsChanged(changes));
    const isSaved = await dispatch(commitState());
    if (isSaved && feedback) {
      const undoChanges = feedback.isUndoable ? invertChanges(changes) : undefined;
      dispatch(toastShown({ message: feedback.message, undoChanges }));
    }
    return isSaved;
  };
}

/** Stores the result of `action` in one commit, or dispatches `rollbackAction` when that fails. */
export function runTransaction(action: UnknownAction, rollbackAction: UnknownAction): SaveThunk {
  return async dispatch => {
    dispatch(transactionToggled(true));
    dispatch(action);
    const isSaved = await dispatch(commitState());
    if (!isSaved) {
      dispatch(rollbackAction);
      // The rejected write may be durable, so the old state is written again.
      await dispatch(commitState());
    }
    dispatch(transactionToggled(false));
    return isSaved;
  };
}
