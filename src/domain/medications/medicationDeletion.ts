import { joinParts } from '@/utils/text';

import type { Experiment } from '../experiments/experiment';
import { toDelete, toUpdate, type RecordChanges } from '../records/recordChanges';
import { doseLogsAdapter, type RecordCollections } from '../records/records';
import { planEventDeletion } from '../timeline/eventDeletion';
import { listMedicationEvents } from '../timeline/eventQueries';

import type { Medication } from './medication';
import { listProductCheckIns } from './productCheckIns';

/** A running benefit experiment has no ratings left to compare once its product is deleted. */
function getStatusWithoutProduct({ metric, status }: Experiment): Experiment['status'] {
  return metric === 'benefit' && status !== 'complete' ? 'abandoned' : status;
}

/** Deletes `medication` with its logs and events. Its check-ins keep its name in their note. */
export function planMedicationDeletion(
  records: RecordCollections,
  medication: Medication,
  now: Date
): RecordChanges {
  const { id, name } = medication;
  return {
    medications: [toDelete(medication)],
    doseLogs: doseLogsAdapter
      .listAll(records.doseLogs)
      .filter(log => log.medicationId === id)
      .map(toDelete),
    checkIns: listProductCheckIns(records.checkIns, id).map(checkIn => {
      const note = joinParts([`Medication: ${name}`, checkIn.note], '\n');
      return toUpdate(checkIn, { medicationId: null, note }, now);
    }),
    experiments: records.experiments
      .filter(experiment => experiment.medicationId === id)
      .map(experiment =>
        toUpdate(
          experiment,
          { medicationId: null, status: getStatusWithoutProduct(experiment) },
          now
        )
      ),
    ...planEventDeletion(listMedicationEvents(records.events, id), records.appointments, now),
  };
}
