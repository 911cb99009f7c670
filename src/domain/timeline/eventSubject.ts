import type { Appointment } from '../appointments/appointment';
import type { CheckIn } from '../checkIns/checkIn';
import { toMeasurements, type Measurement } from '../measurements/measurement';
import type { Medication } from '../medications/medication';
import { checkInsAdapter, samplesAdapter } from '../records/records';
import { isManualSample, type HealthSample } from '../samples/healthSample';
import type { LocalDate } from '../time/localDate';

import type { EntrySources } from './entrySources';
import type { TimelineEvent } from './timelineEvent';

/** The record that an event represents, which is the target of Edit and Delete. */
export type EventSubject =
  | { type: 'checkIn'; checkIn: CheckIn }
  | { type: 'medication'; medication: Medication }
  | { type: 'appointment'; appointment: Appointment }
  | { type: 'measurement'; measurement: Measurement }
  | { type: 'importedDay'; samples: HealthSample[] }
  | { type: 'lifeStage' }
  | { type: 'note' };

export function listImportedSamples(
  samples: EntrySources['samples'],
  date: LocalDate
): HealthSample[] {
  return samplesAdapter.listOnDate(samples, date).filter(sample => !isManualSample(sample));
}

function findReferencedSubject(
  { kind, refId, localDate }: TimelineEvent,
  sources: EntrySources
): EventSubject | undefined {
  const isReferenced = ({ id }: { id: string }) => id === refId;
  switch (kind) {
    case 'checkin': {
      const checkIn = checkInsAdapter.listOnDate(sources.checkIns, localDate).find(isReferenced);
      return checkIn && { type: 'checkIn', checkIn };
    }
    case 'medication_change': {
      const medication = sources.medications.find(isReferenced);
      return medication && { type: 'medication', medication };
    }
    case 'appointment': {
      const appointment = sources.appointments.find(isReferenced);
      return appointment && { type: 'appointment', appointment };
    }
    case 'note': {
      const measurements = toMeasurements(samplesAdapter.listOnDate(sources.samples, localDate));
      const measurement = measurements.find(({ sampleId }) => sampleId === refId);
      return measurement && { type: 'measurement', measurement };
    }
    case 'imported': {
      const samples = listImportedSamples(sources.samples, localDate);
      return samples.length > 0 ? { type: 'importedDay', samples } : undefined;
    }
  }
}

/** An event whose record is missing is treated as a note. */
export function getEventSubject(event: TimelineEvent, sources: EntrySources): EventSubject {
  if (event.startsLifeStage) return { type: 'lifeStage' };
  return findReferencedSubject(event, sources) ?? { type: 'note' };
}
