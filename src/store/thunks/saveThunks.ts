import type { UnknownAction } from '@reduxjs/toolkit';

import { hasChanges, invertChanges, type RecordChanges } from '@/domain/records/recordChanges';

import { recordsChanged, slicesReplaced } from '../actions';
import { PERSISTED_SLICE_NAMES, pickSlices, type PersistedState } from '../persistedState';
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
  return async (dispatch, _getState, { clock, persistence }) => {
    if (!hasChanges(changes)) return dispatch(commitState());

    dispatch(clockTicked(clock.getNow()));
    dispatch(recordsChanged(changes));
    for (const concurrentChanges of persistence.openTransactions) concurrentChanges.push(changes);
    const isSaved = await dispatch(commitState());
    if (isSaved && feedback) {
      const undoChanges = feedback.isUndoable ? invertChanges(changes) : undefined;
      dispatch(toastShown({ message: feedback.message, undoChanges }));
    }
    return isSaved;
  };
}

/**
 * Stores the result of `action` in one commit, or dispatches `rollbackAction` when that fails.
 * An entry saved in the meantime, such as a dose from a notification, survives the rollback.
 */
export function runTransaction(action: UnknownAction, rollbackAction: UnknownAction): SaveThunk {
  return async (dispatch, _getState, { persistence: { openTransactions } }) => {
    const concurrentChanges: RecordChanges[] = [];
    dispatch(transactionToggled(true));
    dispatch(action);
    openTransactions.add(concurrentChanges);
    const isSaved = await dispatch(commitState());
    if (!isSaved) {
      dispatch(rollbackAction);
      for (const changes of [...concurrentChanges]) dispatch(recordsChanged(changes));
      // The rejected write may be durable, so the old state is written again.
      await dispatch(commitState());
    }
    openTransactions.delete(concurrentChanges);
    dispatch(transactionToggled(openTransactions.size > 0));
    return isSaved;
  };
}

/** Replaces whole slices in one transaction. */
export function replaceSlices(slices: Partial<PersistedState>): SaveThunk {
  return (dispatch, getState) => {
    const previousSlices = pickSlices(
      getState(),
      PERSISTED_SLICE_NAMES.filter(name => name in slices)
    );
    return dispatch(runTransaction(slicesReplaced(slices), slicesReplaced(previousSlices)));
  };
}
