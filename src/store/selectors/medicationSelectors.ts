import { createSelector } from '@reduxjs/toolkit';

import { listMedicationLogs } from '@/domain/doses/medicationLogs';
import type { Medication } from '@/domain/medications/medication';
import { getDefaultEffectiveDate } from '@/domain/medications/medicationChanges';
import { listProductCheckIns } from '@/domain/medications/productCheckIns';
import { getLastRegimen, isMedicationActive } from '@/domain/medications/regimens';
import { calculateSupply, listLowSupplies } from '@/domain/medications/supply';
import { doseLogsAdapter } from '@/domain/records/records';
import { getTrailingRange } from '@/domain/time/localDate';
import { compareStrings } from '@/utils/collections';
import { compareNames } from '@/utils/text';

import type { RootState } from '../rootReducer';

import { selectCheckIns, selectDoseLogs, selectMedications } from './recordSelectors';
import { selectToday } from './sessionSelectors';

export const ADHERENCE_DAY_COUNT = 30;

const selectId = (_state: RootState, id: string) => id;

/** Ordered by name. */
export const selectActiveMedications = createSelector(
  [selectMedications, selectToday],
  (medications, today) =>
    medications
      .filter(medication => isMedicationActive(medication, today))
      .sort((left, right) => compareNames(left.name, right.name))
);

/** The most recently stopped comes first. */
export const selectStoppedMedications = createSelector(
  [selectMedications, selectToday],
  (medications, today) =>
    medications
      .filter(medication => !isMedicationActive(medication, today))
      .sort((left, right) =>
        compareStrings(getLastRegimen(right).endDate ?? '', getLastRegimen(left).endDate ?? '')
      )
);

export const selectAdherenceRange = createSelector([selectToday], today =>
  getTrailingRange(today, ADHERENCE_DAY_COUNT)
);

export const selectAdherenceLogs = createSelector(
  [selectDoseLogs, selectId, selectAdherenceRange],
  listMedicationLogs
);

export const selectDoseLogById = createSelector([selectDoseLogs, selectId], (doseLogs, id) =>
  doseLogsAdapter.findLatest(doseLogs, log => log.id === id)
);

export const selectMedicationCheckIns = createSelector(
  [selectCheckIns, selectId],
  listProductCheckIns
);

export const selectDefaultEffectiveDate = (state: RootState, medication: Medication | undefined) =>
  medication
    ? getDefaultEffectiveDate(selectDoseLogs(state), medication, selectToday(state))
    : selectToday(state);

export const selectSupply = createSelector(
  [(_state: RootState, medication: Medication) => medication, selectDoseLogs, selectToday],
  (medication, doseLogs, today) => calculateSupply(medication, doseLogs, today)
);

export const selectLowSupplies = createSelector(
  [selectMedications, selectDoseLogs, selectToday],
  listLowSupplies
);
