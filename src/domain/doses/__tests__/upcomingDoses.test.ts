import type { Regimen } from '@/domain/medications/medication';
import { buildRegimen } from '@tests/support/builders';

import { listNextDoses } from '../upcomingDoses';

function listNextDates(overrides: Partial<Regimen>): string[] {
  return listNextDoses([buildRegimen(overrides)], new Date('2027-01-08T09:00'), 3).map(
    dose => dose.date
  );
}

describe('listNextDoses', () => {
  it('continues after the pause of a cycle', () => {
    expect(listNextDates({ scheduleType: 'cyclic', activeDays: 9, pauseDays: 7 })).toEqual([
      '2027-01-09',
      '2027-01-17',
      '2027-01-18',
    ]);
  });

  it('finds doses that are a year apart', () => {
    expect(listNextDates({ scheduleType: 'interval', intervalDays: 365 })).toEqual([
      '2028-01-01',
      '2028-12-31',
      '2029-12-31',
    ]);
  });

  it('returns fewer doses when the regimen ends', () => {
    expect(listNextDates({ endDate: '2027-01-09' })).toEqual(['2027-01-09']);
  });

  it('returns none for a weekly regimen without weekdays', () => {
    expect(listNextDates({ scheduleType: 'weekly', weekdays: [] })).toEqual([]);
  });
});
