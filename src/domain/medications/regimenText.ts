import { formatCount, joinParts } from '@/utils/text';

import type { DateFormatter } from '../time/dateFormatter';

import { formatAmount } from './doseUnits';
import { groupAmountOverrides } from './dosing';
import type { Regimen } from './medication';

/** "1 patch (50 µg/24 h)". `amount` defaults to the regimen's base amount. */
export function formatDose(regimen: Regimen, amount = regimen.doseAmount): string {
  return joinParts(
    [formatAmount(amount, regimen.doseUnit), regimen.strength && `(${regimen.strength})`],
    ' '
  );
}

function formatList(items: readonly string[]): string {
  return joinParts([items.slice(0, -1).join(', '), items[items.length - 1]], ' and ');
}

function formatWeekdays(weekdays: readonly number[], formatter: DateFormatter): string {
  const orderedWeekdays = formatter.orderedWeekdays.filter(weekday => weekdays.includes(weekday));
  return formatList(orderedWeekdays.map(formatter.formatWeekday));
}

function describeDays(regimen: Regimen, formatter: DateFormatter): string {
  switch (regimen.scheduleType) {
    case 'prn':
      return 'as needed';
    case 'daily':
      return 'every day';
    case 'weekly':
      return `every ${formatWeekdays(regimen.weekdays, formatter)}`;
    case 'interval':
      return regimen.intervalDays === 1
        ? 'every day'
        : `every ${formatCount(regimen.intervalDays ?? 1, 'day')}`;
    case 'cyclic':
      return `${formatCount(regimen.activeDays ?? 0, 'day')} on and ${regimen.pauseDays ?? 0} off`;
  }
}

/** "every Monday and Thursday at 08:00", "21 days on and 7 off at 21:00", "as needed". */
export function describeSchedule(regimen: Regimen, formatter: DateFormatter): string {
  const days = describeDays(regimen, formatter);
  if (regimen.scheduleType === 'prn') return days;
  return joinParts([days, formatList(regimen.times.map(formatter.formatTime))], ' at ');
}

function describeOverrides(regimen: Regimen, formatter: DateFormatter): string[] {
  return groupAmountOverrides(regimen.amountOverrides).map(({ weekdays, time, amount }) =>
    joinParts(
      [
        formatAmount(amount, regimen.doseUnit),
        weekdays.length > 0 && `on ${formatWeekdays(weekdays, formatter)}`,
        time !== null && `at ${formatter.formatTime(time)}`,
      ],
      ' '
    )
  );
}

/** "100 µg", or "100 µg (125 µg on Sunday)" when amounts differ by weekday or time. */
export function describeAmounts(regimen: Regimen, formatter: DateFormatter): string {
  const overrides = describeOverrides(regimen, formatter).join(', ');
  return joinParts([formatDose(regimen), overrides && `(${overrides})`], ' ');
}

/** "3 pumps, every day at 08:00", followed by any amounts that differ by weekday or time. */
export function describeRegimen(regimen: Regimen, formatter: DateFormatter): string {
  const summary = `${formatDose(regimen)}, ${describeSchedule(regimen, formatter)}`;
  return joinParts([summary, ...describeOverrides(regimen, formatter)], '; ');
}
