import { formatCount, joinParts } from '@/utils/text';

import { FLOW_DESCRIPTIONS } from '../checkIns/checkInText';

import type { CalendarDay } from './calendarMonth';

/** The text equivalent of a day's marks: "Heavy flow, Check-in, Symptoms". */
export function describeCalendarDay({
  flow,
  hasCheckIn,
  hasSymptoms,
  hasEntry,
}: CalendarDay): string {
  return joinParts(
    [
      flow && FLOW_DESCRIPTIONS[flow],
      hasCheckIn && 'Check-in',
      hasSymptoms && 'Symptoms',
      hasEntry && 'Timeline entry',
    ],
    ', '
  );
}

/** "Bleeding on 5 days · Check-ins on 24 days"; empty when no day has a mark. */
export function describeCalendarMonth(days: readonly CalendarDay[]): string {
  function describeCount(label: string, isMatch: (day: CalendarDay) => boolean) {
    const dayCount = days.filter(isMatch).length;
    return dayCount > 0 && `${label} on ${formatCount(dayCount, 'day')}`;
  }
  return joinParts([
    describeCount('Bleeding', ({ flow }) => flow !== null && flow !== 'spotting'),
    describeCount('Spotting', ({ flow }) => flow === 'spotting'),
    describeCount('Check-ins', day => day.hasCheckIn),
    describeCount('Symptoms', day => day.hasSymptoms),
    describeCount('Entries', day => day.hasEntry),
  ]);
}
