import type { DoseLog } from '@/domain/doses/doseLog';
import {
  createDoseLog,
  planAsNeededDose,
  planDoseAnswers,
  type DoseAnswer,
} from '@/domain/doses/doseRecording';
import {
  getMissedDoseCutoff,
  listMissedDoses,
  planAnswerRemoval,
} from '@/domain/doses/missedDoses';
import { listAllScheduledDoses } from '@/domain/doses/schedule';
import { toInsert } from '@/domain/records/recordChanges';
import { doseLogsAdapter } from '@/domain/records/records';
import { toLocalDate, type LocalDate, type LocalTime } from '@/domain/time/localDate';
import { formatCount } from '@/utils/text';

import { selectMedicationById } from '../selectors/recordSelectors';
import { missedDoseCutoffMoved } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

import { getChangeContext } from './changeContext';
import { saveChanges, type SaveThunk } from './saveThunks';

/** The doses of one or more medications at one wall-clock time. */
export interface DoseSlot {
  medicationIds: readonly string[];
  date: LocalDate;
  time: LocalTime;
}

/**
 * Records `status` for the doses in `slot`, from Today or from a notification. A dose that is
 * already answered or no longer scheduled is left alone.
 */
export function recordDose({ medicationIds, date, time }: DoseSlot, status: DoseAnswer): SaveThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const medications = state.medications.filter(({ id }) => medicationIds.includes(id));
    const doses = listAllScheduledDoses(medications, date, date).filter(dose => dose.time === time);
    const doseLogs = doseLogsAdapter.listOnDate(state.doseLogs, date);
    const changes = planDoseAnswers(doses, status, doseLogs, getChangeContext(services));
    const message = `${formatCount(changes.doseLogs?.length ?? 0, 'dose')} ${status}`;
    return dispatch(saveChanges(changes, { message, isUndoable: true }));
  };
}

export function recordAsNeededDose(medicationId: string, amount: number): SaveThunk {
  return (dispatch, getState, services) => {
    const context = getChangeContext(services);
    const doseLogs = doseLogsAdapter.listOnDate(getState().doseLogs, toLocalDate(context.now));
    const changes = planAsNeededDose(medicationId, amount, doseLogs, context);
    return dispatch(saveChanges(changes, { message: '1 dose taken', isUndoable: true }));
  };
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
    const context = getChangeContext(services);
    const { device, medications, doseLogs } = getState();
    const previousCutoffAt = device.missedDoseCutoffAt;
    const cutoffAt = getMissedDoseCutoff(context.now);
    if (previousCutoffAt === null) return;
    if (cutoffAt <= previousCutoffAt) {
      // A cutoff in the future comes from a wrong clock and would suspend every later scan.
      const now = context.now.toISOString();
      if (previousCutoffAt > now) dispatch(missedDoseCutoffMoved(now));
      return;
    }

    const range = {
      fromDate: toLocalDate(new Date(previousCutoffAt)),
      toDate: toLocalDate(context.now),
    };
    const missedDoses = listMissedDoses({
      medications,
      doseLogs: doseLogsAdapter.listInRange(doseLogs, range),
      previousCutoffAt,
      cutoffAt,
    });
    const missedLogs = missedDoses.map(dose => createDoseLog(dose, 'missed', context));
    dispatch(missedDoseCutoffMoved(cutoffAt));
    await dispatch(saveChanges({ doseLogs: missedLogs.map(toInsert) }));
  };
}
