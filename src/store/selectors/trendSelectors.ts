import { createSelector } from '@reduxjs/toolkit';

import { listBleedingDates } from '@/domain/bleeding/flowDays';
import { getTrailingRange } from '@/domain/time/localDate';
import {
  listTrendSeries,
  type TrendCategory,
  type TrendSources,
} from '@/domain/trends/trendCategories';

import type { RootState } from '../rootReducer';

import { selectFlowSources } from './bleedingSelectors';
import {
  selectCheckIns,
  selectDoseLogs,
  selectMedications,
  selectSamples,
} from './recordSelectors';
import { selectToday } from './sessionSelectors';

const selectTrendSources = createSelector(
  [selectCheckIns, selectDoseLogs, selectMedications, selectSamples],
  (checkIns, doseLogs, medications, samples): TrendSources => ({
    checkIns,
    doseLogs,
    medications,
    samples,
  })
);

export const selectTrendRange = createSelector(
  [selectToday, (_state: RootState, dayCount: number) => dayCount],
  getTrailingRange
);

export const selectTrendSeries = createSelector(
  [
    selectTrendSources,
    (_state: RootState, _dayCount: number, category: TrendCategory) => category,
    selectTrendRange,
  ],
  listTrendSeries
);

export const selectTrendBleedingDates = createSelector(
  [selectFlowSources, selectTrendRange],
  listBleedingDates
);
