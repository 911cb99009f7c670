import type { DoseLog } from '@/domain/doses/doseLog';
import { planAsNeededDose, planDoseAnswers, type DoseAnswer } from '@/domain/doses/doseRecording';
import {
  convertCutoffToLocalZone,
  planAnswerRemoval,
  planMissedDoseScan,
} from '@/domain/doses/missedDoses';
import type { DoseSlot } from '@/domain/doses/unansweredDoses';
import { doseLogsAdapter } from '@/domain/records/records';
import { toLocalDate } from '@/domain/time/localDate';
import { formatCount } from '@/utils/text';

import { selectMedicationById } from '../selectors/recordSelectors';
import { missedDoseCutoffMoved } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

import { getChangeContext } from './changeContext';
import { saveChanges, type SaveThunk } from './saveThunks';
import { saveUndoableChanges } from './saveUndoableChanges';

/**
 * Records `status` for the doses in `slot`, from Today or from a notification. A dose that is
 * already answered or no longer scheduled is left alone.
 */
export function recordDose(slot: DoseSlot, status: DoseAnswer): SaveThunk {
  return (dispatch, getState, services) => {
    const doseLogs = planDoseAnswers(getState(), slot, status, getChangeContext(services));
    const message = `${formatCount(doseLogs.length, 'dose')} ${status}`;
    return dispatch(saveChanges({ doseLogs }, { message, isUndoable: true }));
  };
}

export function recordAsNeededDose(medicationId: string, amount: number): SaveThunk {
  return saveUndoableChanges('1 dose taken', (state, context) => {
    const doseLogs = doseLogsAdapter.listOnDate(state.doseLogs, toLocalDate(context.now));
    return planAsNeededDose(medicationId, amount, doseLogs, context);
  });
}

export function undoDose(log: DoseLog): SaveThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const medication = selectMedicationById(state, log.medicationId);
    const { missedDoseCutoffAt } = state.device;
    return dispatch(
      saveChanges(
        medication ? planAnswerRemoval(log, medication, missedDoseCutoffAt, clock.getNow()) : {}
      )
    );
  };
}

export function markMissedDoses(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { missedDoseCutoffAt, missedDoseCutoffOffset } = getState().device;
    if (missedDoseCutoffAt === null) return;

    const { cutoffAt, changes } = planMissedDoseScan(
      getState(),
      convertCutoffToLocalZone(missedDoseCutoffAt, missedDoseCutoffOffset),
      getChangeContext(services)
    );
    dispatch(missedDoseCutoffMoved(cutoffAt));
    await dispatch(saveChanges(changes));
  };
}
