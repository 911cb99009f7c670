import { calculateExtent, type Extent } from '@/utils/statistics';
import { formatDecimal, formatInteger } from '@/utils/text';

import type { DateFormatter } from '../time/dateFormatter';
import {
  addLocalMonths,
  countRangeDays,
  getMonthKey,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

const MAX_VALUE_INTERVALS = 5;
const MAX_DATE_TICKS = 4;
const MAX_DAYS_WITH_DAY_TICKS = 62;
const MAX_DAYS_WITHOUT_YEAR = 366;

interface ValueAxis extends Extent {
  ticks: { value: number; label: string }[];
}

/** Widens the extent of all-equal `values`, so that the scale never divides by zero. */
function fitExtent(values: readonly number[]): Extent {
  const { minimum, maximum } = calculateExtent(values) ?? { minimum: 0, maximum: 0 };
  // Means of equal values can differ by a floating-point error, which formatting removes.
  if (formatDecimal(minimum) !== formatDecimal(maximum)) return { minimum, maximum };
  if (minimum === 0) return { minimum: 0, maximum: 1 };
  const padding = Math.abs(minimum) / 10;
  return { minimum: minimum - padding, maximum: maximum + padding };
}

/** Rounds `minimumStep` up to 1, 2 or 5 times a power of ten. */
function roundStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minimumStep) ?? 10);
}

/** Builds an axis with round ticks that covers `fixedExtent`, or else all of `values`. */
export function buildValueAxis(values: readonly number[], fixedExtent?: Extent): ValueAxis {
  const { minimum, maximum } = fixedExtent ?? fitExtent(values);
  const step = roundStep((maximum - minimum) / MAX_VALUE_INTERVALS);
  const firstIndex = Math.floor(minimum / step);
  const lastIndex = Math.ceil(maximum / step);
  const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => {
    const value = (firstIndex + index) * step;
    return { value, label: step >= 1 ? formatInteger(value) : formatDecimal(value) };
  });
  return { minimum: firstIndex * step, maximum: lastIndex * step, ticks };
}

function listMonthStartDates({ fromDate, toDate }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let key = getMonthKey(fromDate); key <= getMonthKey(toDate); key = addLocalMonths(key, 1)) {
    dates.push(`${key}-01`);
  }
  return dates.filter(date => date >= fromDate);
}

function sampleTickDates(dates: readonly LocalDate[]): LocalDate[] {
  const stride = Math.ceil(dates.length / MAX_DATE_TICKS);
  const offset = Math.floor((stride - 1) / 2);
  return dates.filter((_, index) => index % stride === offset);
}

/** Lists at most four labelled dates: days in a short range, and first days of months otherwise. */
export function listDateTicks(
  range: DateRange,
  formatter: DateFormatter
): { date: LocalDate; label: string }[] {
  const dayCount = countRangeDays(range);
  if (dayCount <= MAX_DAYS_WITH_DAY_TICKS) {
    return sampleTickDates(listDates(range.fromDate, range.toDate)).map(date => ({
      date,
      label: formatter.formatDayAndMonth(date),
    }));
  }
  return sampleTickDates(listMonthStartDates(range)).map(date => ({
    date,
    label:
      dayCount <= MAX_DAYS_WITHOUT_YEAR
        ? formatter.formatShortMonth(getMonthKey(date))
        : formatter.formatDate(date, 'month'),
  }));
}
