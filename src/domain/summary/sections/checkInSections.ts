import { calculateMean } from '@/utils/statistics';
import { formatCount, formatInteger } from '@/utils/text';

import { isBleedingDay } from '../../bleeding/flowDays';
import type { CheckIn } from '../../checkIns/checkIn';
import { getLifeStageOnDate } from '../../lifeStages/lifeStages';
import type { SectionContent, SummaryRow } from '../summary';
import type { SummaryContext } from '../summaryContext';
import { formatDayRatio } from '../summaryText';

const SCALE_MAXIMUMS = { mood: 5, energy: 5, sleep: 5, painScore: 10 };

export function buildOverviewSection(context: SummaryContext): SectionContent {
  const { lifeStages, range, dailyCheckIns, dayCount, formatter } = context;
  const stage = getLifeStageOnDate(lifeStages, range.toDate);
  const rows: SummaryRow[] = [];
  if (stage && !context.mentionsExcludedMedication(stage.name)) {
    const startText = formatter.formatDate(stage.startDate, stage.datePrecision);
    rows.push({ label: 'Life stage', values: [stage.name, `since ${startText}`] });
  }
  rows.push({
    label: 'Days logged',
    values: [formatDayRatio(dailyCheckIns.length, dayCount), 'with a check-in'],
  });
  return { title: 'Overview', layout: 'figures', rows };
}

/** Returns null when no check-in answers `field`. */
function buildMeanRow(
  label: string,
  checkIns: readonly CheckIn[],
  field: keyof typeof SCALE_MAXIMUMS
): SummaryRow | null {
  const answers = checkIns.flatMap(checkIn => checkIn[field] ?? []);
  const mean = calculateMean(answers);
  if (mean === null) return null;
  return {
    label,
    values: [`${mean.toFixed(1)} of ${SCALE_MAXIMUMS[field]}`, formatCount(answers.length, 'day')],
  };
}

function buildPainRows({ dailyCheckIns, flowDays }: SummaryContext): (SummaryRow | null)[] {
  const bleedingDates = new Set(flowDays.filter(isBleedingDay).map(({ date }) => date));
  if (bleedingDates.size === 0) return [buildMeanRow('Pain', dailyCheckIns, 'painScore')];

  const bleedingCheckIns = dailyCheckIns.filter(({ date }) => bleedingDates.has(date));
  const otherCheckIns = dailyCheckIns.filter(({ date }) => !bleedingDates.has(date));
  return [
    buildMeanRow('Pain, bleeding days', bleedingCheckIns, 'painScore'),
    buildMeanRow('Pain, other days', otherCheckIns, 'painScore'),
  ];
}

function buildLimitedDayRow(checkIns: readonly CheckIn[]): SummaryRow | null {
  const limitedCount = checkIns.filter(({ isActivityLimited }) => isActivityLimited).length;
  if (limitedCount === 0) return null;
  return {
    label: 'Activity limited',
    values: [formatCount(limitedCount, 'day'), `of ${formatInteger(checkIns.length)} logged`],
  };
}

export function buildCheckInSection(context: SummaryContext): SectionContent {
  const { dailyCheckIns } = context;
  const rows = [
    buildMeanRow('Mood', dailyCheckIns, 'mood'),
    buildMeanRow('Energy', dailyCheckIns, 'energy'),
    buildMeanRow('Sleep quality', dailyCheckIns, 'sleep'),
    buildLimitedDayRow(dailyCheckIns),
    ...buildPainRows(context),
  ];
  return {
    title: 'Check-in averages',
    layout: 'figures',
    note: 'Ratings run from 1 (lowest) to 5, and pain from 0 (none) to 10.',
    rows: rows.filter(row => row !== null),
  };
}
