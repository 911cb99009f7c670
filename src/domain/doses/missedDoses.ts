import { subHours } from 'date-fns/subHours';

import type { Medication } from '../medications/medication';
import { toDelete, toUpdate, type RecordChanges } from '../records/recordChanges';
import { toLocalDate, type Instant } from '../time/localDate';

import { getDoseKey, indexScheduledLogs, type DoseLog } from './doseLog';
import { listScheduledDoses, type ScheduledDose } from './schedule';

const MISSED_AFTER_HOURS = 12;

/** Returns the latest scheduled instant that counts as missed at `now`. */
export function getMissedDoseCutoff(now: Date): Instant {
  return subHours(now, MISSED_AFTER_HOURS).toISOString();
}

interface MissedDoseScan {
  medications: readonly Medication[];
  /** Must include every log dated between the two cutoffs. */
  doseLogs: readonly DoseLog[];
  previousCutoffAt: Instant;
  cutoffAt: Instant;
}

/** Lists the unlogged, tracked doses scheduled after `previousCutoffAt` and up to `cutoffAt`. */
export function listMissedDoses({
  medications,
  doseLogs,
  previousCutoffAt,
  cutoffAt,
}: MissedDoseScan): ScheduledDose[] {
  const logsByKey = indexScheduledLogs(doseLogs);
  const toDate = toLocalDate(new Date(cutoffAt));
  return medications.flatMap(medication => {
    const { trackingStartedAt } = medication;
    const startAt = trackingStartedAt > previousCutoffAt ? trackingStartedAt : previousCutoffAt;
    return listScheduledDoses(medication, toLocalDate(new Date(startAt)), toDate).filter(
      dose =>
        dose.scheduledAt > startAt &&
        dose.scheduledAt <= cutoffAt &&
        !logsByKey.has(getDoseKey(dose))
    );
  });
}

/**
 * Removes her answer from `log`. No later scan revisits a dose at or before `cutoffAt`, so such a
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
