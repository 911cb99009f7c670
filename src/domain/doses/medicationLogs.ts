import { compareStrings, groupBy } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoizeByReference';

import { getMonthRecords, listMonthKeys } from '../records/monthlyCollection';
import { doseLogsAdapter, type RecordCollections } from '../records/records';
import { getMonthKey, listDates, type DateRange, type LocalDate } from '../time/localDate';

import type { DoseLog, DoseStatus } from './doseLog';

/** `partial` is a day on which some doses were taken and others were not. */
export type DayStatus = DoseStatus | 'partial' | 'none';

/** Lists the logs of one medication in `range`, oldest first. */
export function listMedicationLogs(
  doseLogs: RecordCollections['doseLogs'],
  medicationId: string,
  range: DateRange
): DoseLog[] {
  return doseLogsAdapter
    .listInRange(doseLogs, range)
    .filter(log => log.medicationId === medicationId);
}

const getMedicationIds = memoizeByReference(
  (monthLogs: readonly DoseLog[]) => new Set(monthLogs.map(log => log.medicationId))
);

/** Lists at most `limit` logs up to `toDate`, newest first, reading only the months it needs. */
export function listLatestLogs(
  doseLogs: RecordCollections['doseLogs'],
  medicationId: string,
  toDate: LocalDate,
  limit: number
): DoseLog[] {
  const logs: DoseLog[] = [];
  const monthKeys = listMonthKeys(doseLogs).filter(monthKey => monthKey <= getMonthKey(toDate));
  for (const monthKey of monthKeys.reverse()) {
    if (logs.length >= limit) break;
    const monthLogs = getMonthRecords(doseLogs, monthKey);
    if (!getMedicationIds(monthLogs).has(medicationId)) continue;
    for (const log of monthLogs) {
      if (log.medicationId === medicationId && log.date <= toDate) logs.push(log);
    }
  }
  return logs
    .sort((left, right) => compareStrings(right.date + right.time, left.date + left.time))
    .slice(0, limit);
}

function getDayStatus(dayLogs: readonly DoseLog[]): DayStatus {
  const statuses = new Set(dayLogs.map(log => log.status));
  if (statuses.has('taken')) return statuses.size === 1 ? 'taken' : 'partial';
  if (statuses.has('missed')) return 'missed';
  return statuses.has('skipped') ? 'skipped' : 'none';
}

/** Reduces the logs of one medication to one status for each day of `range`. */
export function listDayStatuses(
  logs: readonly DoseLog[],
  { fromDate, toDate }: DateRange
): { date: LocalDate; status: DayStatus }[] {
  const logsByDate = groupBy(logs, log => log.date);
  return listDates(fromDate, toDate).map(date => ({
    date,
    status: getDayStatus(logsByDate.get(date) ?? []),
  }));
}
