import { checkInsAdapter, type RecordCollections } from '../records/records';
import { countDaysBetween, type DateRange, type LocalDate } from '../time/localDate';

import type { Experiment } from './experiment';
import { getExperimentPeriods, getExperimentStatus, type PeriodName } from './experimentPeriods';
import { calculateExperimentResult, listMetricValues } from './experimentResult';

export type ExperimentSources = Pick<RecordCollections, 'checkIns' | 'medications'>;

export interface PeriodProgress extends DateRange {
  name: PeriodName;
  dayCount: number;
  /** Includes today. */
  elapsedDayCount: number;
  entryCount: number;
}

export interface ExperimentSummary extends Pick<Experiment, 'status' | 'resultDiff'> {
  periods: PeriodProgress[];
  /** Undefined before the start, after the end and once abandoned. */
  currentPeriod: PeriodProgress | undefined;
  hasEntryToday: boolean;
  medicationName: string | undefined;
  /** True when the `benefit` metric has no medication to read check-ins from. */
  isMedicationMissing: boolean;
}

/** Derives the progress and result of `experiment` from the current check-ins. */
export function summarizeExperiment(
  records: ExperimentSources,
  experiment: Experiment,
  today: LocalDate
): ExperimentSummary {
  const { baseline, trial } = getExperimentPeriods(experiment);
  const status = getExperimentStatus(experiment, today);
  const checkIns = checkInsAdapter.listInRange(records.checkIns, {
    fromDate: baseline.fromDate,
    toDate: trial.toDate,
  });
  const medication = records.medications.find(({ id }) => id === experiment.medicationId);
  const isMedicationMissing = experiment.metric === 'benefit' && !medication;

  function countEntries(range: DateRange): number {
    return listMetricValues(experiment, checkIns, range).length;
  }

  function getProgress(name: PeriodName, range: DateRange, dayCount: number): PeriodProgress {
    const dayNumber = countDaysBetween(range.fromDate, today) + 1;
    const elapsedDayCount = Math.min(Math.max(dayNumber, 0), dayCount);
    return { ...range, name, dayCount, elapsedDayCount, entryCount: countEntries(range) };
  }

  function getResult(): number | null {
    // Deleting a medication unlinks its check-ins, so the stored result is the only one left.
    if (isMedicationMissing) return experiment.resultDiff;
    return status === 'complete' ? calculateExperimentResult(experiment, checkIns) : null;
  }

  const periods = [
    getProgress('baseline', baseline, experiment.baselineDays),
    getProgress('trial', trial, experiment.trialDays),
  ];
  return {
    status,
    resultDiff: getResult(),
    periods,
    currentPeriod: periods.find(period => period.name === status && period.elapsedDayCount > 0),
    hasEntryToday: countEntries({ fromDate: today, toDate: today }) > 0,
    medicationName: medication?.name,
    isMedicationMissing,
  };
}
