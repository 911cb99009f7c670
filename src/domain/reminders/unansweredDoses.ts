import { getDoseKey, indexScheduledLogs, isDoseAnswered } from '../doses/doseLog';
import { listAllScheduledDoses, type ScheduledDose } from '../doses/schedule';
import { doseLogsAdapter, type RecordCollections } from '../records/records';

import type { Reminder } from './reminder';

export type DoseRecords = Pick<RecordCollections, 'medications' | 'doseLogs'>;

/** Lists the doses of a reminder that are still scheduled and neither taken nor skipped. */
export function listUnansweredDoses(
  { recordIds, date, time }: Pick<Reminder, 'recordIds' | 'date' | 'time'>,
  records: DoseRecords
): ScheduledDose[] {
  const medications = records.medications.filter(({ id }) => recordIds.includes(id));
  const logsByKey = indexScheduledLogs(doseLogsAdapter.listOnDate(records.doseLogs, date));
  return listAllScheduledDoses(medications, date, date).filter(
    dose => dose.time === time && !isDoseAnswered(logsByKey.get(getDoseKey(dose)))
  );
}
