import { buildCollections, buildEvent } from '@tests/support/builders';

import { groupIntoWeeks, listApproximateEvents, listCalendarDays } from '../calendarMonth';

describe('listCalendarDays', () => {
  it.each([
    ['2027-02', 28],
    ['2028-02', 29],
    ['2027-03', 31],
    ['2027-12', 31],
  ])('lists every day of %s', (monthKey, dayCount) => {
    expect(listCalendarDays(buildCollections(), monthKey)).toHaveLength(dayCount);
  });

  it('marks no day for an event dated by year', () => {
    const events = [buildEvent({ localDate: '1994-01-01', datePrecision: 'year' })];

    expect(listCalendarDays(buildCollections({ events }), '1994-01')[0]?.hasEntry).toBe(false);
  });
});

describe('groupIntoWeeks', () => {
  it.each([
    [[1, 2, 3, 4, 5, 6, 0], 4],
    [[0, 1, 2, 3, 4, 5, 6], 5],
    [[6, 0, 1, 2, 3, 4, 5], 6],
  ])('with weekdays %j, puts Friday 1 January in column %i', (orderedWeekdays, columnIndex) => {
    const weeks = groupIntoWeeks(listCalendarDays(buildCollections(), '2027-01'), orderedWeekdays);

    expect(weeks[0]?.[columnIndex]?.date).toBe('2027-01-01');
  });

  it('adds a sixth row when the month needs one', () => {
    const days = listCalendarDays(buildCollections(), '2027-01');

    expect(groupIntoWeeks(days, [0, 1, 2, 3, 4, 5, 6])[5]?.[0]?.date).toBe('2027-01-31');
  });
});

describe('listApproximateEvents', () => {
  it('lists the events dated by the month or its year', () => {
    const { events } = buildCollections({
      events: [
        buildEvent({ title: 'Year', localDate: '1994-01-01', datePrecision: 'year' }),
        buildEvent({ title: 'January', localDate: '1994-01-01', datePrecision: 'month' }),
        buildEvent({ title: 'June', localDate: '1994-06-01', datePrecision: 'month' }),
        buildEvent({ title: 'Exact', localDate: '1994-06-01' }),
      ],
    });

    expect(listApproximateEvents(events, '1994-06').map(({ title }) => title)).toEqual([
      'June',
      'Year',
    ]);
  });
});
