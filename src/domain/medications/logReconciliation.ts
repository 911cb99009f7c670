import { compareStrings, groupBy } from '@/utils/collections';

import type { DoseLog } from '../doses/doseLog';
import { listMedicationLogs } from '../doses/medicationLogs';
import { getDoseAmount, isDoseDay } from '../doses/schedule';
import { toDelete, toUpdate, type RecordChange } from '../records/recordChanges';
import type { RecordCollections } from '../records/records';
import {
  addLocalDays,
  combineDateAndTime,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from '../time/localDate';

import { haveSameDosing, listDoseTimes } from './dosing';
import type { Medication, Regimen } from './medication';
import { getRegimenOnDate } from './regimens';

/** Returns the first date on which the two medications dose differently. */
function findFirstChangedDate(before: Medication, after: Medication): LocalDate | undefined {
  return [...before.regimens, ...after.regimens]
    .flatMap(({ startDate, endDate }) =>
      endDate ? [startDate, addLocalDays(endDate, 1)] : startDate
    )
    .sort()
    .find(date => {
      const oldRegimen = getRegimenOnDate(before, date);
      const newRegimen = getRegimenOnDate(after, date);
      return oldRegimen && newRegimen
        ? !haveSameDosing(oldRegimen, newRegimen)
        : oldRegimen !== newRegimen;
    });
}

/**
 * Maps the sorted `loggedTimes` of one day to distinct times. While the number of times is
 * unchanged, each keeps its index. Otherwise a time that still exists stays, and the others take
 * the unlogged new times in order.
 */
function mapLoggedTimes(
  loggedTimes: readonly LocalTime[],
  oldTimes: readonly LocalTime[],
  newTimes: readonly LocalTime[]
): LocalTime[] {
  if (oldTimes.length === newTimes.length && loggedTimes.every(time => oldTimes.includes(time))) {
    return loggedTimes.map(time => newTimes[oldTimes.indexOf(time)] ?? time);
  }
  const unloggedTimes = newTimes.filter(time => !loggedTimes.includes(time));
  return loggedTimes.map(time =>
    newTimes.includes(time) ? time : (unloggedTimes.shift() ?? time)
  );
}

function indexNewTimes(
  dayLogs: readonly DoseLog[],
  oldRegimen: Regimen | null,
  newRegimen: Regimen
): Map<DoseLog, LocalTime | undefined> {
  const scheduledLogs = dayLogs
    .filter(log => log.scheduledAt !== null)
    .sort((left, right) => compareStrings(left.time, right.time));
  const newTimes = listDoseTimes(newRegimen);
  // When the logs outnumber the new times, a missed log must not displace an answered one.
  const mappedLogs =
    scheduledLogs.length > newTimes.length
      ? scheduledLogs.filter(log => log.status !== 'missed' || newTimes.includes(log.time))
      : scheduledLogs;
  const times = mapLoggedTimes(
    mappedLogs.map(log => log.time),
    oldRegimen ? listDoseTimes(oldRegimen) : [],
    newTimes
  );
  return new Map(mappedLogs.map((log, index) => [log, times[index]]));
}

interface DayChange {
  oldRegimen: Regimen | null;
  newRegimen: Regimen;
  /** Whether Today can still list the doses of this day as due. */
  isRecent: boolean;
}

function planDayUpdates(
  dayLogs: readonly DoseLog[],
  { oldRegimen, newRegimen, isRecent }: DayChange,
  now: Date
): RecordChange<DoseLog>[] {
  const newTimes = indexNewTimes(dayLogs, oldRegimen, newRegimen);
  return dayLogs.flatMap(log => {
    const time = newTimes.get(log) ?? log.time;
    const hasOldAmount = oldRegimen && log.amount === getDoseAmount(oldRegimen, log.date, log.time);
    const amount = hasOldAmount ? getDoseAmount(newRegimen, log.date, time) : log.amount;
    if (log.status === 'missed' && !newRegimen.times.includes(time)) return toDelete(log);
    if (isRecent && time !== log.time) {
      const scheduledAt = combineDateAndTime(log.date, time).toISOString();
      // A missed dose is unanswered, so it is due again if its new time is after `now`.
      const isDueAgain = log.status === 'missed' && scheduledAt > now.toISOString();
      return isDueAgain ? toDelete(log) : toUpdate(log, { amount, time, scheduledAt }, now);
    }
    return amount === log.amount ? [] : toUpdate(log, { amount }, now);
  });
}

/**
 * Adjusts the logs of a medication whose regimens change from `before` to `after`:
 * - a missed log is deleted when its dose is no longer scheduled;
 * - a log that still has the old amount gets the new one;
 * - logs since yesterday move to the new times, so a taken dose is never due again.
 */
export function planLogReconciliation(
  doseLogs: RecordCollections['doseLogs'],
  before: Medication,
  after: Medication,
  now: Date
): RecordChange<DoseLog>[] {
  const fromDate = findFirstChangedDate(before, after);
  if (fromDate === undefined) return [];
  const yesterday = addLocalDays(toLocalDate(now), -1);
  // After westward travel a log can be dated tomorrow.
  const toDate = addLocalDays(toLocalDate(now), 1);
  const logs = listMedicationLogs(doseLogs, before.id, { fromDate, toDate });

  return [...groupBy(logs, log => log.date)].flatMap(([date, dayLogs]) => {
    const oldRegimen = getRegimenOnDate(before, date);
    const newRegimen = getRegimenOnDate(after, date);
    if (oldRegimen === newRegimen) return [];
    const isObsolete = (log: DoseLog) =>
      log.status === 'missed' && !(newRegimen && isDoseDay(newRegimen, date));
    const deletions = dayLogs.filter(isObsolete).map(toDelete);
    if (!newRegimen) return deletions;
    const keptLogs = dayLogs.filter(log => !isObsolete(log));
    const dayChange = { oldRegimen, newRegimen, isRecent: date >= yesterday };
    return [...deletions, ...planDayUpdates(keptLogs, dayChange, now)];
  });
}
