import { format } from 'date-fns/format';

import {
  addLocalDays,
  combineDateAndTime,
  REFERENCE_SUNDAY,
  toLocalNoon,
  toLocalTime,
  type Instant,
  type LocalDate,
  type LocalTime,
  type MonthKey,
} from './localDate';

export const DATE_PRECISIONS = ['day', 'month', 'year'] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

export interface LocalePreferences {
  isMonthBeforeDay: boolean;
  uses24HourClock: boolean;
  /** 0 for Sunday. */
  firstWeekday: number;
  /** ISO 3166-1 alpha-2, or null when the device reports none. */
  regionCode: string | null;
}

export interface DateFormatter {
  /** "8 Jan 2027"; "Jan 2027" or "2027" at a lower `precision`. */
  formatDate: (date: LocalDate, precision?: DatePrecision) => string;
  /** "8 Jan" */
  formatDayAndMonth: (date: LocalDate) => string;
  /** "Fri 8 Jan" */
  formatShortDay: (date: LocalDate) => string;
  /** "Friday 8 January" */
  formatLongDay: (date: LocalDate) => string;
  /** "Friday 8 January 2027" */
  formatFullDate: (date: LocalDate) => string;
  /** "Fri 8" */
  formatWeekdayAndDay: (date: LocalDate) => string;
  /** "January 2027" */
  formatMonth: (monthKey: MonthKey) => string;
  /** "Jan" */
  formatShortMonth: (monthKey: MonthKey) => string;
  /** "Friday" for 5 */
  formatWeekday: (weekday: number) => string;
  /** "Fri" for 5 */
  formatShortWeekday: (weekday: number) => string;
  /** "20:00" or "8:00 PM" */
  formatTime: (time: LocalTime) => string;
  /** The wall-clock time of `instant` in the device's time zone. */
  formatInstantTime: (instant: Instant) => string;
  /** The seven weekdays, starting with the device's first. */
  orderedWeekdays: readonly number[];
}

export function createDateFormatter(preferences: LocalePreferences): DateFormatter {
  const { isMonthBeforeDay, uses24HourClock, firstWeekday } = preferences;
  const datePatterns: Record<DatePrecision, string> = {
    day: isMonthBeforeDay ? 'MMM d, yyyy' : 'd MMM yyyy',
    month: 'MMM yyyy',
    year: 'yyyy',
  };
  const formatPattern = (date: LocalDate, pattern: string) => format(toLocalNoon(date), pattern);
  const formatTime = (time: LocalTime) =>
    uses24HourClock ? time : format(combineDateAndTime(REFERENCE_SUNDAY, time), 'h:mm a');

  return {
    formatDate: (date, precision = 'day') => formatPattern(date, datePatterns[precision]),
    formatDayAndMonth: date => formatPattern(date, isMonthBeforeDay ? 'MMM d' : 'd MMM'),
    formatShortDay: date => formatPattern(date, isMonthBeforeDay ? 'EEE, MMM d' : 'EEE d MMM'),
    formatLongDay: date => formatPattern(date, isMonthBeforeDay ? 'EEEE, MMMM d' : 'EEEE d MMMM'),
    formatFullDate: date =>
      formatPattern(date, isMonthBeforeDay ? 'EEEE, MMMM d, yyyy' : 'EEEE d MMMM yyyy'),
    formatWeekdayAndDay: date => formatPattern(date, 'EEE d'),
    formatMonth: monthKey => formatPattern(`${monthKey}-01`, 'MMMM yyyy'),
    formatShortMonth: monthKey => formatPattern(`${monthKey}-01`, 'MMM'),
    formatWeekday: weekday => formatPattern(addLocalDays(REFERENCE_SUNDAY, weekday), 'EEEE'),
    formatShortWeekday: weekday => formatPattern(addLocalDays(REFERENCE_SUNDAY, weekday), 'EEE'),
    formatTime,
    formatInstantTime: instant => formatTime(toLocalTime(new Date(instant))),
    orderedWeekdays: Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7),
  };
}
