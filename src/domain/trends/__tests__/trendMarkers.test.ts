import { listDates } from '@/domain/time/localDate';
import { britishFormatter, buildMedication } from '@tests/support/builders';

import { compareAroundDate, listTrendMarkers } from '../trendMarkers';

const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' };

function buildValues(fromDate: string, toDate: string, value: number) {
  return listDates(fromDate, toDate).map(date => ({ date, value }));
}

describe('listTrendMarkers', () => {
  it('gives the changes of one date one letter', () => {
    const medications = [buildMedication(), buildMedication({ id: 'medication-2', name: 'Iron' })];

    expect(listTrendMarkers(medications, JANUARY, britishFormatter)).toMatchObject([
      {
        letter: 'A',
        descriptions: ['Levothyroxine · Started at 1 tablet', 'Iron · Started at 1 tablet'],
      },
    ]);
  });

  it('has no marker for a start that is known only by its year', () => {
    const medication = buildMedication({ hasYearOnlyDates: true });

    expect(listTrendMarkers([medication], JANUARY, britishFormatter)).toEqual([]);
  });

  it('makes a stop effective on the day after the last dose', () => {
    const medication = buildMedication({
      regimen: { startDate: '2026-06-01', endDate: '2027-01-05' },
    });

    expect(listTrendMarkers([medication], JANUARY, britishFormatter)).toMatchObject([
      { date: '2027-01-05', effectiveDate: '2027-01-06' },
    ]);
  });
});

describe('compareAroundDate', () => {
  it('averages exactly 28 days on each side', () => {
    const values = [
      ...buildValues('2026-11-01', '2026-12-31', 2),
      ...buildValues('2027-01-01', '2027-02-28', 4),
    ];

    expect(compareAroundDate(values, '2027-01-01')).toEqual({
      before: { mean: 2, dayCount: 28 },
      after: { mean: 4, dayCount: 28 },
    });
  });

  it('requires five logged days for a mean', () => {
    expect(compareAroundDate(buildValues('2026-12-28', '2027-01-05', 3), '2027-01-01')).toEqual({
      before: { mean: null, dayCount: 4 },
      after: { mean: 3, dayCount: 5 },
    });
  });
});
