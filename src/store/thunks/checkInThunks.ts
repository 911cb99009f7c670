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
import { createDateFormatter } from '@/domain/time/dateFormatter';
import { toLocalDate } from '@/domain/time/localDate';
import { normalizeText } from '@/utils/text';

import { selectCheckInById, selectProductOptions } from '../selectors/checkInSelectors';
import type { AppThunk } from '../types';

import { getChangeContext } from './changeContext';
import { saveChanges, type SaveThunk } from './saveThunks';
import { saveUndoableChanges } from './saveUndoableChanges';

/** Saves the one daily check-in of `fields.date`. Answers that `fields` omits keep their value. */
export function saveDailyCheckIn(fields: Omit<CheckInFields, 'type'>): SaveThunk {
  return (dispatch, _getState, { clock, systemSettings }) => {
    const { formatShortDay } = createDateFormatter(systemSettings.getLocalePreferences());
    const isToday = fields.date === toLocalDate(clock.getNow());
    const message = isToday
      ? 'Check-in saved'
      : `Check-in saved for ${formatShortDay(fields.date)}`;
    return dispatch(
      saveUndoableChanges(message, (state, context) => {
        const existingCheckIn = findDailyCheckIn(state.checkIns, fields.date);
        return planCheckInSave(state, existingCheckIn, { ...fields, type: 'daily' }, context);
      })
    );
  };
}

export function deleteCheckIn(checkIn: CheckIn): SaveThunk {
  return saveUndoableChanges('Check-in deleted', (state, { now }) =>
    planCheckInDeletion(state, checkIn, now)
  );
}

/** Updates the check-in with `checkInId`, or inserts one when it is undefined. */
export function saveProductCheckIn(values: ProductCheckInValues, checkInId?: string): SaveThunk {
  return saveUndoableChanges('Check-in saved', (state, context) =>
    planProductCheckInSave(state, selectCheckInById(state, checkInId), values, context)
  );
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
