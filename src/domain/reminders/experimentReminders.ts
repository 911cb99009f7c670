import type { Experiment } from '../experiments/experiment';
import { getExperimentPeriods, isExperimentRunning } from '../experiments/experimentPeriods';
import { getMetricValue } from '../experiments/experimentResult';
import { checkInsAdapter, type RecordCollections } from '../records/records';
import { combineDateAndTime, listDates, type LocalDate } from '../time/localDate';

import type { Reminder } from './reminder';

const EXPERIMENT_REMINDER_TIME = '19:00';

type ExperimentRecords = Pick<RecordCollections, 'experiments' | 'medications' | 'checkIns'>;

/** Lists the running experiments, without those whose rated medication is deleted. */
export function listPromptedExperiments(
  records: ExperimentRecords,
  today: LocalDate
): Experiment[] {
  return records.experiments.filter(
    experiment =>
      isExperimentRunning(experiment, today) &&
      (experiment.metric !== 'benefit' ||
        records.medications.some(({ id }) => id === experiment.medicationId))
  );
}

function listUnratedDates(
  experiment: Experiment,
  checkIns: ExperimentRecords['checkIns']
): LocalDate[] {
  const { baseline, trial } = getExperimentPeriods(experiment);
  return listDates(baseline.fromDate, trial.toDate).filter(date =>
    checkInsAdapter
      .listOnDate(checkIns, date)
      .every(checkIn => getMetricValue(experiment, checkIn) === null)
  );
}

/** Plans a reminder for each day of baseline and trial on which the metric is not logged. */
export function planExperimentReminders(records: ExperimentRecords, today: LocalDate): Reminder[] {
  return listPromptedExperiments(records, today).flatMap(experiment =>
    listUnratedDates(experiment, records.checkIns).map(date => ({
      id: `experiment/${experiment.id}/${date}`,
      kind: 'experiment',
      fireAt: combineDateAndTime(date, EXPERIMENT_REMINDER_TIME).toISOString(),
      repeatsDaily: false,
      date,
      time: EXPERIMENT_REMINDER_TIME,
      recordIds: [experiment.id],
    }))
  );
}
