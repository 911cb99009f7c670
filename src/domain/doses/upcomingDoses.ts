import { getPeriodDayIndex, getPeriodDays } from '../medications/dosing';
import type { Medication, Regimen } from '../medications/medication';
import { hasEndedBefore } from '../medications/regimens';
import { doseLogsAdapter, type RecordCollections } from '../records/records';
import { addLocalDays, toLocalDate, type DateRange, type LocalDate } from '../time/localDate';

import { getDoseKey, indexScheduledLogs } from './doseLog';
import { isDoseDay, listRegimenDoses, type RegimenDose, type ScheduledDose } from './schedule';

function hasDoses({ scheduleType, times, weekdays }: Regimen): boolean {
  return (
    scheduleType !== 'prn' && times.length > 0 && (scheduleType !== 'weekly' || weekdays.length > 0)
  );
}

/** Yields the doses from `fromDate` in order. Infinite while the last regimen has no end date. */
function* iterateDoses(regimens: readonly Regimen[], fromDate: LocalDate): Generator<RegimenDose> {
  for (const regimen of regimens.filter(hasDoses)) {
    let date = regimen.startDate > fromDate ? regimen.startDate : fromDate;
    while (!hasEndedBefore(regimen, date)) {
      yield* listRegimenDoses(regimen, date);
      const daysLeftInPeriod = getPeriodDays(regimen) - getPeriodDayIndex(regimen, date);
      date = addLocalDays(date, isDoseDay(regimen, date) ? 1 : daysLeftInPeriod);
    }
  }
}

/** Lists the first `count` doses after `now`, or fewer when the schedule ends. */
export function listNextDoses(
  regimens: readonly Regimen[],
  now: Date,
  count: number
): RegimenDose[] {
  const doses: RegimenDose[] = [];
  for (const dose of iterateDoses(regimens, toLocalDate(now))) {
    if (dose.scheduledAt > now.toISOString()) doses.push(dose);
    if (doses.length >= count) break;
  }
  return doses;
}

/** Yields the doses in `range` that have no log. A stopped medication has none. */
export function* iterateUnloggedDoses(
  medication: Medication,
  doseLogs: RecordCollections['doseLogs'],
  range: DateRange
): Generator<ScheduledDose> {
  if (medication.status === 'stopped') return;
  const logsByKey = indexScheduledLogs(doseLogsAdapter.listInRange(doseLogs, range));
  for (const dose of iterateDoses(medication.regimens, range.fromDate)) {
    if (dose.date > range.toDate) return;
    const scheduledDose = { medicationId: medication.id, ...dose };
    if (!logsByKey.has(getDoseKey(scheduledDose))) yield scheduledDose;
  }
}
