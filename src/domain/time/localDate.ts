import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

/** A calendar day without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;
/** A calendar month, as `YYYY-MM`. */
export type MonthKey = string;
/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export type Instant = string;

/** Both bounds are inclusive. */
export interface DateRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}

export const MINIMUM_DATE: LocalDate = '1900-01-01';
export const MAXIMUM_DATE: LocalDate = '2199-12-31';
/** A Sunday on which no time zone changes its offset. */
export const REFERENCE_SUNDAY: LocalDate = '2023-01-08';

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** Returns the calendar day of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return `${instant.getFullYear()}-${padTwoDigits(instant.getMonth() + 1)}-${padTwoDigits(instant.getDate())}`;
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toLocalTime(instant: Date): LocalTime {
  return `${padTwoDigits(instant.getHours())}:${padTwoDigits(instant.getMinutes())}`;
}

/**
 * Returns the instant at which the device's clock shows `time` on `date`. A time that daylight
 * saving skips moves forward by the gap; a repeated time resolves to its first occurrence.
 */
export function combineDateAndTime(date: LocalDate, time: LocalTime): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    Number(time.slice(0, 2)),
    Number(time.slice(3, 5))
  );
}

/** Returns noon on `date`, which stays on that day under any change of UTC offset. */
export function toLocalNoon(date: LocalDate): Date {
  return combineDateAndTime(date, '12:00');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toLocalNoon(date), dayCount));
}

/** Returns `toDate` minus `fromDate` in calendar days; negative when `toDate` is earlier. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  // A date-only ISO string parses as UTC, where every day has the same length.
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

/** Returns the number of days in a range, counting both bounds. */
export function countRangeDays({ fromDate, toDate }: DateRange): number {
  return countDaysBetween(fromDate, toDate) + 1;
}

/** Returns the weekday of `date`, with 0 for Sunday. */
export function getWeekday(date: LocalDate): number {
  return toLocalNoon(date).getDay();
}

/** Lists every day from `fromDate` to `toDate` inclusive; empty when `toDate` is earlier. */
export function listDates(fromDate: LocalDate, toDate: LocalDate): LocalDate[] {
  if (toDate < fromDate) return [];
  return eachDayOfInterval({ start: toLocalNoon(fromDate), end: toLocalNoon(toDate) }).map(
    toLocalDate
  );
}

/** Returns the range of `dayCount` days that ends on `toDate`. */
export function getTrailingRange(toDate: LocalDate, dayCount: number): DateRange {
  return { fromDate: addLocalDays(toDate, 1 - dayCount), toDate };
}

export function getMonthKey(date: LocalDate): MonthKey {
  return date.slice(0, 7);
}

export function addLocalMonths(monthKey: MonthKey, monthCount: number): MonthKey {
  const monthIndex =
    Number(monthKey.slice(0, 4)) * 12 + Number(monthKey.slice(5, 7)) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${padTwoDigits((monthIndex % 12) + 1)}`;
}
