import { addLocalDays, type DateRange, type LocalDate } from '../time/localDate';

import type { Experiment } from './experiment';

export type PeriodName = 'baseline' | 'trial';

/** The trial starts on the day after the baseline ends. */
export function getExperimentPeriods({
  baselineStart,
  baselineDays,
  trialDays,
}: Pick<Experiment, 'baselineStart' | 'baselineDays' | 'trialDays'>): Record<
  PeriodName,
  DateRange
> {
  const trialStart = addLocalDays(baselineStart, baselineDays);
  return {
    baseline: { fromDate: baselineStart, toDate: addLocalDays(trialStart, -1) },
    trial: { fromDate: trialStart, toDate: addLocalDays(trialStart, trialDays - 1) },
  };
}

/** Derives the status from the dates; only `abandoned` is taken from the stored `status`. */
export function getExperimentStatus(
  experiment: Experiment,
  today: LocalDate
): Experiment['status'] {
  if (experiment.status === 'abandoned') return 'abandoned';
  const { trial } = getExperimentPeriods(experiment);
  if (today < trial.fromDate) return 'baseline';
  return today <= trial.toDate ? 'trial' : 'complete';
}

/** An experiment that has not reached `baselineStart` also counts as running. */
export function isExperimentRunning(experiment: Experiment, today: LocalDate): boolean {
  const status = getExperimentStatus(experiment, today);
  return status === 'baseline' || status === 'trial';
}
