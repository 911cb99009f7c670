import { createSelector } from '@reduxjs/toolkit';

import type { SummarySources } from '@/domain/summary/summaryContext';

import { selectDoseLogs, selectEvents } from './recordSelectors';
import { selectEntrySources } from './timelineSelectors';

export const selectSummarySources = createSelector(
  [selectEntrySources, selectDoseLogs, selectEvents],
  (entrySources, doseLogs, events): SummarySources => ({ ...entrySources, doseLogs, events })
);
