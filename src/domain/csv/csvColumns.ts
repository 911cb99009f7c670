import { joinParts } from '@/utils/text';

import type { CheckIn } from '../checkIns/checkIn';
import { FLOW_DESCRIPTIONS } from '../checkIns/checkInText';
import type { DoseLog } from '../doses/doseLog';
import { toCourseDate } from '../medications/courseDates';
import type { Medication, Regimen } from '../medications/medication';
import { getNearestRegimen, isMedicationActive } from '../medications/regimens';
import { describeRegimen } from '../medications/regimenText';
import { isManualSample, type HealthSample } from '../samples/healthSample';
import { describeSampleFlow } from '../samples/sampleText';
import type { DateFormatter, DatePrecision } from '../time/dateFormatter';
import { toLocalDate, toLocalTime, type Instant, type LocalDate } from '../time/localDate';
import type { TimelineEvent } from '../timeline/timelineEvent';

import type { CsvColumns } from './csvWriter';

type MedicationsById = ReadonlyMap<string | null, Medication>;

const LIST_SEPARATOR = '; ';
const DATE_LENGTHS: Record<DatePrecision, number> = { year: 4, month: 7, day: 10 };

function formatFlag(isSet: boolean): string {
  return isSet ? 'yes' : '';
}

/** A form that spreadsheets read as a date and time, in the device's time zone. */
function formatInstant(instant: Instant): string {
  const date = new Date(instant);
  return `${toLocalDate(date)} ${toLocalTime(date)}`;
}

export function createCheckInColumns(medicationsById: MedicationsById): CsvColumns<CheckIn> {
  return {
    Date: checkIn => checkIn.date,
    Type: checkIn => checkIn.type,
    'Mood (1-5)': checkIn => checkIn.mood,
    'Energy (1-5)': checkIn => checkIn.energy,
    'Sleep (1-5)': checkIn => checkIn.sleep,
    Flow: checkIn => FLOW_DESCRIPTIONS[checkIn.flow],
    'Symptoms (severity 1-3)': checkIn =>
      checkIn.symptoms
        .map(({ name, severity }) => joinParts([name, severity !== null && `(${severity})`], ' '))
        .join(LIST_SEPARATOR),
    'Pain (0-10)': checkIn => checkIn.painScore,
    'Limited my day': checkIn => formatFlag(checkIn.isActivityLimited),
    Product: checkIn => medicationsById.get(checkIn.medicationId)?.name,
    'Benefit (0-10)': checkIn => checkIn.benefit,
    'Side effects': checkIn => checkIn.sideEffects.join(LIST_SEPARATOR),
    Note: checkIn => checkIn.note,
  };
}

export function createDoseColumns(medicationsById: MedicationsById): CsvColumns<DoseLog> {
  function findRegimen(log: DoseLog): Regimen | undefined {
    const medication = medicationsById.get(log.medicationId);
    return medication && getNearestRegimen(medication, log.date);
  }
  return {
    Date: log => log.date,
    Time: log => log.time,
    Medication: log => medicationsById.get(log.medicationId)?.name,
    Status: log => log.status,
    Amount: log => log.amount,
    Unit: log => findRegimen(log)?.doseUnit,
    Strength: log => findRegimen(log)?.strength,
    'As needed': log => formatFlag(log.scheduledAt === null),
    'Taken at': log => (log.status === 'taken' ? formatInstant(log.actionAt) : ''),
  };
}

function truncateCourseDate(medication: Medication, date: LocalDate): string {
  return date.slice(0, DATE_LENGTHS[toCourseDate(medication, date).datePrecision]);
}

export function createMedicationColumns(
  today: LocalDate,
  formatter: DateFormatter
): CsvColumns<Medication & Regimen> {
  return {
    Medication: row => row.name,
    Form: row => row.form,
    From: row => truncateCourseDate(row, row.startDate),
    To: row => row.endDate && truncateCourseDate(row, row.endDate),
    Amount: row => row.doseAmount,
    Unit: row => row.doseUnit,
    Strength: row => row.strength,
    Schedule: row => describeRegimen(row, formatter),
    Reason: row => row.reason,
    'Side effects': row => row.knownSideEffects.join(LIST_SEPARATOR),
    'Status today': row => (isMedicationActive(row, today) ? 'active' : 'stopped'),
    'Reason for stopping': row => row.stopReason,
  };
}

export const NOTE_COLUMNS: CsvColumns<TimelineEvent> = {
  Date: event => event.localDate.slice(0, DATE_LENGTHS[event.datePrecision]),
  Title: event => event.title,
  Text: event => event.body,
  'Life stage': event => event.lifeStage,
  'Starts life stage': event => formatFlag(event.startsLifeStage),
  Tags: event => event.tags.join(LIST_SEPARATOR),
  Flagged: event => formatFlag(event.flagged),
};

export const SAMPLE_COLUMNS: CsvColumns<HealthSample> = {
  Date: sample => sample.localDate,
  Type: sample => sample.type,
  Value: sample => describeSampleFlow(sample) || sample.value,
  Unit: sample => sample.unit,
  Start: sample => formatInstant(sample.start),
  End: sample => formatInstant(sample.end),
  Source: sample => (isManualSample(sample) ? 'typed' : 'imported'),
};
