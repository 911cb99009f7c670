import {
  addLocalDays,
  combineDateAndTime,
  countDaysBetween,
  getTrailingRange,
  toLocalDate,
  type DateRange,
  type Instant,
  type LocalDate,
} from '../time/localDate';

export const MAXIMUM_IMPORT_DAYS = 365;
const BATCH_DAYS = 30;
/** A watch can deliver its samples days after it recorded them. */
const REREAD_DAYS = 7;

/** Returns the days since `lastImportAt`, plus the `REREAD_DAYS` that end on its day. */
export function getAutomaticImportRange(lastImportAt: Instant | null, today: LocalDate): DateRange {
  const lastImportDate = lastImportAt === null ? today : toLocalDate(new Date(lastImportAt));
  const elapsedDays = Math.max(0, countDaysBetween(lastImportDate, today));
  return getTrailingRange(today, Math.min(elapsedDays + REREAD_DAYS, MAXIMUM_IMPORT_DAYS));
}

/** Also drops the day of `historyStart`, whose partial total could replace a complete one. */
export function limitToReadableDays(range: DateRange, historyStart: Date | null): DateRange {
  if (historyStart === null) return range;
  const firstReadableDate = addLocalDays(toLocalDate(historyStart), 1);
  return firstReadableDate > range.fromDate ? { ...range, fromDate: firstReadableDate } : range;
}

/** Splits `range` into consecutive ranges of at most `BATCH_DAYS`, oldest first. */
export function splitIntoBatches(range: DateRange): DateRange[] {
  const batches: DateRange[] = [];
  for (let date = range.fromDate; date <= range.toDate; date = addLocalDays(date, BATCH_DAYS)) {
    const lastDate = addLocalDays(date, BATCH_DAYS - 1);
    batches.push({ fromDate: date, toDate: lastDate < range.toDate ? lastDate : range.toDate });
  }
  return batches;
}

/** Adds a day on each side, so that a sleep session that crosses a bound is read whole. */
export function getReadInterval({ fromDate, toDate }: DateRange): { from: Date; to: Date } {
  return {
    from: combineDateAndTime(addLocalDays(fromDate, -1), '00:00'),
    to: combineDateAndTime(addLocalDays(toDate, 2), '00:00'),
  };
}
