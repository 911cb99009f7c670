import { getMissedDoseCutoff } from '@/domain/doses/missedDoses';
import {
  createEmptyRecords,
  toRecordCollections,
  type RecordArrays,
} from '@/domain/records/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import { slicesReplaced } from '@/store/actions';
import { missedDoseCutoffMoved } from '@/store/slices/deviceSlice';
import { commitState, type SaveThunk } from '@/store/thunks/saveThunks';

/** Replaces all records with `records`, and marks the disclaimer as accepted. */
export function loadRecords(
  records: Partial<RecordArrays>,
  settings: Partial<Settings> = {}
): SaveThunk {
  return (dispatch, _getState, { clock }) => {
    const now = clock.getNow();
    dispatch(missedDoseCutoffMoved(getMissedDoseCutoff(now)));
    dispatch(
      slicesReplaced({
        ...toRecordCollections({ ...createEmptyRecords(), ...records }),
        settings: { ...DEFAULT_SETTINGS, disclaimerAcceptedAt: now.toISOString(), ...settings },
      })
    );
    return dispatch(commitState());
  };
}
