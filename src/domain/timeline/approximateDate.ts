import { endOfMonth } from 'date-fns/endOfMonth';
import { z } from 'zod';

import { FUTURE_DATE_MESSAGE } from '../forms/pastDate';
import { DATE_PRECISIONS } from '../time/dateFormatter';
import {
  MINIMUM_DATE,
  toLocalDate,
  toLocalNoon,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import { localDateSchema } from '../time/timeSchemas';

import type { TimelineEvent } from './timelineEvent';

export type ApproximateDate = Pick<TimelineEvent, 'localDate' | 'datePrecision'>;

const dateInputSchema = z.object({
  precision: z.enum(DATE_PRECISIONS),
  year: z.string(),
  month: z.string(),
  day: z.string(),
});

/** The form value. It keeps the parts that `precision` hides, so switching back restores them. */
export type DateInput = z.infer<typeof dateInputSchema>;

export function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

export function toDateInput({ localDate, datePrecision }: ApproximateDate): DateInput {
  return {
    precision: datePrecision,
    year: getYear(localDate),
    month: localDate.slice(5, 7),
    day: localDate.slice(8, 10),
  };
}

function joinDateParts(input: DateInput): string {
  const month = input.precision === 'year' ? '01' : input.month;
  const day = input.precision === 'day' ? input.day : '01';
  return `${input.year.trim()}-${month}-${day}`;
}

/** Returns the first day that `input` covers, or null when its parts form no supported date. */
export function parseDateInput(input: DateInput): LocalDate | null {
  return localDateSchema.safeParse(joinDateParts(input)).data ?? null;
}

export function createApproximateDateSchema(maximumDate: LocalDate) {
  function getErrorMessage({ precision, year }: DateInput): string {
    if (precision === 'day') return FUTURE_DATE_MESSAGE;
    return year.trim() === getYear(maximumDate)
      ? 'Choose this month or an earlier one.'
      : `Enter a four-digit year from ${getYear(MINIMUM_DATE)} to ${getYear(maximumDate)}.`;
  }

  return dateInputSchema
    .superRefine((input, context) => {
      const localDate = parseDateInput(input);
      if (localDate === null || localDate > maximumDate) context.addIssue(getErrorMessage(input));
    })
    .transform(input => ({ localDate: joinDateParts(input), datePrecision: input.precision }));
}

/** Returns the day, month or year that an approximate date covers. */
export function getCoveredRange({ localDate, datePrecision }: ApproximateDate): DateRange {
  switch (datePrecision) {
    case 'day':
      return { fromDate: localDate, toDate: localDate };
    case 'month':
      return { fromDate: localDate, toDate: toLocalDate(endOfMonth(toLocalNoon(localDate))) };
    case 'year':
      return { fromDate: localDate, toDate: `${getYear(localDate)}-12-31` };
  }
}
