import type { Experiment } from './experiment';
import type { PeriodName } from './experimentPeriods';
import type { ExperimentSummary } from './experimentSummary';

export const METRIC_LABELS: Record<Experiment['metric'], string> = {
  mood: 'Mood',
  energy: 'Energy',
  sleep: 'Sleep quality',
  benefit: 'Benefit',
};

export const PERIOD_LABELS: Record<PeriodName, string> = { baseline: 'Baseline', trial: 'Trial' };

export function getExperimentTitle({ template, metric }: Experiment): string {
  return template.trim() || `${METRIC_LABELS[metric]} experiment`;
}

/** "Mood, rated 1 to 5" */
export function describeMetric(metric: Experiment['metric']): string {
  return `${METRIC_LABELS[metric]}, rated ${metric === 'benefit' ? '0 to 10' : '1 to 5'}`;
}

/** "+0.6", "−1.2" or "0.0" */
export function formatDifference(difference: number): string {
  const magnitude = Math.abs(difference).toFixed(1);
  if (Number(magnitude) === 0) return magnitude;
  return `${difference > 0 ? '+' : '−'}${magnitude}`;
}

/** "Baseline, day 3 of 14" while it runs, and the outcome afterwards. */
export function describeExperimentStatus({
  status,
  currentPeriod,
  resultDiff,
}: ExperimentSummary): string {
  if (status === 'abandoned') return 'Abandoned';
  if (status === 'complete') {
    return resultDiff === null ? 'Not enough data' : `Difference ${formatDifference(resultDiff)}`;
  }
  if (!currentPeriod) return 'Not started yet';
  const { name, elapsedDayCount, dayCount } = currentPeriod;
  return `${PERIOD_LABELS[name]}, day ${elapsedDayCount} of ${dayCount}`;
}
