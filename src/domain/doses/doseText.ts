import { joinParts } from '@/utils/text';

import type { Regimen } from '../medications/medication';
import { formatDose } from '../medications/regimenText';
import type { DateFormatter } from '../time/dateFormatter';
import { addLocalDays, toLocalDate, type Instant, type LocalDate } from '../time/localDate';

import type { DoseLog } from './doseLog';
import { getCycleDay, type ScheduledDose } from './schedule';

/** "200 mg · taken 22:04 · day 5 of 14" */
export function describeScheduledDose(
  dose: ScheduledDose,
  regimen: Regimen,
  log: DoseLog | undefined,
  formatter: DateFormatter
): string {
  return joinParts([
    formatDose(regimen, log?.amount ?? dose.amount),
    log?.status === 'taken' ? `taken ${formatter.formatInstantTime(log.actionAt)}` : log?.status,
    regimen.scheduleType === 'cyclic' &&
      `day ${getCycleDay(regimen, dose.date)} of ${regimen.activeDays ?? 1}`,
  ]);
}

/** "Last taken yesterday at 21:40" */
export function describeLastTaken(
  takenAt: Instant | undefined,
  today: LocalDate,
  formatter: DateFormatter
): string {
  if (takenAt === undefined) return 'No dose recorded yet';
  const date = toLocalDate(new Date(takenAt));
  const relativeDays = { [today]: 'today', [addLocalDays(today, -1)]: 'yesterday' };
  return `Last taken ${relativeDays[date] ?? formatter.formatDate(date)} at ${formatter.formatInstantTime(takenAt)}`;
}
