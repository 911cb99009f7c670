import { createSelector } from '@reduxjs/toolkit';

import {
  buildBleedingHistory,
  buildBleedingHistoryInRange,
} from '@/domain/bleeding/bleedingHistory';
import { listAllFlowDays, type FlowSources } from '@/domain/bleeding/flowDays';
import { getTrailingRange } from '@/domain/time/localDate';

import { selectLifeStages } from './lifeStageSelectors';
import { selectCheckIns, selectSamples } from './recordSelectors';
import { selectToday } from './sessionSelectors';

const RECENT_HISTORY_DAYS = 365;

export const selectFlowSources = createSelector(
  [selectCheckIns, selectSamples],
  (checkIns, samples): FlowSources => ({ checkIns, samples })
);

export const selectRecentBleedingHistory = createSelector(
  [selectFlowSources, selectLifeStages, selectToday],
  (sources, stages, today) =>
    buildBleedingHistoryInRange(sources, stages, getTrailingRange(today, RECENT_HISTORY_DAYS))
);

export const selectFullBleedingHistory = createSelector(
  [selectFlowSources, selectLifeStages],
  (sources, stages) => buildBleedingHistory(listAllFlowDays(sources), stages)
);
