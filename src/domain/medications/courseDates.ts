import type { DateFormatter } from '../time/dateFormatter';
import type { LocalDate } from '../time/localDate';
import { getYear, type ApproximateDate } from '../timeline/approximateDate';

import type { Medication } from './medication';
import { getFirstRegimen } from './regimens';

/** Returns a start, change or end date of `medication` at its entered precision. */
export function toCourseDate(medication: Medication, date: LocalDate): ApproximateDate {
  const isYearStart = date.endsWith('-01-01') && date === getFirstRegimen(medication).startDate;
  const isYearEnd =
    date.endsWith('-12-31') && !medication.regimens.some(({ startDate }) => startDate === date);
  return medication.hasYearOnlyDates && (isYearStart || isYearEnd)
    ? { localDate: `${getYear(date)}-01-01`, datePrecision: 'year' }
    : { localDate: date, datePrecision: 'day' };
}

/** "4 Jan 2027", or "1997" for a date that stands for its year. */
export function formatCourseDate(
  medication: Medication,
  date: LocalDate,
  { formatDate }: DateFormatter
): string {
  return formatDate(date, toCourseDate(medication, date).datePrecision);
}
