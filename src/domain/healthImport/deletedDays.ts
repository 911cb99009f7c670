import { eventsAdapter, type RecordCollections } from '../records/records';
import type { DailySample } from '../samples/dailySample';
import type { LocalDate } from '../time/localDate';

/** Omits the samples of `deletedDates`, except on a day that Undo or a manual import has restored. */
export function omitDeletedDays(
  samples: readonly DailySample[],
  deletedDates: readonly LocalDate[],
  events: RecordCollections['events']
): DailySample[] {
  return samples.filter(
    ({ localDate }) =>
      !deletedDates.includes(localDate) ||
      eventsAdapter.listOnDate(events, localDate).some(event => event.kind === 'imported')
  );
}
