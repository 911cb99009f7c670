import { joinParts } from '@/utils/text';

import { describeCheckIn } from '../checkIns/checkInText';
import { formatMeasurement } from '../measurements/measurement';
import type { Medication } from '../medications/medication';
import { describeSample } from '../samples/sampleText';

import type { EntrySources } from './entrySources';
import { getEventSubject, type EventSubject } from './eventSubject';
import type { TimelineEvent } from './timelineEvent';

/** An event with its display text, taken from the record that the event refers to. */
export interface TimelineEntry {
  event: TimelineEvent;
  title: string;
  lines: string[];
  /** The medication that a medication change or a product check-in is about. */
  medicationId: string | null;
}

/** A restored event can carry text of its own, which is shown with that of its subject. */
function listEntryLines({ title, body }: TimelineEvent, subject: EventSubject): string[] {
  switch (subject.type) {
    case 'medication':
      return title === subject.medication.name ? [body] : [title, body];
    case 'checkIn':
      return [...describeCheckIn(subject.checkIn), body];
    case 'appointment': {
      const { status, location, outcome } = subject.appointment;
      return [joinParts([status === 'cancelled' && 'Cancelled', location]), outcome, body];
    }
    case 'measurement':
      return [formatMeasurement(subject.measurement)];
    case 'importedDay':
      return [joinParts(subject.samples.map(describeSample)), body];
    default:
      return [body];
  }
}

function findSubjectMedication(
  subject: EventSubject,
  medications: readonly Medication[]
): Medication | undefined {
  if (subject.type === 'medication') return subject.medication;
  if (subject.type !== 'checkIn') return undefined;
  return medications.find(({ id }) => id === subject.checkIn.medicationId);
}

export function createTimelineEntry(
  event: TimelineEvent,
  subject: EventSubject,
  medications: readonly Medication[]
): TimelineEntry {
  const medication = findSubjectMedication(subject, medications);
  return {
    event,
    title: medication?.name ?? event.title,
    lines: [...new Set(listEntryLines(event, subject))].filter(line => line !== ''),
    medicationId: medication?.id ?? null,
  };
}

/** Falls back to the event's own `title` and `body` when it refers to no existing record. */
export function resolveTimelineEntry(event: TimelineEvent, sources: EntrySources): TimelineEntry {
  return createTimelineEntry(event, getEventSubject(event, sources), sources.medications);
}
