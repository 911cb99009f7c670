import { compareStrings } from '@/utils/collections';

import { findDailyCheckIn } from '../checkIns/checkInChanges';
import type { DoseLog } from '../doses/doseLog';
import type { Medication } from '../medications/medication';
import { doseLogsAdapter, eventsAdapter, type RecordCollections } from '../records/records';
import type { LocalDate } from '../time/localDate';
import type { EntrySources } from '../timeline/entrySources';
import { compareEvents } from '../timeline/eventOrder';
import { resolveTimelineEntry, type TimelineEntry } from '../timeline/timelineEntry';

/** Lists the dose logs of `date` with their medications, ordered by time. */
export function listDayDoses(
  doseLogs: RecordCollections['doseLogs'],
  medications: readonly Medication[],
  date: LocalDate
): { log: DoseLog; medication: Medication }[] {
  return doseLogsAdapter
    .listOnDate(doseLogs, date)
    .sort((left, right) => compareStrings(left.time, right.time))
    .flatMap(log => {
      const medication = medications.find(({ id }) => id === log.medicationId);
      return medication ? { log, medication } : [];
    });
}

/** Lists the entries dated exactly `date`, other than its daily check-in, ordered by time. */
export function listDayEntries(
  events: RecordCollections['events'],
  sources: EntrySources,
  date: LocalDate
): TimelineEntry[] {
  const dailyCheckInId = findDailyCheckIn(sources.checkIns, date)?.id;
  return eventsAdapter
    .listOnDate(events, date)
    .filter(event => event.datePrecision === 'day' && event.refId !== dailyCheckInId)
    .sort(compareEvents)
    .map(event => resolveTimelineEntry(event, sources));
}
