import { doseLogsAdapter, type RecordCollections } from '../records/records';
import type { LocalDate, LocalTime } from '../time/localDate';

import { getDoseKey, indexScheduledLogs, isDoseAnswered, type DoseLog } from './doseLog';
import { listAllScheduledDoses, type ScheduledDose } from './schedule';

export type DoseRecords = Pick<RecordCollections, 'medications' | 'doseLogs'>;

/** The doses of one or more medications at one wall-clock time. */
export interface DoseSlot {
  medicationIds: readonly string[];
  date: LocalDate;
  time: LocalTime;
}

export function findDoseLog(
  doseLogs: DoseRecords['doseLogs'],
  dose: Pick<DoseLog, 'medicationId' | 'date' | 'time'>
): DoseLog | undefined {
  return indexScheduledLogs(doseLogsAdapter.listOnDate(doseLogs, dose.date)).get(getDoseKey(dose));
}

/** Lists the doses of a slot that are still scheduled and neither taken nor skipped. */
export function listUnansweredDoses(
  { medicationIds, date, time }: DoseSlot,
  records: DoseRecords
): ScheduledDose[] {
  const medications = records.medications.filter(({ id }) => medicationIds.includes(id));
  return listAllScheduledDoses(medications, date, date).filter(
    dose => dose.time === time && !isDoseAnswered(findDoseLog(records.doseLogs, dose))
  );
}
