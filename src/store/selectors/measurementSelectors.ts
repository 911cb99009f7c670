import { createSelector } from '@reduxjs/toolkit';

import { listMeasurements } from '@/domain/measurements/measurement';
import { groupIntoSeries } from '@/domain/measurements/measurementSeries';

import type { RootState } from '../rootReducer';

import { selectSamples } from './recordSelectors';

export const selectMeasurements = createSelector([selectSamples], listMeasurements);

export const selectMeasurementSeries = createSelector([selectMeasurements], groupIntoSeries);

export const selectMeasurementSeriesByKey = (state: RootState, seriesKey: string) =>
  selectMeasurementSeries(state).find(({ key }) => key === seriesKey);

export const selectMeasurementById = (state: RootState, sampleId: string | null | undefined) =>
  selectMeasurements(state).find(measurement => measurement.sampleId === sampleId);
