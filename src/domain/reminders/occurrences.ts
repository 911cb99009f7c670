import { millisecondsInDay } from 'date-fns/constants';

import {
  addLocalDays,
  combineDateAndTime,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '../time/localDate';

import type { Reminder } from './reminder';

/** Returns the date on which the wall clock last showed `time`, at or before `now`. */
export function getLatestOccurrenceDate(time: LocalTime, now: Date): LocalDate {
  let date = toLocalDate(now);
  while (combineDateAndTime(date, time) > now) date = addLocalDays(date, -1);
  return date;
}

export function getNextOccurrenceDate(time: LocalTime, now: Date): LocalDate {
  return addLocalDays(getLatestOccurrenceDate(time, now), 1);
}

/** A repeating trigger must not start on such a date: iOS would repeat the shifted time. */
export function isSkippedByDaylightSaving(date: LocalDate, time: LocalTime): boolean {
  return toLocalTime(combineDateAndTime(date, time)) !== time;
}

/**
 * Moves `date` and `fireAt` of a repeating reminder to its latest occurrence at `now`. A trigger
 * that does not follow the wall clock repeats every 24 hours from its first instant.
 */
export function getLatestOccurrence(
  reminder: Reminder,
  now: Date,
  followsWallClock: boolean
): Reminder {
  if (!reminder.repeatsDaily) return reminder;
  if (followsWallClock) {
    const date = getLatestOccurrenceDate(reminder.time, now);
    return { ...reminder, date, fireAt: combineDateAndTime(date, reminder.time).toISOString() };
  }
  const firstFireMs = Date.parse(reminder.fireAt);
  const elapsedDays = Math.max(0, Math.floor((now.getTime() - firstFireMs) / millisecondsInDay));
  return {
    ...reminder,
    date: addLocalDays(reminder.date, elapsedDays),
    fireAt: new Date(firstFireMs + elapsedDays * millisecondsInDay).toISOString(),
  };
}
