import {
  planMeasurementDeletion,
  planMeasurementSave,
  type MeasurementFields,
} from '@/domain/measurements/measurementChanges';

import { selectMeasurementById } from '../selectors/measurementSelectors';

import { getChangeContext } from './changeContext';
import { saveChanges, type SaveThunk } from './saveThunks';

/** Updates the measurement with `sampleId`, or inserts one when `sampleId` is omitted. */
export function saveMeasurement(fields: MeasurementFields, sampleId?: string): SaveThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const measurement = selectMeasurementById(state, sampleId);
    const changes = planMeasurementSave(state, measurement, fields, getChangeContext(services));
    return dispatch(saveChanges(changes, { message: 'Measurement saved', isUndoable: true }));
  };
}

/** Deletes the samples and the timeline event of the measurement with `sampleId`. */
export function deleteMeasurement(sampleId: string): SaveThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const measurement = selectMeasurementById(state, sampleId);
    const changes = measurement ? planMeasurementDeletion(state, measurement, clock.getNow()) : {};
    return dispatch(saveChanges(changes, { message: 'Measurement deleted', isUndoable: true }));
  };
}
