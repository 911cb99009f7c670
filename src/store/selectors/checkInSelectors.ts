import { createSelector } from '@reduxjs/toolkit';

import { findDailyCheckIn } from '@/domain/checkIns/checkInChanges';
import { listSymptomSuggestions } from '@/domain/checkIns/symptomSuggestions';
import { isMedicationActive } from '@/domain/medications/regimens';
import { checkInsAdapter } from '@/domain/records/records';
import { getTrailingRange, type LocalDate } from '@/domain/time/localDate';

import type { RootState } from '../rootReducer';

import { selectLifeStageNameOnDate } from './lifeStageSelectors';
import { selectCheckIns, selectMedications } from './recordSelectors';
import { selectToday } from './sessionSelectors';

const RECENT_SYMPTOM_DAYS = 180;

export const selectDailyCheckIn = (state: RootState, date: LocalDate) =>
  findDailyCheckIn(state.checkIns, date);

export const selectSymptomSuggestions = createSelector(
  [selectCheckIns, selectToday, selectLifeStageNameOnDate],
  (checkIns, today, lifeStageName) =>
    listSymptomSuggestions(
      checkInsAdapter.listInRange(checkIns, getTrailingRange(today, RECENT_SYMPTOM_DAYS)),
      lifeStageName
    )
);

export const selectCheckInById = createSelector(
  [selectCheckIns, (_state: RootState, checkInId: string | undefined) => checkInId],
  (checkIns, checkInId) =>
    checkInId === undefined
      ? undefined
      : checkInsAdapter.findLatest(checkIns, ({ id }) => id === checkInId)
);

/** Active medications come first. */
export const selectProductOptions = createSelector(
  [selectMedications, selectToday],
  (medications, today) => [
    ...medications
      .filter(medication => isMedicationActive(medication, today))
      .map(({ id, name }) => ({ value: id, label: name })),
    ...medications
      .filter(medication => !isMedicationActive(medication, today))
      .map(({ id, name }) => ({ value: id, label: `${name} (stopped)` })),
  ]
);
