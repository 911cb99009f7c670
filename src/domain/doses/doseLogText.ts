import { joinParts } from '@/utils/text';

import type { Medication, Regimen } from '../medications/medication';
import { getNearestRegimen } from '../medications/regimens';
import { formatDose } from '../medications/regimenText';
import type { DateFormatter } from '../time/dateFormatter';
import { toLocalDate } from '../time/localDate';

import type { DoseLog, DoseStatus } from './doseLog';
import { listNextDoses } from './upcomingDoses';

const PREVIEW_DOSE_COUNT = 3;

export const DOSE_STATUS_LABELS: Record<DoseStatus, string> = {
  taken: 'Taken',
  skipped: 'Skipped',
  missed: 'Missed',
};

/** "Fri 8 Jan, 08:00" */
export function formatDoseTime(
  { date, time }: Pick<DoseLog, 'date' | 'time'>,
  formatter: DateFormatter
): string {
  return `${formatter.formatShortDay(date)}, ${formatter.formatTime(time)}`;
}

function describeOutcome(log: DoseLog, formatter: DateFormatter): string {
  if (log.status !== 'taken' || log.scheduledAt === null) return DOSE_STATUS_LABELS[log.status];
  const takenDate = toLocalDate(new Date(log.actionAt));
  const dateText = takenDate !== log.date && formatter.formatDayAndMonth(takenDate);
  return joinParts(['Taken', dateText, 'at', formatter.formatInstantTime(log.actionAt)], ' ');
}

/** "Taken at 08:10 · 3 pumps", "Taken 5 Jan at 00:20 · 1 tablet", "Missed · 200 mg" */
export function describeDoseLog(
  log: DoseLog,
  medication: Medication,
  formatter: DateFormatter
): string {
  const regimen = getNearestRegimen(medication, log.date);
  const isExtraDose = log.scheduledAt === null && regimen.scheduleType !== 'prn';
  return joinParts([
    describeOutcome(log, formatter),
    formatDose(regimen, log.amount),
    isExtraDose && 'extra dose',
  ]);
}

/** Lists the next three doses of `regimens`, one a line. A dose in a later year shows its year. */
export function describeNextDoses(
  regimens: Regimen[],
  now: Date,
  formatter: DateFormatter
): string {
  const lines = listNextDoses(regimens, now, PREVIEW_DOSE_COUNT).map(dose =>
    dose.date.startsWith(String(now.getFullYear()))
      ? formatDoseTime(dose, formatter)
      : `${formatter.formatDate(dose.date)}, ${formatter.formatTime(dose.time)}`
  );
  return lines.length === 0
    ? 'No doses ahead. It is kept as history.'
    : ['Next doses:', ...lines].join('\n');
}
