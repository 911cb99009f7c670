import { formatCount } from '@/utils/text';

import {
  calculateDailyMean,
  calculateWeeklyMeans,
  filterValuesInRange,
  toDailyPoints,
  type ChartPoint,
} from '../charts/chartPoints';
import type { DateFormatter } from '../time/dateFormatter';
import { countRangeDays, type DateRange } from '../time/localDate';

import type { TrendScale, TrendSeries } from './trendSeries';

const MAX_DAYS_WITH_DAILY_POINTS = 31;

interface TrendSummary {
  meanText: string;
  /** "78 of 90 days logged" */
  coverageText: string;
  isWeekly: boolean;
  points: ChartPoint[];
}

/** The mean is that of the logged days in `range`, never a mean of weekly means. */
export function summarizeTrend({ values, scale }: TrendSeries, range: DateRange): TrendSummary {
  const rangeValues = filterValuesInRange(values, range);
  const rangeDayCount = countRangeDays(range);
  const isWeekly = rangeDayCount > MAX_DAYS_WITH_DAILY_POINTS;
  const mean = calculateDailyMean(rangeValues);
  return {
    meanText: mean === null ? '' : scale.formatValue(mean),
    coverageText: `${rangeValues.length} of ${rangeDayCount} days logged`,
    isWeekly,
    points: isWeekly ? calculateWeeklyMeans(rangeValues, range) : toDailyPoints(rangeValues),
  };
}

/** "Fri 8 Jan: 4.0" for a day; "2 Jan – 8 Jan: 3.7 (6 days logged)" for a week. */
export function describeChartPoint(
  { fromDate, toDate, value, dayCount }: ChartPoint,
  scale: TrendScale,
  { formatShortDay, formatDayAndMonth }: DateFormatter
): string {
  const valueText = scale.formatValue(value);
  if (fromDate === toDate) return `${formatShortDay(fromDate)}: ${valueText}`;
  return `${formatDayAndMonth(fromDate)} – ${formatDayAndMonth(toDate)}: ${valueText} (${formatCount(dayCount, 'day')} logged)`;
}
