import { mapItems, runTaskSync, type SlicedTask } from '@/utils/slicedTask';

import { getAppointmentDate } from '../appointments/appointment';
import type { Appointment } from '../appointments/appointment';
import type { CollectionName, RecordArrays, RecordTypes } from '../records/records';
import { isManualSample } from '../samples/healthSample';
import type { TimelineEvent } from '../timeline/timelineEvent';

import {
  CHECK_IN_JOIN_RULE,
  DOSE_LOG_JOIN_RULE,
  EVENT_JOIN_RULE,
  SAMPLE_JOIN_RULE,
} from './joinRules';
import { mergeCollection, type MergedCollection } from './mergeCollection';
import { inferStopDate } from './undatedStops';
import { createUnknownMedications } from './unknownMedications';

export type MergeResult = { [Name in CollectionName]: MergedCollection<RecordTypes[Name]> };

/**
 * Points `event` at the record that was kept. A `refId` without a record stays, so that a later
 * merge can supply the record; until then the timeline shows the event's own text.
 */
function relinkEvent(
  event: TimelineEvent,
  { appointments, checkIns, samples }: Pick<MergeResult, 'appointments' | 'checkIns' | 'samples'>
): TimelineEvent {
  if (event.refId === null) return event;
  if (event.kind === 'imported') return { ...event, refId: null };
  if (event.kind === 'appointment') {
    const appointment = appointments.findRecord(event.refId);
    if (!appointment || appointment.at === event.date) return event;
    return { ...event, date: appointment.at, localDate: getAppointmentDate(appointment) };
  }

  const checkIn = event.kind === 'checkin' ? checkIns.findRecord(event.refId) : undefined;
  const sample = event.kind === 'note' ? samples.findRecord(event.refId) : undefined;
  const refId = (checkIn ?? sample)?.id ?? event.refId;
  // The timeline finds a check-in or a measurement by the date of its event.
  const measurementDate = sample && isManualSample(sample) ? sample.localDate : undefined;
  const localDate = checkIn?.date ?? measurementDate ?? event.localDate;
  return refId === event.refId && localDate === event.localDate
    ? event
    : { ...event, refId, localDate };
}

function relinkAppointment(appointment: Appointment, events: MergeResult['events']): Appointment {
  const eventIds = appointment.eventIds.flatMap(id => events.findRecord(id)?.id ?? []);
  return { ...appointment, eventIds: [...new Set(eventIds)] };
}

/** The sliced form of `mergeRecords`. Each collection is merged after those that it refers to. */
export function* mergeAllCollections(
  local: RecordArrays,
  incoming: RecordArrays
): SlicedTask<MergeResult> {
  const checkIns = yield* mergeCollection(local.checkIns, incoming.checkIns, CHECK_IN_JOIN_RULE);
  const doseLogs = yield* mergeCollection(local.doseLogs, incoming.doseLogs, DOSE_LOG_JOIN_RULE);
  const samples = yield* mergeCollection(local.samples, incoming.samples, SAMPLE_JOIN_RULE);
  const experiments = yield* mergeCollection(local.experiments, incoming.experiments);

  const knownMedications = [
    ...local.medications,
    ...incoming.medications.map(medication => inferStopDate(medication, incoming)),
  ];
  const medications = yield* mergeCollection(
    knownMedications,
    yield* createUnknownMedications(knownMedications, [doseLogs.records, checkIns.records])
  );
  const subjects = {
    checkIns,
    samples,
    appointments: yield* mergeCollection(local.appointments, incoming.appointments),
  };
  const events = yield* mergeCollection(
    yield* mapItems(local.events, event => relinkEvent(event, subjects)),
    yield* mapItems(incoming.events, event => relinkEvent(event, subjects)),
    EVENT_JOIN_RULE
  );
  const appointments = yield* mergeCollection(
    [],
    subjects.appointments.records.map(appointment => relinkAppointment(appointment, events))
  );
  return { checkIns, medications, doseLogs, events, appointments, samples, experiments };
}

export function getMergedRecords(result: MergeResult): RecordArrays {
  return {
    checkIns: result.checkIns.records,
    medications: result.medications.records,
    doseLogs: result.doseLogs.records,
    events: result.events.records,
    appointments: result.appointments.records,
    samples: result.samples.records,
    experiments: result.experiments.records,
  };
}

/**
 * Keeps the later version of each id (the local one on a tie), joins records that share a natural
 * key, and makes references follow the record that is kept. Merging twice equals merging once.
 */
export function mergeRecords(
  localRecords: RecordArrays,
  incomingRecords: RecordArrays
): RecordArrays {
  return getMergedRecords(runTaskSync(mergeAllCollections(localRecords, incomingRecords)));
}
