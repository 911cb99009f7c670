import type { CheckIn } from '../checkIns/checkIn';

import { listSymptomHistories, MAXIMUM_SEVERITY } from './symptomHistories';
import {
  createPercentScale,
  createRatingScale,
  toDailyValues,
  type TrendSeries,
} from './trendSeries';

const SCORES = {
  mood: { label: 'Mood', scale: createRatingScale(1, 5, '1 very low, 5 very good') },
  energy: { label: 'Energy', scale: createRatingScale(1, 5, '1 very low, 5 very high') },
  sleep: { label: 'Sleep quality', scale: createRatingScale(1, 5, '1 very poor, 5 very good') },
  painScore: { label: 'Pain', scale: createRatingScale(0, 10, '0 none, 10 the most') },
};

const SEVERITY_SCALE = createRatingScale(0, MAXIMUM_SEVERITY, '0 not noted, 1 mild, 3 severe');
const FREQUENCY_SCALE = createPercentScale('% of check-ins, as some have no severity');

export function buildScoreSeries(
  dailyCheckIns: readonly CheckIn[],
  field: keyof typeof SCORES
): TrendSeries {
  const { label, scale } = SCORES[field];
  const values = toDailyValues(dailyCheckIns, checkIn => checkIn[field]);
  return { key: field, label, summaryPrefix: `${label} averaged`, scale, values };
}

/**
 * Builds one series per symptom, most frequent first. A check-in without the symptom counts as 0.
 * A symptom that was ever imported without a severity is charted by frequency instead.
 */
export function listSymptomSeries(dailyCheckIns: readonly CheckIn[]): TrendSeries[] {
  return listSymptomHistories(dailyCheckIns).map(({ key, name: label, days }) => {
    const hasSeverities = days.every(({ severity }) => severity !== null);
    const valuesByDate = new Map(
      days.map(({ date, severity }) => [date, hasSeverities ? severity : 100])
    );
    return {
      key,
      label,
      summaryPrefix: hasSeverities ? `${label} averaged` : `Check-ins with ${label}:`,
      scale: hasSeverities ? SEVERITY_SCALE : FREQUENCY_SCALE,
      values: dailyCheckIns.map(({ date }) => ({ date, value: valuesByDate.get(date) ?? 0 })),
    };
  });
}
