import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import type { Medication } from '../medications/medication';
import type { ChangeContext } from '../records/changeContext';
import { toDelete, toInsert, toUpdate, type RecordChanges } from '../records/recordChanges';
import { doseLogsAdapter, type RecordCollections } from '../records/records';
import { toLocalDate, type DateRange, type Instant } from '../time/localDate';

import type { DoseLog } from './doseLog';
import { createDoseLog } from './doseRecording';
import type { ScheduledDose } from './schedule';
import type { DoseRecords } from './unansweredDoses';
import { iterateUnloggedDoses } from './upcomingDoses';

const MISSED_AFTER_HOURS = 12;

/** Returns the latest scheduled instant that counts as missed at `now`. */
export function getMissedDoseCutoff(now: Date): Instant {
  return subHours(now, MISSED_AFTER_HOURS).toISOString();
}

/**
 * Returns the instant with the wall-clock time that `cutoffAt` had at `timezoneOffset`. Doses
 * follow the wall clock, so after eastward travel unscanned ones would fall before a fixed cutoff.
 */
export function convertCutoffToLocalZone(cutoffAt: Instant, timezoneOffset: number): Instant {
  const cutoff = new Date(cutoffAt);
  return addMinutes(cutoff, cutoff.getTimezoneOffset() - timezoneOffset).toISOString();
}

function toDateRange(startAt: Instant, endAt: Instant): DateRange {
  return { fromDate: toLocalDate(new Date(startAt)), toDate: toLocalDate(new Date(endAt)) };
}

/** Lists the unlogged, tracked doses scheduled after `previousCutoffAt` and up to `cutoffAt`. */
export function listMissedDoses(
  medication: Medication,
  doseLogs: RecordCollections['doseLogs'],
  previousCutoffAt: Instant,
  cutoffAt: Instant
): ScheduledDose[] {
  const { trackingStartedAt } = medication;
  const startAt = trackingStartedAt > previousCutoffAt ? trackingStartedAt : previousCutoffAt;
  return [...iterateUnloggedDoses(medication, doseLogs, toDateRange(startAt, cutoffAt))].filter(
    ({ scheduledAt }) => scheduledAt > startAt && scheduledAt <= cutoffAt
  );
}

/** Returns the logs for the doses missed since `previousCutoffAt`, and the next scan's cutoff. */
export function planMissedDoseScan(
  { medications, doseLogs }: DoseRecords,
  previousCutoffAt: Instant,
  context: ChangeContext
): { cutoffAt: Instant; changes: RecordChanges } {
  const now = context.now.toISOString();

  // A cutoff in the future comes from a clock that was set ahead, and so do the missed logs up to it.
  if (previousCutoffAt > now) {
    const futureLogs = doseLogsAdapter
      .listInRange(doseLogs, toDateRange(now, previousCutoffAt))
      .filter(log => log.status === 'missed' && log.scheduledAt !== null && log.scheduledAt > now);
    return { cutoffAt: now, changes: { doseLogs: futureLogs.map(toDelete) } };
  }

  const cutoffAt = getMissedDoseCutoff(context.now);
  if (cutoffAt <= previousCutoffAt) return { cutoffAt: previousCutoffAt, changes: {} };

  const missedLogs = medications
    .flatMap(medication => listMissedDoses(medication, doseLogs, previousCutoffAt, cutoffAt))
    .map(dose => createDoseLog(dose, 'missed', context));
  return { cutoffAt, changes: { doseLogs: missedLogs.map(toInsert) } };
}

/**
 * Removes the answer from `log`. No later scan revisits a dose at or before `cutoffAt`, so such a
 * dose returns to missed instead of leaving the adherence figures.
 */
export function planAnswerRemoval(
  log: DoseLog,
  medication: Medication,
  cutoffAt: Instant | null,
  now: Date
): RecordChanges {
  const { scheduledAt } = log;
  const isAlreadyScanned =
    scheduledAt !== null &&
    cutoffAt !== null &&
    scheduledAt > medication.trackingStartedAt &&
    scheduledAt <= cutoffAt;
  return {
    doseLogs: [isAlreadyScanned ? toUpdate(log, { status: 'missed' }, now) : toDelete(log)],
  };
}
