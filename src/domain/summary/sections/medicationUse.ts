import { groupBy } from '@/utils/collections';
import { calculateMean } from '@/utils/statistics';
import { formatCount, joinParts } from '@/utils/text';

import type { CheckIn } from '../../checkIns/checkIn';
import { calculateAdherence } from '../../doses/adherence';
import type { DoseLog } from '../../doses/doseLog';
import type { Medication } from '../../medications/medication';
import { getNearestRegimen, getRegimenOnDate } from '../../medications/regimens';
import { formatDose } from '../../medications/regimenText';
import { listDates, type DateRange } from '../../time/localDate';
import type { SummaryContext } from '../summaryContext';
import { formatDayRatio } from '../summaryText';

function describeScheduledUse(logs: readonly DoseLog[]): string | null {
  const { takenCount, skippedCount, missedCount, percent } = calculateAdherence(logs);
  if (percent === null) return null;
  return `${takenCount} taken · ${skippedCount} skipped · ${missedCount} missed`;
}

/** Amounts of different units or strengths are not comparable, so each has its own maximum. */
function describeAsNeededUse(
  medication: Medication,
  logs: readonly DoseLog[],
  range: DateRange
): string | null {
  const takenLogs = logs.filter(log => log.scheduledAt === null && log.status === 'taken');
  const days = [...groupBy(takenLogs, log => log.date)].map(([date, dayLogs]) => ({
    date,
    regimen: getNearestRegimen(medication, date),
    doseCount: dayLogs.length,
    amount: dayLogs.reduce((sum, log) => sum + log.amount, 0),
  }));
  if (days.length === 0) return null;

  const availableDates = listDates(range.fromDate, range.toDate).filter(date =>
    getRegimenOnDate(medication, date)
  );
  // A dose can be logged outside every regimen.
  const availableDayCount = new Set([...availableDates, ...days.map(({ date }) => date)]).size;
  const maximums = [...groupBy(days, day => formatDose(day.regimen, 1)).values()]
    .map(group => group.reduce((maximum, day) => (day.amount > maximum.amount ? day : maximum)))
    .map(day => `${formatDose(day.regimen, day.amount)} in ${formatCount(day.doseCount, 'dose')}`);
  return `Used on ${formatDayRatio(days.length, availableDayCount)}\nMost in a day: ${maximums.join('; ')}`;
}

function describeBenefit(checkIns: readonly CheckIn[]): string | null {
  const ratings = checkIns.flatMap(({ benefit }) => benefit ?? []);
  const mean = calculateMean(ratings);
  if (mean === null) return null;
  return `Average benefit ${mean.toFixed(1)} of 10 (${formatCount(ratings.length, 'rating')})`;
}

/** Describes the doses and benefit ratings of `medication` in the range, one topic a line. */
export function describeMedicationUse(medication: Medication, context: SummaryContext): string {
  const isOfMedication = (record: DoseLog | CheckIn) => record.medicationId === medication.id;
  const logs = context.doseLogs.filter(isOfMedication);
  return joinParts(
    [
      describeScheduledUse(logs),
      describeAsNeededUse(medication, logs, context.range),
      describeBenefit(context.productCheckIns.filter(isOfMedication)),
    ],
    '\n'
  );
}
