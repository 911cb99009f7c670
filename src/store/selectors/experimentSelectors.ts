import { createSelector } from '@reduxjs/toolkit';

import type { Experiment } from '@/domain/experiments/experiment';
import { isExperimentRunning } from '@/domain/experiments/experimentPeriods';
import { summarizeExperiment } from '@/domain/experiments/experimentSummary';
import { compareStrings } from '@/utils/collections';

import type { RootState } from '../rootReducer';

import { selectCheckIns, selectExperiments, selectMedications } from './recordSelectors';
import { selectToday } from './sessionSelectors';

export const selectExperimentById = (state: RootState, experimentId: string) =>
  state.experiments.find(({ id }) => id === experimentId);

export const selectRunningExperiments = createSelector(
  [selectExperiments, selectToday],
  (experiments, today) => experiments.filter(experiment => isExperimentRunning(experiment, today))
);

/** Complete and abandoned experiments, latest first. */
export const selectPastExperiments = createSelector(
  [selectExperiments, selectToday],
  (experiments, today) =>
    experiments
      .filter(experiment => !isExperimentRunning(experiment, today))
      .sort((left, right) => compareStrings(right.baselineStart, left.baselineStart))
);

export const selectExperimentSummary = createSelector(
  [
    selectCheckIns,
    selectMedications,
    selectToday,
    (_state: RootState, experiment: Experiment) => experiment,
  ],
  (checkIns, medications, today, experiment) =>
    summarizeExperiment({ checkIns, medications }, experiment, today)
);
