import type { Experiment } from '@/domain/experiments/experiment';
import {
  planExperimentAbandonment,
  planExperimentRefresh,
  planExperimentStart,
} from '@/domain/experiments/experimentChanges';
import type { ExperimentValues } from '@/domain/experiments/experimentForm';
import { hasChanges, toDelete } from '@/domain/records/recordChanges';
import { MINIMUM_DATE, toLocalDate } from '@/domain/time/localDate';

import type { AppThunk } from '../types';

import { getChangeContext } from './changeContext';
import { saveChanges, type SaveThunk } from './saveThunks';
import { saveUndoableChanges } from './saveUndoableChanges';

export function startExperiment(values: ExperimentValues): SaveThunk {
  return (dispatch, getState, services) => {
    const changes = planExperimentStart(getState(), values, getChangeContext(services));
    return dispatch(saveChanges(changes, { message: 'Experiment saved' }));
  };
}

export function abandonExperiment(experiment: Experiment): SaveThunk {
  return saveUndoableChanges('Experiment abandoned', (_state, { now }) =>
    planExperimentAbandonment(experiment, now)
  );
}

export function deleteExperiment(experiment: Experiment): SaveThunk {
  return saveUndoableChanges('Experiment deleted', () => ({ experiments: [toDelete(experiment)] }));
}

export function refreshExperiments(fromDate = MINIMUM_DATE): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    if (getState().session.isTransactionRunning) return;
    const changes = planExperimentRefresh(getState(), fromDate, toLocalDate(clock.getNow()));
    if (hasChanges(changes)) await dispatch(saveChanges(changes));
  };
}
