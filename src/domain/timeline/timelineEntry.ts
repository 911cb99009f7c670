import { joinParts } from '@/utils/text';

import { describeCheckIn } from '../checkIns/checkInText';
import { checkInsAdapter, samplesAdapter, type RecordCollections } from '../records/records';
import { isManualSample } from '../samples/healthSample';
import { describeSample } from '../samples/sampleText';

import type { TimelineEvent } from './timelineEvent';

export type EntrySources = Pick<
  RecordCollections,
  'checkIns' | 'medications' | 'appointments' | 'samples'
>;

/** An event with the text that she reads, taken from the record that the event refers to. */
export interface TimelineEntry {
  event: TimelineEvent;
  title: string;
  lines: string[];
  /** The medication that a medication change or a product check-in is about. */
  medicationId: string | null;
}

type EntryText = Partial<Omit<TimelineEntry, 'event'>>;

function describeMedicationReference(
  medicationId: string | null,
  sources: EntrySources
): EntryText {
  const medication = sources.medications.find(({ id }) => id === medicationId);
  return medication ? { title: medication.name, medicationId } : {};
}

function describeReference(event: TimelineEvent, sources: EntrySources): EntryText {
  switch (event.kind) {
    case 'note':
      return {};
    case 'medication_change':
      return describeMedicationReference(event.refId, sources);
    case 'checkin': {
      const checkIn = checkInsAdapter
        .listOnDate(sources.checkIns, event.localDate)
        .find(({ id }) => id === event.refId);
      if (!checkIn) return {};
      return {
        lines: describeCheckIn(checkIn),
        ...describeMedicationReference(checkIn.medicationId, sources),
      };
    }
    case 'appointment': {
      const appointment = sources.appointments.find(({ id }) => id === event.refId);
      if (!appointment) return {};
      const context = joinParts([
        appointment.status === 'cancelled' && 'Cancelled',
        appointment.location,
      ]);
      return { lines: [context, appointment.outcome].filter(line => line !== '') };
    }
    case 'imported': {
      const samples = samplesAdapter
        .listOnDate(sources.samples, event.localDate)
        .filter(sample => !isManualSample(sample));
      return samples.length > 0 ? { lines: [joinParts(samples.map(describeSample))] } : {};
    }
  }
}

/** Falls back to the event's own `title` and `body` when it refers to no existing record. */
export function resolveTimelineEntry(event: TimelineEvent, sources: EntrySources): TimelineEntry {
  return {
    event,
    title: event.title,
    lines: event.body === '' ? [] : [event.body],
    medicationId: null,
    ...describeReference(event, sources),
  };
}
