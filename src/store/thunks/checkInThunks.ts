import type { CheckIn } from '@/domain/checkIns/checkIn';
import {
  findDailyCheckIn,
  planCheckInDeletion,
  planCheckInSave,
  type CheckInFields,
} from '@/domain/checkIns/checkInChanges';
import type { ProductCheckInValues } from '@/domain/checkIns/checkInForms';
import { planProductCheckInSave } from '@/domain/checkIns/productCheckIn';
import { planProductCreation } from '@/domain/medications/productCreation';
import { normalizeText } from '@/utils/text';

import { selectCheckInById, selectProductOptions } from '../selectors/checkInSelectors';
import type { AppThunk } from '../types';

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

/** Updates the check-in with `checkInId`, or inserts one when it is undefined. */
export function saveProductCheckIn(values: ProductCheckInValues, checkInId?: string): SaveThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const changes = planProductCheckInSave(
      state,
      selectCheckInById(state, checkInId),
      values,
      getChangeContext(services)
    );
    return dispatch(saveChanges(changes, { message: 'Check-in saved', isUndoable: true }));
  };
}

/** Returns the id of the active medication called `name`, adding it as a product if there is none. */
export function findOrAddProduct(name: string): AppThunk<string> {
  return (dispatch, getState, services) => {
    const existingOption = selectProductOptions(getState()).find(
      ({ label }) => normalizeText(label) === normalizeText(name)
    );
    if (existingOption) return existingOption.value;

    const { medication, changes } = planProductCreation(name, getChangeContext(services));
    void dispatch(saveChanges(changes, { message: 'Added to your medications' }));
    return medication.id;
  };
}
