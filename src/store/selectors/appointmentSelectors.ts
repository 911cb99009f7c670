import { createSelector } from '@reduxjs/toolkit';

import {
  findAppointmentAwaitingOutcome,
  findNextAppointment,
  partitionAppointments,
} from '@/domain/appointments/appointmentLists';
import { listBringUpEntries, searchFlaggedEntries } from '@/domain/appointments/bringUpEntries';

import type { RootState } from '../rootReducer';

import { selectAppointments, selectEvents } from './recordSelectors';
import { selectNow } from './sessionSelectors';
import { selectEntrySources } from './timelineSelectors';

export const selectAppointmentById = (state: RootState, appointmentId: string | undefined) =>
  state.appointments.find(({ id }) => id === appointmentId);

export const selectAppointmentLists = createSelector(
  [selectAppointments, selectNow],
  partitionAppointments
);

export const selectNextAppointment = (state: RootState) =>
  findNextAppointment(selectAppointmentLists(state));

export const selectAppointmentAwaitingOutcome = (state: RootState) =>
  findAppointmentAwaitingOutcome(selectAppointmentLists(state));

export const selectBringUpEntries = createSelector(
  [selectEvents, selectEntrySources, (_state: RootState, eventIds: readonly string[]) => eventIds],
  listBringUpEntries
);

export const selectFlaggedEntries = createSelector(
  [selectEvents, selectEntrySources, (_state: RootState, query: string) => query],
  searchFlaggedEntries
);
