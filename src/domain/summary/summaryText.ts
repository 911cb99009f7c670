import { formatCount, formatInteger } from '@/utils/text';

/** "12 of 90 days" */
export function formatDayRatio(dayCount: number, totalDayCount: number): string {
  return `${formatInteger(dayCount)} of ${formatCount(totalDayCount, 'day')}`;
}
