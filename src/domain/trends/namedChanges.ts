import { compareStrings } from '@/utils/collections';

import { toCourseDate } from '../medications/courseDates';
import type { Medication } from '../medications/medication';
import { listRegimenChanges, type RegimenChange } from '../medications/regimenChanges';
import type { DateFormatter } from '../time/dateFormatter';
import { addLocalDays, type DateRange, type LocalDate } from '../time/localDate';

export interface NamedChange extends RegimenChange {
  medicationName: string;
  /** False when `date` stands for a whole year, so that no day is before or after it. */
  hasExactDate: boolean;
}

/** Lists the starts, changes and stops in `range`, oldest first, for both Trends and the summary. */
export function listNamedChanges(
  medications: readonly Medication[],
  { fromDate, toDate }: DateRange,
  formatter: DateFormatter
): NamedChange[] {
  return medications
    .flatMap(medication =>
      listRegimenChanges(medication, formatter)
        .filter(({ date }) => date >= fromDate && date <= toDate)
        .map(change => ({
          ...change,
          medicationName: medication.name,
          hasExactDate: toCourseDate(medication, change.date).datePrecision === 'day',
        }))
    )
    .sort((left, right) => compareStrings(left.date, right.date));
}

/** A stop is dated on the last day of use, so it takes effect on the next day. */
export function getEffectiveDate({ kind, date }: RegimenChange): LocalDate {
  return kind === 'stopped' ? addLocalDays(date, 1) : date;
}
