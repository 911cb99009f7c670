import { buildDoseLog, buildMedication, buildRegimen } from '@tests/support/builders';
import { setTimeZone } from '@tests/support/timeZone';

import type { DoseLog } from '../../doses/doseLog';
import type { Medication } from '../../medications/medication';
import { planDoseReminders, toReminder } from '../doseReminders';

function planAt(now: string, medications: Medication[], doseLogs: DoseLog[] = []) {
  return planDoseReminders({ medications, doseLogs, now: new Date(now) });
}

function listIds(...args: Parameters<typeof planAt>): string[] {
  return planAt(...args).map(({ id }) => id);
}

describe('planDoseReminders', () => {
  it('plans one repeating reminder per time of a daily medication, soonest first', () => {
    const medication = buildMedication({ id: 'a', regimen: { times: ['08:00', '20:00'] } });

    expect(planAt('2027-01-08T09:00', [medication])).toStrictEqual([
      {
        id: 'dose/20:00',
        fireAt: '2027-01-08T20:00:00.000Z',
        repeatsDaily: true,
        medicationIds: ['a'],
      },
      {
        id: 'dose/08:00',
        fireAt: '2027-01-09T08:00:00.000Z',
        repeatsDaily: true,
        medicationIds: ['a'],
      },
    ]);
  });

  it('covers the medications of one clock time with one reminder', () => {
    const medications = [buildMedication({ id: 'a' }), buildMedication({ id: 'b' })];

    expect(planAt('2027-01-08T07:00', medications)).toMatchObject([{ medicationIds: ['a', 'b'] }]);
  });

  it.each([
    ['is stopped', buildMedication({ status: 'stopped' })],
    ['has ended', buildMedication({ regimen: { endDate: '2027-01-07' } })],
    ['has reminders off', buildMedication({ remindersOn: false })],
    ['is taken as needed', buildMedication({ regimen: { scheduleType: 'prn' } })],
  ])('plans nothing for a medication that %s', (_description, medication) => {
    expect(planAt('2027-01-08T07:00', [medication])).toEqual([]);
  });

  it('plans one-offs up to the end date', () => {
    const medication = buildMedication({ regimen: { endDate: '2027-01-09' } });

    expect(listIds('2027-01-08T07:00', [medication])).toEqual([
      'dose/08:00/2027-01-08',
      'dose/08:00/2027-01-09',
    ]);
  });

  it('plans nothing before a future start date', () => {
    const medication = buildMedication({ regimen: { startDate: '2027-02-01' } });

    expect(listIds('2027-01-08T07:00', [medication])[0]).toBe('dose/08:00/2027-02-01');
  });

  it('follows a future change of time', () => {
    const regimens = [
      buildRegimen({ endDate: '2027-01-08' }),
      buildRegimen({ startDate: '2027-01-09', times: ['10:00'] }),
    ];

    expect(listIds('2027-01-08T07:00', [buildMedication({ regimens })]).slice(0, 2)).toEqual([
      'dose/08:00/2027-01-08',
      'dose/10:00/2027-01-09',
    ]);
  });

  it('plans one-offs for a time that a daily and a weekly medication share', () => {
    const medications = [
      buildMedication({ id: 'daily' }),
      buildMedication({ id: 'saturdays', regimen: { scheduleType: 'weekly', weekdays: [6] } }),
    ];

    expect(planAt('2027-01-08T07:00', medications).slice(0, 2)).toMatchObject([
      { id: 'dose/08:00/2027-01-08', medicationIds: ['daily'] },
      { id: 'dose/08:00/2027-01-09', medicationIds: ['daily', 'saturdays'] },
    ]);
  });

  it('skips the pause days of a 21/7 regimen', () => {
    const medication = buildMedication({
      regimen: { scheduleType: 'cyclic', startDate: '2027-01-04', activeDays: 21, pauseDays: 7 },
    });

    expect(listIds('2027-01-24T07:00', [medication]).slice(0, 2)).toEqual([
      'dose/08:00/2027-01-24',
      'dose/08:00/2027-02-01',
    ]);
  });

  it('reaches the next dose of a yearly schedule', () => {
    const medication = buildMedication({
      regimen: { scheduleType: 'interval', intervalDays: 365 },
    });

    expect(listIds('2027-01-01T09:00', [medication])).toEqual(['dose/08:00/2028-01-01']);
  });

  it('switches to one-offs from tomorrow when the next dose is logged early', () => {
    const doseLogs = [buildDoseLog({ date: '2027-01-08' })];

    expect(listIds('2027-01-08T07:00', [buildMedication()], doseLogs)[0]).toBe(
      'dose/08:00/2027-01-09'
    );
  });

  it('keeps repeating when only past doses are logged', () => {
    const doseLogs = [buildDoseLog({ date: '2027-01-08' })];

    expect(listIds('2027-01-08T08:05', [buildMedication()], doseLogs)).toEqual(['dose/08:00']);
  });

  it('does not start repeating at a time that daylight saving skips', () => {
    const medication = buildMedication({ regimen: { times: ['01:30'] } });

    expect(planAt('2027-03-27T12:00', [medication])[0]).toMatchObject({
      fireAt: '2027-03-28T01:30:00.000Z',
      repeatsDaily: false,
    });
  });

  it('keeps the date and time of a dose that daylight saving moves past midnight', () => {
    setTimeZone('America/Nuuk');
    const medication = buildMedication({ regimen: { times: ['23:30'] } });

    expect(planAt('2027-03-28T00:10', [medication]).map(toReminder)[0]).toMatchObject({
      date: '2027-03-27',
      time: '23:30',
    });
  });
});
