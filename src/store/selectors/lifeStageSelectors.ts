import { createSelector } from '@reduxjs/toolkit';

import { getLifeStageOnDate, listLifeStages } from '@/domain/lifeStages/lifeStages';
import type { LocalDate } from '@/domain/time/localDate';

import type { RootState } from '../rootReducer';

import { selectEvents } from './recordSelectors';

export const selectLifeStages = createSelector([selectEvents], listLifeStages);

export const selectLifeStageNameOnDate = (state: RootState, date: LocalDate) =>
  getLifeStageOnDate(selectLifeStages(state), date)?.name;
