import { createSelector } from '@reduxjs/toolkit';

import { listApproximateEvents, listCalendarDays } from '@/domain/calendar/calendarMonth';
import { listDayDoses, listDayEntries } from '@/domain/calendar/dayRecords';
import type { LocalDate, MonthKey } from '@/domain/time/localDate';
import { resolveTimelineEntry } from '@/domain/timeline/timelineEntry';

import type { RootState } from '../rootReducer';

import {
  selectCheckIns,
  selectDoseLogs,
  selectEvents,
  selectMedications,
  selectSamples,
} from './recordSelectors';
import { selectEntrySources } from './timelineSelectors';

const selectMonthKeyArgument = (_state: RootState, monthKey: MonthKey) => monthKey;
const selectDateArgument = (_state: RootState, date: LocalDate) => date;

export const selectCalendarDays = createSelector(
  [selectCheckIns, selectSamples, selectEvents, selectMonthKeyArgument],
  (checkIns, samples, events, monthKey) => listCalendarDays({ checkIns, samples, events }, monthKey)
);

export const selectApproximateEntries = createSelector(
  [selectEvents, selectEntrySources, selectMonthKeyArgument],
  (events, sources, monthKey) =>
    listApproximateEvents(events, monthKey).map(event => resolveTimelineEntry(event, sources))
);

export const selectDayDoses = createSelector(
  [selectDoseLogs, selectMedications, selectDateArgument],
  listDayDoses
);

export const selectDayEntries = createSelector(
  [selectEvents, selectEntrySources, selectDateArgument],
  listDayEntries
);
