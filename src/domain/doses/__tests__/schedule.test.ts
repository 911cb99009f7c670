import fc from 'fast-check';

import type { Medication } from '@/domain/medications/medication';
import { addLocalDays } from '@/domain/time/localDate';
import { buildMedication } from '@tests/support/builders';
import { setTimeZone } from '@tests/support/timeZone';

import { listScheduledDoses } from '../schedule';

function listInstants(medication: Medication, fromDate: string, toDate = fromDate): string[] {
  return listScheduledDoses(medication, fromDate, toDate).map(dose => dose.scheduledAt);
}

function listDoseDates(medication: Medication, fromDate: string, toDate: string): string[] {
  return listScheduledDoses(medication, fromDate, toDate).map(dose => dose.date);
}

describe('listScheduledDoses', () => {
  it('keeps a weekly dose at its wall-clock time across the start of daylight saving', () => {
    const medication = buildMedication({
      regimen: { scheduleType: 'weekly', weekdays: [1], times: ['20:00'] },
    });

    expect(listInstants(medication, '2027-03-22', '2027-03-29')).toEqual([
      '2027-03-22T20:00:00.000Z',
      '2027-03-29T19:00:00.000Z',
    ]);
  });

  it('moves a time that daylight saving skips forward by the gap', () => {
    const medication = buildMedication({ regimen: { times: ['01:30'] } });

    expect(listInstants(medication, '2027-03-28')).toEqual(['2027-03-28T01:30:00.000Z']);
  });

  it('uses the first occurrence of a time that daylight saving repeats', () => {
    const medication = buildMedication({ regimen: { times: ['01:30'] } });

    expect(listInstants(medication, '2027-10-31')).toEqual(['2027-10-31T00:30:00.000Z']);
  });

  it('counts an interval from its anchor date, so a dose taken late does not shift the next', () => {
    const medication = buildMedication({
      regimen: { scheduleType: 'interval', intervalDays: 3, startDate: '2027-01-04' },
    });

    expect(listDoseDates(medication, '2027-01-05', '2027-01-09')).toEqual(['2027-01-07']);
  });

  it('returns no dose on the pause days of a 21/7 regimen', () => {
    const medication = buildMedication({
      regimen: { scheduleType: 'cyclic', activeDays: 21, pauseDays: 7, startDate: '2027-01-04' },
    });

    expect(listDoseDates(medication, '2027-01-24', '2027-02-01')).toEqual([
      '2027-01-24',
      '2027-02-01',
    ]);
  });

  it('prefers an override for weekday and time, then for the weekday, then for the time', () => {
    const amountOverrides = [
      { weekday: null, time: '20:00', amount: 2 },
      { weekday: 6, time: null, amount: 3 },
      { weekday: 6, time: '08:00', amount: 4 },
    ];
    const medication = buildMedication({ regimen: { times: ['08:00', '20:00'], amountOverrides } });

    const doses = listScheduledDoses(medication, '2027-01-08', '2027-01-09');

    expect(doses.map(dose => dose.amount)).toEqual([1, 2, 4, 3]);
  });

  it('returns no dose for a stopped medication', () => {
    expect(listInstants(buildMedication({ status: 'stopped' }), '2027-01-08')).toEqual([]);
  });

  it('returns activeDays doses in any window of one cycle length, in any time zone', () => {
    const cycleArbitrary = fc.record({
      activeDays: fc.integer({ min: 1, max: 30 }),
      pauseDays: fc.nat(14),
    });
    const zoneArbitrary = fc.constantFrom('Europe/London', 'America/Santiago', 'Pacific/Auckland');
    fc.assert(
      fc.property(cycleArbitrary, fc.nat(700), zoneArbitrary, (cycle, dayOffset, timeZone) => {
        setTimeZone(timeZone);
        const medication = buildMedication({ regimen: { scheduleType: 'cyclic', ...cycle } });
        const fromDate = addLocalDays('2027-01-01', dayOffset);
        const toDate = addLocalDays(fromDate, cycle.activeDays + cycle.pauseDays - 1);

        expect(listDoseDates(medication, fromDate, toDate)).toHaveLength(cycle.activeDays);
      })
    );
  });
});
