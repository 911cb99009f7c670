import type { LocalDate } from '../../time/localDate';
import { ImportError } from '../ImportError';
import { parseIsoDatePrefix } from '../isoDate';

type FieldOrder = 'day_first' | 'month_first';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME_SUFFIX = /[t ]\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
/** Digits or a month name. Ordinal suffixes such as "th" are too short to match. */
const DATE_FIELD = /\d+|[a-z]{3,}/g;
const DOTTED_DATE = /^\d+\.\s*\d+\./;
/** Spreadsheets read a two-digit year from this value upwards as 19xx. */
const TWO_DIGIT_YEAR_PIVOT = 70;

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return `${Number(year) < TWO_DIGIT_YEAR_PIVOT ? 20 : 19}${year}`;
}

function findMonthNumber(field: string): number {
  return MONTH_PREFIXES.indexOf(field.slice(0, 3)) + 1;
}

function buildDate(year: string, month: string, day: string): LocalDate | null {
  if (day.length > 2) return null;
  const monthNumber = String(findMonthNumber(month) || month);
  return parseIsoDatePrefix(
    `${expandYear(year)}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`
  );
}

function parseDate(text: string, fieldOrder: FieldOrder): LocalDate | null {
  const fields = text
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(COMPACT_DATE, '$1-$2-$3')
    .match(DATE_FIELD);
  if (fields?.length !== 3) return null;

  const [first, second = '', third = ''] = fields;
  if (findMonthNumber(first)) return buildDate(third, first, second);
  if (first.length === 4) return buildDate(first, second, third);
  // No spreadsheet locale writes the month first with full stops.
  const isDayFirst =
    fieldOrder === 'day_first' || findMonthNumber(second) > 0 || DOTTED_DATE.test(text);
  return isDayFirst ? buildDate(third, second, first) : buildDate(third, first, second);
}

/**
 * Parses a column of dates; an invalid cell gives null. One order of day and month applies to the
 * whole column, so a single "25/03/2024" disambiguates "01/02/2024".
 *
 * @throws ImportError when no cell is a date, or when the cells fit both orders or need both.
 */
export function parseDateColumn(texts: readonly string[]): (LocalDate | null)[] {
  const dayFirstDates = texts.map(text => parseDate(text, 'day_first'));
  const monthFirstDates = texts.map(text => parseDate(text, 'month_first'));
  const needsDayFirst = dayFirstDates.some((date, index) => date && !monthFirstDates[index]);
  const needsMonthFirst = monthFirstDates.some((date, index) => date && !dayFirstDates[index]);
  if (needsDayFirst !== needsMonthFirst) return needsDayFirst ? dayFirstDates : monthFirstDates;

  const ambiguousIndex = dayFirstDates.findIndex((date, index) => date !== monthFirstDates[index]);
  if (ambiguousIndex >= 0) {
    throw new ImportError(
      'ambiguous_dates',
      `the date at index ${ambiguousIndex} has no determinable day and month order`,
      texts[ambiguousIndex]
    );
  }
  const firstText = texts.find(text => text !== '');
  if (firstText && dayFirstDates.every(date => date === null)) {
    throw new ImportError('invalid_dates', `0 of ${texts.length} cells are dates`, firstText);
  }
  return dayFirstDates;
}
