import type { RecordArrays } from '@/domain/records/records';
import {
  buildCheckIn,
  buildCollections,
  buildEvent,
  buildMedication,
  buildRegimen,
} from '@tests/support/builders';

import { limitMilestones, listMilestones } from '../milestones';

function buildMilestones(records: Partial<RecordArrays>) {
  const collections = buildCollections(records);
  return listMilestones(collections.events, collections);
}

describe('listMilestones', () => {
  it('omits unflagged check-ins, imports and measurements', () => {
    const events = [
      buildEvent({ kind: 'checkin' }),
      buildEvent({ kind: 'imported' }),
      buildEvent({ kind: 'note', refId: 'sample-1' }),
    ];

    expect(buildMilestones({ events })).toEqual([]);
  });

  it('describes a flagged check-in by its first line', () => {
    const checkIn = buildCheckIn({ painScore: 9 });
    const event = buildEvent({
      kind: 'checkin',
      title: 'Daily check-in',
      refId: checkIn.id,
      flagged: true,
    });

    expect(buildMilestones({ checkIns: [checkIn], events: [event] })).toMatchObject([
      { title: 'Daily check-in: Pain 9 of 10' },
    ]);
  });

  it('continues a course through a dose change and ends it at a break', () => {
    const regimens = [
      buildRegimen({ startDate: '1997-03-01', endDate: '1999-12-31' }),
      buildRegimen({ startDate: '2000-01-01', endDate: '2007-06-30', doseAmount: 2 }),
      buildRegimen({ startDate: '2010-02-01' }),
    ];

    expect(buildMilestones({ medications: [buildMedication({ regimens })] })).toMatchObject([
      { course: { startDate: '2010-02-01', endDate: null } },
      { course: { startDate: '1997-03-01', endDate: '2007-06-30' } },
    ]);
  });

  it('lists a course and its flagged start event as one milestone', () => {
    const event = buildEvent({
      kind: 'medication_change',
      localDate: '2027-01-01',
      refId: 'medication-1',
      flagged: true,
    });

    expect(buildMilestones({ medications: [buildMedication()], events: [event] })).toMatchObject([
      { title: 'Levothyroxine', eventId: event.id, isFlagged: true },
    ]);
  });
});

describe('limitMilestones', () => {
  it('keeps flagged and approximate notes ahead of newer notes, in date order', () => {
    const milestones = buildMilestones({
      events: [
        buildEvent({ title: 'Flagged', localDate: '2001-03-03', flagged: true }),
        buildEvent({ title: 'Approximate', localDate: '2005-01-01', datePrecision: 'year' }),
        buildEvent({ title: 'Recent', localDate: '2027-01-02' }),
      ],
    });

    expect(limitMilestones(milestones, 2)).toMatchObject([
      { title: 'Approximate' },
      { title: 'Flagged' },
    ]);
  });
});
