import fc from 'fast-check';

import { getTrailingRange, listDates } from '@/domain/time/localDate';

import { getAutomaticImportRange, splitIntoBatches } from '../importRanges';

describe('getAutomaticImportRange', () => {
  it.each([
    ['is null', null, '2027-01-02'],
    ['is recent', '2026-12-20T10:00:00.000Z', '2026-12-14'],
    ['is over a year old', '2020-01-01T10:00:00.000Z', '2026-01-09'],
    ['is in the future', '2028-01-01T10:00:00.000Z', '2027-01-02'],
  ])('when lastImportAt %s (%s), starts on %s', (_description, lastImportAt, fromDate) => {
    expect(getAutomaticImportRange(lastImportAt, '2027-01-08')).toEqual({
      fromDate,
      toDate: '2027-01-08',
    });
  });
});

describe('splitIntoBatches', () => {
  it('covers each day of any range once', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 365 }), dayCount => {
        const range = getTrailingRange('2027-01-08', dayCount);

        const dates = splitIntoBatches(range).flatMap(({ fromDate, toDate }) =>
          listDates(fromDate, toDate)
        );

        expect(dates).toEqual(listDates(range.fromDate, range.toDate));
      })
    );
  });
});
