import { createSelector } from '@reduxjs/toolkit';

import { countStoredRecords, hasRecords } from '@/domain/backup/backup';
import { hasPromptIntervalPassed, hasUnexportedRecords } from '@/domain/backup/exportPrompt';
import { toLocalDate } from '@/domain/time/localDate';

import type { RootState } from '../rootReducer';

import {
  selectAppointments,
  selectCheckIns,
  selectDoseLogs,
  selectEvents,
  selectExperiments,
  selectMedications,
  selectSamples,
} from './recordSelectors';
import { selectToday } from './sessionSelectors';
import { selectSettings } from './settingsSelectors';

const selectBackupStatus = (state: RootState) => state.backupStatus;

const selectCollections = createSelector(
  [
    selectCheckIns,
    selectMedications,
    selectDoseLogs,
    selectEvents,
    selectAppointments,
    selectSamples,
    selectExperiments,
  ],
  (checkIns, medications, doseLogs, events, appointments, samples, experiments) => ({
    checkIns,
    medications,
    doseLogs,
    events,
    appointments,
    samples,
    experiments,
  })
);

export const selectHasRecords = createSelector([selectCollections], hasRecords);
export const selectRecordCount = createSelector([selectCollections], countStoredRecords);

export const selectLastExportDate = createSelector([selectBackupStatus], ({ lastExportAt }) =>
  lastExportAt === null ? null : toLocalDate(new Date(lastExportAt))
);

const selectHasPromptIntervalPassed = createSelector(
  [selectBackupStatus, selectSettings, selectToday],
  ({ lastExportAt, promptDismissedAt }, { disclaimerAcceptedAt }, today) =>
    hasPromptIntervalPassed([lastExportAt ?? disclaimerAcceptedAt, promptDismissedAt], today)
);

export const selectIsExportPromptDue = createSelector(
  [selectHasPromptIntervalPassed, selectCollections, selectBackupStatus],
  (hasIntervalPassed, collections, { lastExportAt }) =>
    hasIntervalPassed && hasUnexportedRecords(collections, lastExportAt)
);
