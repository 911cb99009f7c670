import { PERSISTED_SLICE_NAMES, pickSlices } from '../persistedState';
import { getInitialState } from '../rootReducer';
import type { AppThunk } from '../types';

import { replaceSlices } from './saveThunks';

/** `incomplete`: the records are deleted, but a file, notification or unlisted key may remain. */
type DeletionResult = 'deleted' | 'incomplete' | 'unchanged';

/** Resets everything but the cached entitlement, which returns the app to first launch. */
export function deleteAllData(): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, _getState, { files, persistence, reminderScheduler }) => {
    const sliceNames = PERSISTED_SLICE_NAMES.filter(name => name !== 'entitlement');
    const isSaved = await dispatch(replaceSlices(pickSlices(getInitialState(), sliceNames)));
    if (!isSaved) return 'unchanged';

    const results = await Promise.allSettled([
      persistence.rewriteStorage(),
      reminderScheduler.cancelAllNotifications(),
      Promise.resolve().then(() => files.removeTemporaryFiles()),
    ]);
    return results.every(({ status }) => status === 'fulfilled') ? 'deleted' : 'incomplete';
  };
}
