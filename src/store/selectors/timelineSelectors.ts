import { createSelector } from '@reduxjs/toolkit';

import { eventsAdapter } from '@/domain/records/records';
import type { EntrySources } from '@/domain/timeline/entrySources';
import { listTags } from '@/domain/timeline/tags';

import type { RootState } from '../rootReducer';

import {
  selectAppointments,
  selectCheckIns,
  selectEvents,
  selectMedications,
  selectSamples,
} from './recordSelectors';

export const selectEntrySources = createSelector(
  [selectCheckIns, selectMedications, selectAppointments, selectSamples],
  (checkIns, medications, appointments, samples): EntrySources => ({
    checkIns,
    medications,
    appointments,
    samples,
  })
);

export const selectEventById = createSelector(
  [selectEvents, (_state: RootState, eventId: string | undefined) => eventId],
  (events, eventId) =>
    eventId === undefined ? undefined : eventsAdapter.findLatest(events, ({ id }) => id === eventId)
);

export const selectTags = createSelector([selectEvents], listTags);
