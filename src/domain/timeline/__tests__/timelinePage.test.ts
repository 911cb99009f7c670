import { array, assert, constantFrom, nat, property } from 'fast-check';

import { eventsAdapter } from '@/domain/records/records';
import { buildCollections, buildEvent } from '@tests/support/builders';

import { sortNewestFirst } from '../eventOrder';
import { createMonthReader, EMPTY_FILTER } from '../timelineFilter';
import { findNewerCursor, readTimelinePage, type TimelineCursor } from '../timelinePage';

const DATES = ['1994-05-01', '1994-05-20', '2010-03-03', '2026-12-31', '2027-01-02'];
const EVENTS = eventsAdapter.createCollection(
  DATES.map(localDate => buildEvent({ id: localDate, localDate }))
);
const NO_LIMITS = { entryLimit: Infinity, scanLimit: Infinity };
const readMonth = createMonthReader(EMPTY_FILTER, buildCollections());

function listIdsFrom(cursor: TimelineCursor | undefined, events = EVENTS): string[] {
  const { entries } = readTimelinePage(events, readMonth, { ...NO_LIMITS, cursor });
  return entries.map(({ event }) => event.id);
}

describe('readTimelinePage', () => {
  it('reads only the months that fill the page', () => {
    const readMonthSpy = jest.fn(readMonth);

    readTimelinePage(EVENTS, readMonthSpy, { ...NO_LIMITS, entryLimit: 2 });

    expect(readMonthSpy).toHaveBeenCalledTimes(2);
  });

  it('pauses a scan without matches at the scan limit', () => {
    expect(readTimelinePage(EVENTS, () => [], { ...NO_LIMITS, scanLimit: 2 })).toEqual({
      entries: [],
      stopReason: 'scanLimit',
    });
  });

  it('starts at the date of a cursor whose event is missing', () => {
    expect(listIdsFrom({ localDate: '1994-05-10', id: 'deleted' })).toEqual(['1994-05-01']);
  });

  it('lists the event at any cursor, then every older event once', () => {
    assert(
      property(array(constantFrom(...DATES), { minLength: 1 }), nat(), (dates, offset) => {
        const events = dates.map(localDate => buildEvent({ localDate }));
        const expectedEvents = sortNewestFirst(events).slice(offset % events.length);

        expect(listIdsFrom(expectedEvents[0], eventsAdapter.createCollection(events))).toEqual(
          expectedEvents.map(({ id }) => id)
        );
      })
    );
  });
});

describe('findNewerCursor', () => {
  const oldestCursor = { localDate: '1994-05-01', id: '1994-05-01' };

  it('moves by the event count across months', () => {
    expect(findNewerCursor(EVENTS, oldestCursor, 2)?.id).toBe('2010-03-03');
  });

  it('stops at the newest event', () => {
    expect(findNewerCursor(EVENTS, oldestCursor, 20)?.id).toBe('2027-01-02');
  });

  it('returns undefined at the newest event', () => {
    expect(findNewerCursor(EVENTS, { localDate: '2027-01-02' }, 20)).toBeUndefined();
  });
});
