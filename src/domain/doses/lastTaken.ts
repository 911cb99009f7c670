import { memoizeByReference } from '@/utils/memoizeByReference';

import { getMonthRecords, listMonthKeys } from '../records/monthlyCollection';
import type { RecordCollections } from '../records/records';
import type { Instant } from '../time/localDate';

import type { DoseLog } from './doseLog';

const indexLastTakenInMonth = memoizeByReference((doseLogs: readonly DoseLog[]) => {
  const instantsByMedicationId = new Map<string, Instant>();
  for (const { medicationId, status, actionAt } of doseLogs) {
    if (status === 'taken' && actionAt > (instantsByMedicationId.get(medicationId) ?? '')) {
      instantsByMedicationId.set(medicationId, actionAt);
    }
  }
  return instantsByMedicationId;
});

export function findLastTakenAt(
  doseLogs: RecordCollections['doseLogs'],
  medicationId: string
): Instant | undefined {
  for (const monthKey of listMonthKeys(doseLogs).reverse()) {
    const takenAt = indexLastTakenInMonth(getMonthRecords(doseLogs, monthKey)).get(medicationId);
    if (takenAt) return takenAt;
  }
  return undefined;
}
