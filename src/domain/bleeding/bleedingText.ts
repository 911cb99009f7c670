import { formatCount, joinParts } from '@/utils/text';

import type { DateFormatter } from '../time/dateFormatter';
import { getYear } from '../timeline/approximateDate';

import type { BleedingEpisode } from './bleedingHistory';
import type { Episode } from './episodes';

/** "4 Jan – 8 Jan 2027" */
export function formatEpisodeDates(
  { startDate, endDate }: Episode,
  { formatDate, formatDayAndMonth }: DateFormatter
): string {
  if (startDate === endDate) return formatDate(startDate);
  const isSameYear = getYear(startDate) === getYear(endDate);
  return `${isSameYear ? formatDayAndMonth(startDate) : formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** "5 days recorded · 2 heavy" */
export function describeEpisodeDays({ recordedDayCount, heavyDayCount }: Episode): string {
  return joinParts([
    `${formatCount(recordedDayCount, 'day')} recorded`,
    heavyDayCount > 0 && `${heavyDayCount} heavy`,
  ]);
}

/** "Cycle of 28 days", or why it is left out; null for a latest episode that is not left out. */
export function describeEpisodeCycle({ exclusion, cycle }: BleedingEpisode): string | null {
  if (exclusion === 'pregnancy') return 'During a pregnancy · left out of the figures';
  if (exclusion === 'postpartum') return 'After a pregnancy · left out of the figures';
  if (!cycle) return null;
  const duration = formatCount(cycle.dayCount, 'day');
  if (cycle.exclusion === 'longGap') return `Gap of ${duration} · left out of the figures`;
  return cycle.exclusion
    ? `Gap of ${duration} with a pregnancy · left out of the figures`
    : `Cycle of ${duration}`;
}
