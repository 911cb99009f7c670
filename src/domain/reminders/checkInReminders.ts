import { checkInsAdapter, type RecordCollections } from '../records/records';
import {
  addLocalDays,
  combineDateAndTime,
  listDates,
  type LocalDate,
  type LocalTime,
} from '../time/localDate';

import { getNextOccurrenceDate, isSkippedByDaylightSaving } from './occurrences';
import { MAX_PENDING_REMINDERS, type Reminder } from './reminder';

/** Exceeds the limit, so that a series of one-offs always ends with the request to open the app. */
const PLANNED_DAYS = MAX_PENDING_REMINDERS + 7;

function createCheckInReminder(date: LocalDate, time: LocalTime, repeatsDaily: boolean): Reminder {
  const id = repeatsDaily ? `checkIn/${time}` : `checkIn/${time}/${date}`;
  const fireAt = combineDateAndTime(date, time).toISOString();
  return { id, kind: 'checkIn', fireAt, repeatsDaily, date, time, recordIds: [] };
}

/** Plans a reminder at `time` for each day that has no daily check-in yet. */
export function planCheckInReminders(
  time: LocalTime | null,
  checkIns: RecordCollections['checkIns'],
  now: Date
): Reminder[] {
  if (time === null) return [];
  const fromDate = getNextOccurrenceDate(time, now);
  const toDate = addLocalDays(fromDate, PLANNED_DAYS);
  const checkedInDates = checkInsAdapter
    .listInRange(checkIns, { fromDate, toDate })
    .filter(checkIn => checkIn.type === 'daily')
    .map(checkIn => checkIn.date);

  if (checkedInDates.length === 0 && !isSkippedByDaylightSaving(fromDate, time)) {
    return [createCheckInReminder(fromDate, time, true)];
  }
  return listDates(fromDate, toDate)
    .filter(date => !checkedInDates.includes(date))
    .map(date => createCheckInReminder(date, time, false));
}
