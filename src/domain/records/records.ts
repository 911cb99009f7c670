import type { Appointment } from '../appointments/appointment';
import type { CheckIn } from '../checkIns/checkIn';
import type { DoseLog } from '../doses/doseLog';
import type { Experiment } from '../experiments/experiment';
import type { Medication } from '../medications/medication';
import type { HealthSample } from '../samples/healthSample';
import type { TimelineEvent } from '../timeline/timelineEvent';

import { createMonthlyAdapter, type MonthlyCollection } from './monthlyCollection';

/** Maps each collection name, as a backup file spells it, to its record type. */
export interface RecordTypes {
  checkIns: CheckIn;
  medications: Medication;
  doseLogs: DoseLog;
  events: TimelineEvent;
  appointments: Appointment;
  samples: HealthSample;
  experiments: Experiment;
}

export type CollectionName = keyof RecordTypes;

/** All records as flat arrays, the shape of a backup file. */
export type RecordArrays = { [Name in CollectionName]: RecordTypes[Name][] };

/** All records as the store holds them: the collections that grow daily are split by month. */
export interface RecordCollections {
  checkIns: MonthlyCollection<CheckIn>;
  medications: readonly Medication[];
  doseLogs: MonthlyCollection<DoseLog>;
  events: MonthlyCollection<TimelineEvent>;
  appointments: readonly Appointment[];
  samples: MonthlyCollection<HealthSample>;
  experiments: readonly Experiment[];
}

export const checkInsAdapter = createMonthlyAdapter<CheckIn>(checkIn => checkIn.date);
export const doseLogsAdapter = createMonthlyAdapter<DoseLog>(log => log.date);
export const eventsAdapter = createMonthlyAdapter<TimelineEvent>(event => event.localDate);
export const samplesAdapter = createMonthlyAdapter<HealthSample>(sample => sample.localDate);

export function createEmptyRecords(): RecordArrays {
  return {
    checkIns: [],
    medications: [],
    doseLogs: [],
    events: [],
    appointments: [],
    samples: [],
    experiments: [],
  };
}

export function toRecordCollections(records: RecordArrays): RecordCollections {
  return {
    checkIns: checkInsAdapter.createCollection(records.checkIns),
    medications: records.medications,
    doseLogs: doseLogsAdapter.createCollection(records.doseLogs),
    events: eventsAdapter.createCollection(records.events),
    appointments: records.appointments,
    samples: samplesAdapter.createCollection(records.samples),
    experiments: records.experiments,
  };
}

export function toRecordArrays(collections: RecordCollections): RecordArrays {
  return {
    checkIns: checkInsAdapter.listAll(collections.checkIns),
    medications: [...collections.medications],
    doseLogs: doseLogsAdapter.listAll(collections.doseLogs),
    events: eventsAdapter.listAll(collections.events),
    appointments: [...collections.appointments],
    samples: samplesAdapter.listAll(collections.samples),
    experiments: [...collections.experiments],
  };
}
