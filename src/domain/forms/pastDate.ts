import type { LocalDate } from '../time/localDate';
import { localDateSchema } from '../time/timeSchemas';

export const FUTURE_DATE_MESSAGE = 'Choose today or an earlier day.';

/** After westward travel `savedDate` can be later than `today`; its record stays editable. */
export function getMaximumEntryDate(today: LocalDate, savedDate: LocalDate | undefined): LocalDate {
  return savedDate !== undefined && savedDate > today ? savedDate : today;
}

export function createPastDateSchema(maximumDate: LocalDate) {
  return localDateSchema.refine(date => date <= maximumDate, FUTURE_DATE_MESSAGE);
}
