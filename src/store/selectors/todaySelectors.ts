import { createSelector } from '@reduxjs/toolkit';

import { getDoseKey, indexScheduledLogs, isDoseAnswered } from '@/domain/doses/doseLog';
import { countTakenInLast24Hours, filterDueDoses } from '@/domain/doses/dueDoses';
import { findLastTakenAt } from '@/domain/doses/lastTaken';
import { listAllScheduledDoses, type ScheduledDose } from '@/domain/doses/schedule';
import { getRegimenOnDate } from '@/domain/medications/regimens';
import { doseLogsAdapter } from '@/domain/records/records';
import { addLocalDays } from '@/domain/time/localDate';

import type { RootState } from '../rootReducer';

import { selectDoseLogs, selectMedications } from './recordSelectors';
import { selectNow, selectToday } from './sessionSelectors';

/** Wide enough to hold the last 24 hours after travel in either direction. */
const selectRecentLogs = createSelector([selectDoseLogs, selectToday], (doseLogs, today) =>
  doseLogsAdapter.listInRange(doseLogs, {
    fromDate: addLocalDays(today, -2),
    toDate: addLocalDays(today, 1),
  })
);

const selectRecentLogsByKey = createSelector([selectRecentLogs], indexScheduledLogs);

const selectRecentDoses = createSelector([selectMedications, selectToday], (medications, today) =>
  listAllScheduledDoses(medications, addLocalDays(today, -1), today)
);

/** The doses keep their references while logs change, so compare the result with `shallowEqual`. */
export const selectDueDoses = createSelector(
  [selectRecentDoses, selectRecentLogsByKey, selectToday, selectNow],
  filterDueDoses
);

export const selectLogOfDose = (state: RootState, dose: ScheduledDose) =>
  selectRecentLogsByKey(state).get(getDoseKey(dose));

export const selectAnsweredCount = (state: RootState, doses: readonly ScheduledDose[]) =>
  doses.filter(dose => isDoseAnswered(selectLogOfDose(state, dose))).length;

export const selectAsNeededMedications = createSelector(
  [selectMedications, selectToday],
  (medications, today) =>
    medications.filter(
      medication =>
        medication.status === 'active' &&
        getRegimenOnDate(medication, today)?.scheduleType === 'prn'
    )
);

export const selectLastTakenAt = createSelector(
  [selectDoseLogs, (_state: RootState, medicationId: string) => medicationId],
  findLastTakenAt
);

export const selectTakenCountIn24Hours = (state: RootState, medicationId: string) =>
  countTakenInLast24Hours(selectRecentLogs(state), medicationId, selectNow(state));
