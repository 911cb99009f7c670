import { calculateWeeklyMeans } from '../chartPoints';

const RANGE = { fromDate: '2027-01-01', toDate: '2027-01-17' };

describe('calculateWeeklyMeans', () => {
  it('averages only the logged days of a week', () => {
    const values = [
      { date: '2027-01-11', value: 2 },
      { date: '2027-01-17', value: 5 },
    ];

    expect(calculateWeeklyMeans(values, RANGE)).toEqual([
      { fromDate: '2027-01-11', toDate: '2027-01-17', value: 3.5, dayCount: 2 },
    ]);
  });

  it('truncates the first week at the start of the range', () => {
    const values = [
      { date: '2026-12-31', value: 1 },
      { date: '2027-01-02', value: 4 },
    ];

    expect(calculateWeeklyMeans(values, RANGE)).toEqual([
      { fromDate: '2027-01-01', toDate: '2027-01-03', value: 4, dayCount: 1 },
    ]);
  });
});
