import { buildEvent } from '@tests/support/builders';

import { sortNewestFirst } from '../eventOrder';
import type { TimelineEvent } from '../timelineEvent';

function listSortedTitles(events: Partial<TimelineEvent>[]): string[] {
  return sortNewestFirst(events.map(buildEvent)).map(({ title }) => title);
}

describe('sortNewestFirst', () => {
  it('lists a month below its days and a year below its months', () => {
    const titles = listSortedTitles([
      { title: '1 Jan 1994', localDate: '1994-01-01' },
      { title: '1994', localDate: '1994-01-01', datePrecision: 'year' },
      { title: '31 Dec 1993', localDate: '1993-12-31' },
      { title: 'Jan 1994', localDate: '1994-01-01', datePrecision: 'month' },
    ]);

    expect(titles).toEqual(['1 Jan 1994', 'Jan 1994', '1994', '31 Dec 1993']);
  });

  it('orders the events of one day by time', () => {
    const titles = listSortedTitles([
      { title: 'Evening', date: '2027-01-08T20:00:00.000Z' },
      { title: 'Morning', date: '2027-01-08T08:00:00.000Z' },
    ]);

    expect(titles).toEqual(['Evening', 'Morning']);
  });

  it('lists the start of a stage below the other events of its date', () => {
    const titles = listSortedTitles([{ title: 'Note' }, { title: 'Stage', startsLifeStage: true }]);

    expect(titles).toEqual(['Note', 'Stage']);
  });
});
