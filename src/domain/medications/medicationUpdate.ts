import { getDoseKey } from '../doses/doseLog';
import { listScheduledDoses } from '../doses/schedule';
import type { RecordChanges } from '../records/recordChanges';
import type { RecordCollections } from '../records/records';
import { addLocalDays, toLocalDate, type LocalDate } from '../time/localDate';

import { planLogReconciliation } from './logReconciliation';
import type { Medication } from './medication';
import { planMedicationEvents, type MedicationContext } from './medicationEvents';
import { convertSupplyCount } from './supply';

/** The missed-dose scan runs on each open and at midnight, so it has passed any older dose. */
const UNSCANNED_DAY_COUNT = 2;

/** Whether `after` schedules a recent dose that `before` did not, which must not become missed. */
function isRescheduled(before: Medication, after: Medication, today: LocalDate): boolean {
  const fromDate = addLocalDays(today, -UNSCANNED_DAY_COUNT);
  const oldKeys = listScheduledDoses(before, fromDate, today).map(getDoseKey);
  return listScheduledDoses(after, fromDate, today).some(
    dose => !oldKeys.includes(getDoseKey(dose))
  );
}

/** Applies `fields` to `before`, with the matching changes to its events and dose logs. */
export function planMedicationUpdate(
  records: RecordCollections,
  before: Medication,
  fields: Partial<Medication>,
  context: MedicationContext
): RecordChanges {
  const { now } = context;
  const edited = { ...before, ...fields };
  const updatedAt = now.toISOString();
  const after = {
    ...edited,
    updatedAt,
    trackingStartedAt: isRescheduled(before, edited, toLocalDate(now))
      ? updatedAt
      : edited.trackingStartedAt,
    supplyCount: convertSupplyCount(before, edited),
  };
  return {
    medications: [{ before, after }],
    doseLogs: planLogReconciliation(records.doseLogs, before, after, now),
    ...planMedicationEvents(records, before, after, context),
  };
}
