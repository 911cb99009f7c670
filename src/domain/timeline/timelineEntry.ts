import { joinParts } from '@/utils/text';

import { describeCheckIn } from '../checkIns/checkInText';
import type { Medication } from '../medications/medication';
import type { RecordCollections } from '../records/records';
import { describeSample } from '../samples/sampleText';

import { getEventSubject } from './eventSubject';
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

interface EntryContent {
  lines: string[];
  medication?: Medication;
}

function getEntryContent(event: TimelineEvent, sources: EntrySources): EntryContent {
  const subject = getEventSubject(event, sources);
  switch (subject.type) {
    case 'medication':
      return { lines: [event.body], medication: subject.medication };
    case 'checkIn':
      return {
        lines: describeCheckIn(subject.checkIn),
        medication: sources.medications.find(({ id }) => id === subject.checkIn.medicationId),
      };
    case 'appointment': {
      const { status, location, outcome } = subject.appointment;
      return { lines: [joinParts([status === 'cancelled' && 'Cancelled', location]), outcome] };
    }
    case 'importedDay':
      return { lines: [joinParts(subject.samples.map(describeSample)), event.body] };
    default:
      return { lines: [event.body] };
  }
}

/** Falls back to the event's own `title` and `body` when it refers to no existing record. */
export function resolveTimelineEntry(event: TimelineEvent, sources: EntrySources): TimelineEntry {
  const { lines, medication } = getEntryContent(event, sources);
  return {
    event,
    title: medication?.name ?? event.title,
    lines: lines.filter(line => line !== ''),
    medicationId: medication?.id ?? null,
  };
}
