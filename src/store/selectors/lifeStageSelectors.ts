import { createSelector } from '@reduxjs/toolkit';

import { buildLifeSections } from '@/domain/lifeStages/lifeSections';
import { getLifeStageOnDate, listLifeStages } from '@/domain/lifeStages/lifeStages';
import { listMilestones } from '@/domain/lifeStages/milestones';
import type { LocalDate } from '@/domain/time/localDate';

import type { RootState } from '../rootReducer';

import { selectEvents } from './recordSelectors';
import { selectEntrySources } from './timelineSelectors';

export const selectLifeStages = createSelector([selectEvents], listLifeStages);

export const selectLifeStageNameOnDate = (state: RootState, date: LocalDate) =>
  getLifeStageOnDate(selectLifeStages(state), date)?.name;

const selectMilestones = createSelector([selectEvents, selectEntrySources], listMilestones);

export const selectLifeSections = createSelector(
  [selectLifeStages, selectMilestones],
  buildLifeSections
);
