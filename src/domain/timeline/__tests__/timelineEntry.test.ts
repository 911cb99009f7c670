import type { RecordArrays } from '@/domain/records/records';
import {
  buildAppointment,
  buildCollections,
  buildEvent,
  buildMedication,
  buildSample,
} from '@tests/support/builders';
import { buildManualSample } from '@tests/support/historyBuilders';

import { resolveTimelineEntry } from '../timelineEntry';
import type { TimelineEvent } from '../timelineEvent';

function listEntryLines(
  eventFields: Partial<TimelineEvent>,
  records: Partial<RecordArrays>
): string[] {
  return resolveTimelineEntry(buildEvent(eventFields), buildCollections(records)).lines;
}

describe('resolveTimelineEntry', () => {
  it('keeps a restored medication change that is described only by its title', () => {
    const lines = listEntryLines(
      { kind: 'medication_change', refId: 'medication-1', title: 'Dose raised to 75' },
      { medications: [buildMedication()] }
    );

    expect(lines).toEqual(['Dose raised to 75']);
  });

  it("keeps the body of a restored appointment's event", () => {
    const lines = listEntryLines(
      { kind: 'appointment', refId: 'review', body: 'Fast from midnight' },
      { appointments: [buildAppointment({ id: 'review', location: 'Clinic' })] }
    );

    expect(lines).toEqual(['Clinic', 'Fast from midnight']);
  });

  it('names a restored sample of an unlisted type', () => {
    const samples = [buildSample({ type: 'sleepDuration', value: 7.25, unit: 'h' })];

    expect(listEntryLines({ kind: 'imported' }, { samples })).toEqual(['Sleep duration 7.25 h']);
  });

  it("reads a measurement from its sample when a merge left the event's body stale", () => {
    const sample = buildManualSample({ value: 68.4 });

    expect(listEntryLines({ refId: sample.id, body: '86.4 kg' }, { samples: [sample] })).toEqual([
      '68.4 kg',
    ]);
  });
});
