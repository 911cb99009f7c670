import { getDoseKey } from '../doses/doseLog';
import { createDoseLog } from '../doses/doseRecording';
import { getMissedDoseCutoff, listMissedDoses } from '../doses/missedDoses';
import { listScheduledDoses, type ScheduledDose } from '../doses/schedule';
import { toInsert, type RecordChanges } from '../records/recordChanges';
import { doseLogsAdapter, type RecordCollections } from '../records/records';
import { toLocalDate, type Instant } from '../time/localDate';

import { planLogReconciliation } from './logReconciliation';
import type { Medication } from './medication';
import { planMedicationEvents, type EventContext } from './medicationEvents';
import { convertSupplyCount } from './supply';

export interface MedicationContext extends EventContext {
  /** Doses scheduled at or before this instant have been scanned for missed doses. */
  missedDoseCutoffAt: Instant;
}

function isDoseScheduled(medication: Medication, dose: ScheduledDose): boolean {
  return listScheduledDoses(medication, dose.date, dose.date).some(
    other => getDoseKey(other) === getDoseKey(dose)
  );
}

/**
 * Whether the unanswered `dose` must be logged as missed now, because no scan of `medication`
 * will find it. A stop withdraws today's doses, unless their 12 hours are over.
 */
function isMissedAtUpdate(dose: ScheduledDose, medication: Medication, now: Date): boolean {
  return medication.status === 'stopped'
    ? dose.date < toLocalDate(now) || dose.scheduledAt <= getMissedDoseCutoff(now)
    : dose.scheduledAt <= medication.trackingStartedAt;
}

/** Applies `fields` to `before`, with the matching changes to its events and dose logs. */
export function planMedicationUpdate(
  records: RecordCollections,
  before: Medication,
  fields: Partial<Medication>,
  context: MedicationContext
): RecordChanges {
  const { now, missedDoseCutoffAt } = context;
  const edited = { ...before, ...fields };
  const logChanges = planLogReconciliation(records.doseLogs, before, edited, now);
  const overdueDoses = listMissedDoses(
    { ...before, regimens: edited.regimens, status: 'active' },
    doseLogsAdapter.applyChanges(records.doseLogs, logChanges),
    missedDoseCutoffAt,
    now.toISOString()
  );

  // A past dose that this update adds was never due, so tracking restarts after it.
  const lastAddedDose = overdueDoses.filter(dose => !isDoseScheduled(before, dose)).pop();
  const after = {
    ...edited,
    updatedAt: now.toISOString(),
    trackingStartedAt:
      fields.trackingStartedAt ?? lastAddedDose?.scheduledAt ?? before.trackingStartedAt,
    supplyCount: convertSupplyCount(before, edited),
  };
  const missedLogs = overdueDoses
    .filter(dose => isDoseScheduled(before, dose) && isMissedAtUpdate(dose, after, now))
    .map(dose => createDoseLog(dose, 'missed', context));

  return {
    medications: [{ before, after }],
    doseLogs: [...logChanges, ...missedLogs.map(toInsert)],
    ...planMedicationEvents(records, before, after, context),
  };
}
