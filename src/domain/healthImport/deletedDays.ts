import { type RecordCollections } from '../records/records';
import type { DailySample } from '../samples/dailySample';
import type { LocalDate } from '../time/localDate';
import { hasImportedEvent } from '../timeline/eventQueries';

/** Omits the samples of `deletedDates`, except on a day restored by Undo or a manual import. */
export function omitDeletedDays(
  samples: readonly DailySample[],
  deletedDates: readonly LocalDate[],
  events: RecordCollections['events']
): DailySample[] {
  return samples.filter(
    ({ localDate }) => !deletedDates.includes(localDate) || hasImportedEvent(events, localDate)
  );
}
