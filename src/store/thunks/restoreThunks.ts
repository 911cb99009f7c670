import { COLLECTION_NAMES } from '@/domain/backup/backup';
import { planRestore, type RestoreMode, type RestorePlan } from '@/domain/backup/restorePlan';
import { toLocalDate } from '@/domain/time/localDate';

import type { PersistedState } from '../persistedState';
import { createMissedDoseCutoff } from '../slices/deviceSlice';
import { toastShown } from '../slices/sessionSlice';

import { replaceSlices, type SaveThunk } from './saveThunks';

/** Merge keeps this device's settings. Replace takes the file's, except the disclaimer acceptance. */
export function getRestoredSlices(
  state: PersistedState,
  plan: RestorePlan,
  mode: RestoreMode,
  now: Date
): Partial<PersistedState> {
  if (mode === 'merge') return plan.merge.collections;
  return {
    ...plan.replace.collections,
    settings: {
      ...plan.backup.settings,
      disclaimerAcceptedAt: state.settings.disclaimerAcceptedAt,
    },
    // The doses between the export and now were not missed: this file just has no record of them.
    device: { ...state.device, ...createMissedDoseCutoff(now.toISOString()) },
  };
}

function isPlanCurrent(plan: RestorePlan, state: PersistedState): boolean {
  return COLLECTION_NAMES.every(name => plan.localCollections[name] === state[name]);
}

/** Applies `previewedPlan` in one commit. After a failed write the records are as they were. */
export function restoreBackup(previewedPlan: RestorePlan, mode: RestoreMode): SaveThunk {
  return async (dispatch, getState, { clock }) => {
    let plan = previewedPlan;
    // A notification action or an automatic import can add records after the preview.
    while (mode === 'merge' && !isPlanCurrent(plan, getState())) {
      plan = await planRestore(getState(), plan.backup, toLocalDate(clock.getNow()));
    }
    const isSaved = await dispatch(
      replaceSlices(getRestoredSlices(getState(), plan, mode, clock.getNow()))
    );
    if (isSaved) dispatch(toastShown({ message: 'Backup restored' }));
    return isSaved;
  };
}
