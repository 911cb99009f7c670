import fc from 'fast-check';

import { addLocalDays } from '@/domain/time/localDate';
import { buildCheckIn } from '@tests/support/builders';

import { listMonthKeys } from '../monthlyCollection';
import { invertChanges, toInsert, toUpdate } from '../recordChanges';
import { checkInsAdapter } from '../records';

const NOW = new Date('2027-01-08T09:00');
const dateArbitrary = fc
  .integer({ min: 0, max: 120 })
  .map(dayCount => addLocalDays('2026-11-01', dayCount));

function buildCollection(dates: readonly string[]) {
  return checkInsAdapter.createCollection(dates.map(date => buildCheckIn({ date })));
}

describe('a monthly collection', () => {
  it('keeps the reference of a month that did not change', () => {
    const collection = buildCollection(['2026-12-31', '2027-01-01']);

    const nextCollection = checkInsAdapter.applyChanges(collection, [
      toInsert(buildCheckIn({ date: '2027-01-02' })),
    ]);

    expect(nextCollection.byMonth['2026-12']).toBe(collection.byMonth['2026-12']);
  });

  it('moves a record whose date changes month and drops the empty month', () => {
    const checkIn = buildCheckIn({ date: '2027-01-01' });

    const collection = checkInsAdapter.applyChanges(checkInsAdapter.createCollection([checkIn]), [
      toUpdate(checkIn, { date: '1994-06-01' }, NOW),
    ]);

    expect(listMonthKeys(collection)).toEqual(['1994-06']);
  });

  it('finds the match with the latest date', () => {
    const collection = buildCollection(['2027-01-05', '2026-12-31', '2027-01-02']);

    expect(checkInsAdapter.findLatest(collection, () => true)?.date).toBe('2027-01-05');
  });

  it('lists exactly the records in a range, oldest first', () => {
    fc.assert(
      fc.property(
        fc.array(dateArbitrary),
        dateArbitrary,
        dateArbitrary,
        (dates, fromDate, toDate) => {
          const checkIns = checkInsAdapter.listInRange(buildCollection(dates), {
            fromDate,
            toDate,
          });

          expect(checkIns.map(({ date }) => date)).toEqual(
            dates.filter(date => date >= fromDate && date <= toDate).sort()
          );
        }
      )
    );
  });

  it('lists exactly the records on a date', () => {
    fc.assert(
      fc.property(fc.array(dateArbitrary, { size: 'large' }), dateArbitrary, (dates, date) => {
        const checkIns = checkInsAdapter.listOnDate(buildCollection(dates), date);

        expect(checkIns.map(checkIn => checkIn.date)).toEqual(
          dates.filter(other => other === date)
        );
      })
    );
  });

  it('returns to the same records after changes and their inverse', () => {
    fc.assert(
      fc.property(fc.uniqueArray(dateArbitrary), dateArbitrary, (dates, date) => {
        const collection = buildCollection(dates);
        const checkIns = [
          ...checkInsAdapter.listAll(collection).map(checkIn => toUpdate(checkIn, { date }, NOW)),
          toInsert(buildCheckIn()),
        ];

        const changedCollection = checkInsAdapter.applyChanges(collection, checkIns);

        expect(
          checkInsAdapter.applyChanges(
            changedCollection,
            invertChanges({ checkIns }).checkIns ?? []
          )
        ).toEqual(collection);
      })
    );
  });
});
