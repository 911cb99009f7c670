import type { DateFormatter } from '@/domain/time/dateFormatter';
import { getMonthKey, type LocalDate } from '@/domain/time/localDate';
import { groupBy } from '@/utils/collections';

/** Groups `items` into the sections of a `CardSectionList`, one per month. */
export function groupByMonth<Item extends { date: LocalDate }>(
  items: readonly Item[],
  { formatMonth }: DateFormatter
) {
  return [...groupBy(items, item => getMonthKey(item.date))].map(([monthKey, data]) => ({
    key: formatMonth(monthKey),
    data,
  }));
}
