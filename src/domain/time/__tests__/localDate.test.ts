import fc from 'fast-check';

import { setTimeZone } from '@tests/support/timeZone';

import {
  addLocalDays,
  addLocalMonths,
  countDaysBetween,
  getTrailingRange,
  listDates,
  toLocalDate,
} from '../localDate';

const TIME_ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];

describe('local dates', () => {
  it('reads the day in the device zone, not in UTC', () => {
    setTimeZone('America/Los_Angeles');

    expect(toLocalDate(new Date('2027-05-26T03:00:00Z'))).toBe('2027-05-25');
  });

  it('includes the last day in a trailing range', () => {
    expect(getTrailingRange('2027-01-08', 30)).toEqual({
      fromDate: '2026-12-10',
      toDate: '2027-01-08',
    });
  });

  it('lists a leap day', () => {
    expect(listDates('2028-02-28', '2028-03-01')).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });

  it('lists nothing for a reversed range', () => {
    expect(listDates('2027-01-02', '2027-01-01')).toEqual([]);
  });

  it('subtracts months across a year boundary', () => {
    expect(addLocalMonths('2027-01', -1)).toBe('2026-12');
  });

  it.each(TIME_ZONES)('adds, counts and lists days consistently in %s', timeZone => {
    setTimeZone(timeZone);

    fc.assert(
      fc.property(fc.integer({ min: -3000, max: 3000 }), fc.nat(60), (offsetDays, dayCount) => {
        const fromDate = addLocalDays('2027-01-08', offsetDays);
        const toDate = addLocalDays(fromDate, dayCount);

        expect(countDaysBetween(fromDate, toDate)).toBe(dayCount);
        expect(new Set(listDates(fromDate, toDate)).size).toBe(dayCount + 1);
      })
    );
  });
});
