import type { ChangeContext } from '../records/changeContext';
import { toInsert, toUpdate, type RecordChanges } from '../records/recordChanges';
import type { RecordCollections } from '../records/records';
import { addLocalDays, toLocalDate, type LocalDate } from '../time/localDate';

import { MAXIMUM_PERIOD_DAYS, type Experiment } from './experiment';
import type { ExperimentValues } from './experimentForm';
import { summarizeExperiment, type ExperimentSources } from './experimentSummary';

function deriveFields(
  records: ExperimentSources,
  experiment: Experiment,
  today: LocalDate
): Experiment {
  const { status, resultDiff } = summarizeExperiment(records, experiment, today);
  return { ...experiment, status, resultDiff };
}

export function planExperimentStart(
  records: ExperimentSources,
  values: ExperimentValues,
  { now, createId }: ChangeContext
): RecordChanges {
  const experiment: Experiment = {
    ...values,
    id: createId(),
    updatedAt: now.toISOString(),
    status: 'baseline',
    resultDiff: null,
  };
  return { experiments: [toInsert(deriveFields(records, experiment, toLocalDate(now)))] };
}

export function planExperimentAbandonment(experiment: Experiment, now: Date): RecordChanges {
  return { experiments: [toUpdate(experiment, { status: 'abandoned' }, now)] };
}

/**
 * Updates the stored `status` and `resultDiff`, which a backup exports, of the experiments that can
 * end on or after `fromDate`. `updatedAt` is kept, so that a derived value never overrides an
 * abandonment in a merge.
 */
export function planExperimentRefresh(
  records: RecordCollections,
  fromDate: LocalDate,
  today: LocalDate
): RecordChanges {
  const earliestStart = addLocalDays(fromDate, -2 * MAXIMUM_PERIOD_DAYS);
  return {
    experiments: records.experiments
      .filter(({ baselineStart }) => baselineStart >= earliestStart)
      .map(before => ({ before, after: deriveFields(records, before, today) }))
      .filter(
        ({ before, after }) =>
          after.status !== before.status || after.resultDiff !== before.resultDiff
      ),
  };
}
