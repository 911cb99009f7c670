import { formatCount } from '@/utils/text';

import {
  buildBleedingHistoryInRange,
  type BleedingEpisode,
  type BleedingHistory,
} from '../../bleeding/bleedingHistory';
import { describeEpisodeDays, formatEpisodeDates } from '../../bleeding/bleedingText';
import type { CycleFigures } from '../../bleeding/cycles';
import { isBleedingDay, listFlowDays } from '../../bleeding/flowDays';
import { getExclusionOnDate, listPregnancies } from '../../bleeding/pregnancies';
import { getLifeStageOnDate } from '../../lifeStages/lifeStages';
import { addLocalDays, getTrailingRange } from '../../time/localDate';
import type { SectionContent, SummaryRow } from '../summary';
import type { SummaryContext } from '../summaryContext';

/** Longer than a pregnancy, and bounded so that the cost does not grow with the history. */
const PERIOD_LOOKBACK_DAYS = 366;
/** A period that dates a pregnancy continues into it; this many further days are read. */
const EPISODE_LOOKAHEAD_DAYS = 21;

const EXCLUSION_LABELS = {
  pregnancy: 'Bleeding in pregnancy',
  postpartum: 'Bleeding after pregnancy',
};

function findLastPeriod({ episodes }: BleedingHistory): BleedingEpisode | undefined {
  return episodes.filter(({ exclusion }) => exclusion === null).pop();
}

function findPeriodBeforeRange(context: SummaryContext): BleedingEpisode | undefined {
  const { sources, lifeStages, range } = context;
  const pregnancies = listPregnancies(lifeStages);
  const lastDay = listFlowDays(sources, getTrailingRange(range.fromDate, PERIOD_LOOKBACK_DAYS))
    .filter(day => isBleedingDay(day) && getExclusionOnDate(pregnancies, day.date) === null)
    .pop();
  if (!lastDay) return undefined;

  const toDate = addLocalDays(lastDay.date, EPISODE_LOOKAHEAD_DAYS);
  return findLastPeriod(
    buildBleedingHistoryInRange(sources, lifeStages, { fromDate: lastDay.date, toDate })
  );
}

/** Bleeding in or after a pregnancy, or after menopause, is not called a period. */
function getEpisodeLabel(
  episode: BleedingEpisode,
  { lifeStages, isSectionIncluded }: SummaryContext
): string {
  // The overview holds the life stage, so without it no label may disclose a pregnancy.
  if (episode.exclusion && !isSectionIncluded('overview')) return 'Other bleeding';
  if (episode.exclusion) return EXCLUSION_LABELS[episode.exclusion];
  const stage = getLifeStageOnDate(lifeStages, episode.startDate);
  return stage?.name === 'After menopause' ? 'Last recorded bleeding' : 'Last recorded period';
}

function buildCycleRow({ shortestDays, longestDays, cycleCount }: CycleFigures): SummaryRow {
  const longestText = formatCount(longestDays, 'day');
  const lengthText = shortestDays < longestDays ? `${shortestDays} to ${longestText}` : longestText;
  return { label: 'Cycle length', values: [lengthText, formatCount(cycleCount, 'cycle')] };
}

function buildFlowRows({ flowDays, dayCount }: SummaryContext): SummaryRow[] {
  const bleedingCount = flowDays.filter(isBleedingDay).length;
  const heavyCount = flowDays.filter(({ flow }) => flow === 'heavy').length;
  const spottingCount = flowDays.length - bleedingCount;
  const ratedCount = bleedingCount - flowDays.filter(({ flow }) => flow === 'unspecified').length;
  const rows: SummaryRow[] = [];
  if (ratedCount > 0) {
    const qualifier = ratedCount < bleedingCount ? ' with a known flow' : '';
    rows.push({
      label: 'Heavy flow',
      values: [
        formatCount(heavyCount, 'day'),
        `of ${formatCount(ratedCount, 'bleeding day')}${qualifier}`,
      ],
    });
  }
  if (spottingCount > 0) {
    rows.push({
      label: 'Spotting',
      values: [formatCount(spottingCount, 'day'), `in ${formatCount(dayCount, 'day')}`],
    });
  }
  return rows;
}

/** The last period is reported even when it precedes the range by up to a year. */
export function buildBleedingSection(context: SummaryContext): SectionContent {
  const { sources, lifeStages, range, formatter } = context;
  const history = buildBleedingHistoryInRange(sources, lifeStages, range);
  const lastPeriod = findLastPeriod(history) ?? findPeriodBeforeRange(context);
  const episodeRows = [
    lastPeriod,
    ...history.episodes.filter(({ exclusion }) => exclusion !== null),
  ]
    .filter(episode => episode !== undefined)
    .map(episode => ({
      label: getEpisodeLabel(episode, context),
      values: [formatEpisodeDates(episode, formatter), describeEpisodeDays(episode)],
    }));
  const cycleRows = history.cycleFigures ? [buildCycleRow(history.cycleFigures)] : [];
  return {
    title: 'Bleeding',
    layout: 'figures',
    rows: [...episodeRows, ...cycleRows, ...buildFlowRows(context)],
  };
}
