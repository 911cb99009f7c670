import type { RecordArrays } from '@/domain/records/records';
import {
  buildAppointment,
  buildCheckIn,
  buildCollections,
  buildEvent,
  buildMedication,
} from '@tests/support/builders';

import { createMonthReader, EMPTY_FILTER, type TimelineFilter } from '../timelineFilter';

const MONTH_EVENTS = [
  buildEvent({ id: 'note', title: 'Ménière attack', body: 'Couldn’t stand', tags: ['Ears'] }),
  buildEvent({ id: 'flagged-note', title: 'Second attack', flagged: true }),
  buildEvent({ id: 'daily', kind: 'checkin', refId: 'check-in-1' }),
  buildEvent({ id: 'product', kind: 'checkin', refId: 'check-in-2' }),
  buildEvent({ id: 'change', kind: 'medication_change', refId: 'medication-1' }),
  buildEvent({ id: 'appointment', kind: 'appointment', refId: 'appointment-1' }),
];

const RECORDS = {
  medications: [buildMedication({ name: 'Estradiol gel' })],
  appointments: [buildAppointment({ id: 'appointment-1', outcome: 'Blood test booked' })],
  checkIns: [
    buildCheckIn({
      id: 'check-in-1',
      sleep: 2,
      symptoms: [{ name: 'Night sweats', severity: 2 }],
      note: 'Changed the sheets',
    }),
    buildCheckIn({
      id: 'check-in-2',
      type: 'product',
      medicationId: 'medication-1',
      sideEffects: ['Headache'],
    }),
  ],
};

function listMatchingIds(
  filter: Partial<TimelineFilter>,
  records: Partial<RecordArrays> = RECORDS
) {
  const readMonth = createMonthReader({ ...EMPTY_FILTER, ...filter }, buildCollections(records));
  return readMonth(MONTH_EVENTS).map(({ event }) => event.id);
}

describe('search', () => {
  it.each([
    { field: 'title', query: 'second', expectedIds: ['flagged-note'] },
    { field: 'note text', query: 'stand', expectedIds: ['note'] },
    { field: 'tag', query: '#ears', expectedIds: ['note'] },
    { field: 'check-in note', query: 'sheets', expectedIds: ['daily'] },
    { field: 'symptom', query: 'sweats', expectedIds: ['daily'] },
    { field: 'side effect', query: 'headache', expectedIds: ['product'] },
    { field: 'medication name', query: 'estradiol', expectedIds: ['change', 'product'] },
    { field: 'appointment outcome', query: 'blood', expectedIds: ['appointment'] },
  ])('matches the $field', ({ query, expectedIds }) => {
    expect(listMatchingIds({ query })).toEqual(expectedIds);
  });

  it('ignores case and accents', () => {
    expect(listMatchingIds({ query: 'MENIERE' })).toEqual(['note']);
  });

  it('treats straight and curly apostrophes as equal', () => {
    expect(listMatchingIds({ query: "couldn't" })).toEqual(['note']);
  });

  it('requires every word, in any order', () => {
    expect(listMatchingIds({ query: ' headache  gel ' })).toEqual(['product']);
  });

  it('does not match the label of a rating', () => {
    expect(listMatchingIds({ query: 'sleep' })).toEqual([]);
  });

  it('treats regular expression syntax as text', () => {
    expect(listMatchingIds({ query: '.*' })).toEqual([]);
  });

  it('re-indexes a month after its check-in changes', () => {
    listMatchingIds({ query: 'swim' });
    const checkIns = [buildCheckIn({ id: 'check-in-1', note: 'Long swim' })];

    expect(listMatchingIds({ query: 'swim' }, { checkIns })).toEqual(['daily']);
  });
});

describe('filters', () => {
  it('keeps any of the selected kinds', () => {
    expect(listMatchingIds({ kinds: ['appointment', 'medication_change'] })).toEqual([
      'appointment',
      'change',
    ]);
  });

  it('matches a tag in any case', () => {
    expect(listMatchingIds({ tags: ['ears'] })).toEqual(['note']);
  });

  it('combines with the search', () => {
    expect(listMatchingIds({ query: 'attack', isFlaggedOnly: true })).toEqual(['flagged-note']);
  });
});
