import type { ChangeContext } from '../records/changeContext';
import { toDelete, toInsert, toUpdate, type RecordChanges } from '../records/recordChanges';
import { samplesAdapter, type RecordCollections } from '../records/records';
import { MANUAL_SOURCE_PREFIX, type HealthSample } from '../samples/healthSample';
import type { Instant, LocalDate } from '../time/localDate';
import { planEventDeletion } from '../timeline/eventDeletion';
import { listReferringEvents } from '../timeline/eventQueries';
import { createTimelineEvent, getEventInstant } from '../timeline/timelineEvent';

import {
  DIASTOLIC_TYPE,
  formatMeasurement,
  parseSampleType,
  toMeasurements,
  type Measurement,
} from './measurement';

export interface MeasurementFields extends Pick<
  Measurement,
  'date' | 'value' | 'diastolicValue' | 'unit'
> {
  /** The sample type; for blood pressure, the systolic type. */
  type: string;
}

/** Returns a `start` after every other reading of `date`, which keeps pairs distinct and ordered. */
function getNextStart(records: RecordCollections, date: LocalDate, now: Date): Instant {
  const start = getEventInstant(date, now);
  const lastStart = toMeasurements(samplesAdapter.listOnDate(records.samples, date)).pop()?.start;
  if (lastStart === undefined || lastStart < start) return start;
  return new Date(Date.parse(lastStart) + 1).toISOString();
}

/** Inserts a measurement with its timeline event, or updates `existingMeasurement` and its event. */
export function planMeasurementSave(
  records: RecordCollections,
  existingMeasurement: Measurement | undefined,
  fields: MeasurementFields,
  context: ChangeContext
): RecordChanges {
  const { now, createId } = context;
  const { date: localDate, unit, diastolicValue } = fields;
  const start =
    existingMeasurement?.date === localDate
      ? existingMeasurement.start
      : getNextStart(records, localDate, now);

  function planSample(before: HealthSample | null, type: string, value: number) {
    const id = before?.id ?? createId();
    const sourceId = before?.sourceId ?? `${MANUAL_SOURCE_PREFIX}${id}`;
    const updatedAt = now.toISOString();
    return {
      before,
      after: { id, updatedAt, sourceId, type, value, unit, start, end: start, localDate },
    };
  }

  const [existingSample = null, existingDiastolicSample = null] =
    existingMeasurement?.samples ?? [];
  const sampleChange = planSample(existingSample, fields.type, fields.value);
  const eventFields = {
    localDate,
    date: start,
    title: parseSampleType(fields.type).name,
    body: formatMeasurement(fields),
    refId: sampleChange.after.id,
  };
  const event =
    existingMeasurement &&
    listReferringEvents(records.events, existingMeasurement.sampleId, existingMeasurement.date)[0];

  return {
    samples:
      diastolicValue === null
        ? [sampleChange]
        : [sampleChange, planSample(existingDiastolicSample, DIASTOLIC_TYPE, diastolicValue)],
    events: [
      event
        ? toUpdate(event, eventFields, now)
        : toInsert(createTimelineEvent({ kind: 'note', ...eventFields }, context)),
    ],
  };
}

export function planMeasurementDeletion(
  records: RecordCollections,
  measurement: Measurement,
  now: Date
): RecordChanges {
  const events = listReferringEvents(records.events, measurement.sampleId, measurement.date);
  return {
    samples: measurement.samples.map(toDelete),
    ...planEventDeletion(events, records.appointments, now),
  };
}
