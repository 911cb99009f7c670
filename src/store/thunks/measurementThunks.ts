import {
  planMeasurementDeletion,
  planMeasurementSave,
  type MeasurementFields,
} from '@/domain/measurements/measurementChanges';

import { selectMeasurementById } from '../selectors/measurementSelectors';

import { type SaveThunk } from './saveThunks';
import { saveUndoableChanges } from './saveUndoableChanges';

/** Updates the measurement with `sampleId`, or inserts one when `sampleId` is omitted. */
export function saveMeasurement(fields: MeasurementFields, sampleId?: string): SaveThunk {
  return saveUndoableChanges('Measurement saved', (state, context) =>
    planMeasurementSave(state, selectMeasurementById(state, sampleId), fields, context)
  );
}

/** Deletes the samples and the timeline event of the measurement with `sampleId`. */
export function deleteMeasurement(sampleId: string): SaveThunk {
  return saveUndoableChanges('Measurement deleted', (state, { now }) => {
    const measurement = selectMeasurementById(state, sampleId);
    return measurement ? planMeasurementDeletion(state, measurement, now) : {};
  });
}
