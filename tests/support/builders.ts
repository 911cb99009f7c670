import type { Appointment } from '@/domain/appointments/appointment';
import { EMPTY_ANSWERS, type CheckIn } from '@/domain/checkIns/checkIn';
import type { DoseLog } from '@/domain/doses/doseLog';
import type { Experiment } from '@/domain/experiments/experiment';
import { createDefaultRegimen } from '@/domain/medications/dosing';
import type { Medication, Regimen } from '@/domain/medications/medication';
import type { ChangeContext } from '@/domain/records/changeContext';
import {
  createEmptyRecords,
  toRecordCollections,
  type RecordArrays,
  type RecordCollections,
} from '@/domain/records/records';
import type { HealthSample } from '@/domain/samples/healthSample';
import { createDateFormatter } from '@/domain/time/dateFormatter';
import { combineDateAndTime, toLocalNoon } from '@/domain/time/localDate';
import { createTimelineEvent, type TimelineEvent } from '@/domain/timeline/timelineEvent';
import { DEFAULT_NOW } from '@dev/services.fake';
import { BRITISH_PREFERENCES } from '@dev/systemSettings.fake';

const TODAY = '2027-01-08';
const UPDATED_AT = '2027-01-01T00:00:00.000Z';

export const britishFormatter = createDateFormatter(BRITISH_PREFERENCES);

let idCount = 0;

function createId(): string {
  idCount += 1;
  return `record-${idCount}`;
}

export function buildChangeContext(now = DEFAULT_NOW): ChangeContext {
  return { now: new Date(now), createId };
}

export function buildCollections(records: Partial<RecordArrays> = {}): RecordCollections {
  return toRecordCollections({ ...createEmptyRecords(), ...records });
}

/** One tablet every day at 08:00 from 1 January 2027. */
export function buildRegimen({
  startDate = '2027-01-01',
  ...overrides
}: Partial<Regimen> = {}): Regimen {
  return { ...createDefaultRegimen(startDate), ...overrides };
}

/** `regimen` is shorthand for a `regimens` array of one. */
export function buildMedication({
  regimen,
  ...overrides
}: Partial<Medication> & { regimen?: Partial<Regimen> } = {}): Medication {
  return {
    id: 'medication-1',
    updatedAt: UPDATED_AT,
    name: 'Levothyroxine',
    form: 'Tablet',
    reason: '',
    knownSideEffects: [],
    remindersOn: true,
    status: 'active',
    regimens: [buildRegimen(regimen)],
    trackingStartedAt: UPDATED_AT,
    hasYearOnlyDates: false,
    stopReason: '',
    supplyCount: null,
    ...overrides,
  };
}

export function buildDoseLog({
  date = TODAY,
  time = '08:00',
  ...overrides
}: Partial<DoseLog> = {}): DoseLog {
  const scheduledAt = combineDateAndTime(date, time).toISOString();
  return {
    id: createId(),
    updatedAt: UPDATED_AT,
    medicationId: 'medication-1',
    date,
    time,
    scheduledAt,
    actionAt: scheduledAt,
    status: 'taken',
    amount: 1,
    ...overrides,
  };
}

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    id: createId(),
    updatedAt: UPDATED_AT,
    createdAt: UPDATED_AT,
    type: 'daily',
    date: TODAY,
    ...EMPTY_ANSWERS,
    ...overrides,
  };
}

export function buildEvent({
  localDate = TODAY,
  ...overrides
}: Partial<TimelineEvent> = {}): TimelineEvent {
  return {
    ...createTimelineEvent(
      { kind: 'note', localDate, title: 'Note' },
      buildChangeContext(UPDATED_AT)
    ),
    ...overrides,
  };
}

export function buildAppointment(overrides: Partial<Appointment> = {}): Appointment {
  return {
    id: createId(),
    updatedAt: UPDATED_AT,
    at: '2027-01-14T10:20:00.000Z',
    clinicianType: 'GP',
    location: '',
    questions: [],
    eventIds: [],
    outcome: '',
    status: 'planned',
    reminderOn: false,
    ...overrides,
  };
}

export function buildSample({
  localDate = TODAY,
  type = 'steps',
  ...overrides
}: Partial<HealthSample> = {}): HealthSample {
  const start = toLocalNoon(localDate).toISOString();
  return {
    id: createId(),
    updatedAt: UPDATED_AT,
    sourceId: `${type}:${localDate}`,
    type,
    value: 7412,
    unit: 'count',
    start,
    end: start,
    localDate,
    ...overrides,
  };
}

export function buildExperiment(overrides: Partial<Experiment> = {}): Experiment {
  return {
    id: createId(),
    updatedAt: UPDATED_AT,
    template: 'Does bedtime magnesium change sleep?',
    metric: 'sleep',
    medicationId: null,
    baselineStart: '2027-01-01',
    baselineDays: 7,
    trialDays: 7,
    status: 'baseline',
    resultDiff: null,
    ...overrides,
  };
}
