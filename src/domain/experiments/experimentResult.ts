import { calculateMean } from '@/utils/statistics';

import type { CheckIn } from '../checkIns/checkIn';
import type { DateRange } from '../time/localDate';

import type { Experiment } from './experiment';
import { getExperimentPeriods } from './experimentPeriods';

export const MINIMUM_ENTRY_COUNT = 5;

/** Returns the rating that `checkIn` contributes to `experiment`, or null when it has none. */
export function getMetricValue(experiment: Experiment, checkIn: CheckIn): number | null {
  const { metric, medicationId } = experiment;
  if (metric !== 'benefit') return checkIn.type === 'daily' ? checkIn[metric] : null;
  return medicationId !== null && checkIn.medicationId === medicationId ? checkIn.benefit : null;
}

export function listMetricValues(
  experiment: Experiment,
  checkIns: readonly CheckIn[],
  { fromDate, toDate }: DateRange
): number[] {
  return checkIns
    .filter(({ date }) => date >= fromDate && date <= toDate)
    .flatMap(checkIn => getMetricValue(experiment, checkIn) ?? []);
}

/** Returns mean(trial) − mean(baseline), or null when either period has too few entries. */
export function calculateExperimentResult(
  experiment: Experiment,
  checkIns: readonly CheckIn[]
): number | null {
  function calculatePeriodMean(period: DateRange): number | null {
    const values = listMetricValues(experiment, checkIns, period);
    return values.length < MINIMUM_ENTRY_COUNT ? null : calculateMean(values);
  }

  const { baseline, trial } = getExperimentPeriods(experiment);
  const baselineMean = calculatePeriodMean(baseline);
  const trialMean = calculatePeriodMean(trial);
  return baselineMean === null || trialMean === null ? null : trialMean - baselineMean;
}
