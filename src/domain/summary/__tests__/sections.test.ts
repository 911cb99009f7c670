import {
  buildAppointment,
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildMedication,
  buildRegimen,
} from '@tests/support/builders';

import { listLabels, listRows, summarizeRecords, TEN_DAY_DIARY } from './tenDayDiary';

const buildBleedingDays = (...dates: string[]) =>
  dates.map(date => buildCheckIn({ date, flow: 'medium' }));
const buildStageStart = (localDate: string, lifeStage: string) =>
  buildEvent({ localDate, lifeStage, startsLifeStage: true });

describe('entry sections', () => {
  it('lists a chosen entry from outside the range at its own precision', () => {
    const events = [buildEvent({ id: 'old', localDate: '1994-01-01', datePrecision: 'year' })];
    const appointment = buildAppointment({ eventIds: ['old', 'deleted'] });

    expect(listRows(summarizeRecords({ events }, { appointment }), 'bringUp')).toEqual([
      ['Note', '1994', ''],
    ]);
  });

  it('does not repeat a chosen entry under flagged entries', () => {
    const events = [buildEvent({ id: 'chosen', flagged: true })];
    const appointment = buildAppointment({ eventIds: ['chosen'] });

    expect(listRows(summarizeRecords({ events }, { appointment }), 'flagged')).toEqual([]);
  });

  it('includes a flagged entry whose month overlaps the range', () => {
    const events = [
      buildEvent({
        title: 'Month',
        localDate: '2027-01-01',
        datePrecision: 'month',
        flagged: true,
      }),
      buildEvent({ title: 'Day', localDate: '2027-01-01', flagged: true }),
    ];
    const range = { fromDate: '2027-01-05', toDate: '2027-01-10' };

    expect(listLabels(summarizeRecords({ events }, { range }), 'flagged')).toEqual(['Month']);
  });
});

describe('medication sections', () => {
  it('shows the dose in force at the end of a past range', () => {
    const range = { fromDate: '2027-01-01', toDate: '2027-01-05' };

    const [row] = listRows(summarizeRecords(TEN_DAY_DIARY, { range }), 'medications');

    expect(row?.[1]).toContain('25 µg/24 h');
  });

  it.each([
    { status: 'stopped', endDate: '2027-02-01', expectedKey: 'medications' },
    { status: 'active', endDate: '2027-01-10', expectedKey: 'medications' },
    { status: 'active', endDate: '2027-01-09', expectedKey: 'stopped' },
    { status: 'stopped', endDate: '2027-01-10', expectedKey: 'stopped' },
    { status: 'stopped', endDate: null, expectedKey: 'stopped' },
  ] as const)(
    'lists status $status with endDate $endDate under $expectedKey',
    ({ status, endDate, expectedKey }) => {
      const medications = [buildMedication({ status, regimen: { endDate } })];

      expect(listLabels(summarizeRecords({ medications }), expectedKey)).toEqual(['Levothyroxine']);
    }
  );

  it('reports one daily maximum for each unit', () => {
    const regimens = [
      buildRegimen({ scheduleType: 'prn', doseUnit: 'mg', endDate: '2027-01-04' }),
      buildRegimen({ scheduleType: 'prn', doseUnit: 'g', startDate: '2027-01-05' }),
    ];
    const doseLogs = [
      buildDoseLog({ date: '2027-01-02', scheduledAt: null, amount: 500 }),
      buildDoseLog({ date: '2027-01-06', scheduledAt: null, amount: 1 }),
    ];

    const summary = summarizeRecords({ medications: [buildMedication({ regimens })], doseLogs });

    expect(listRows(summary, 'medications')[0]?.[2]).toContain('500 mg in 1 dose; 1 g in 1 dose');
  });
});

describe('symptom section', () => {
  const symptoms = [{ name: 'Nausea', severity: 2 }];
  const checkIns = ['2027-01-04', '2027-01-05'].map(date => buildCheckIn({ date, symptoms }));

  it('counts the last day of use as before a stop', () => {
    const medications = [buildMedication({ regimen: { endDate: '2027-01-04' } })];

    expect(summarizeRecords({ checkIns, medications }).sections.pop()).toMatchObject({
      note: 'Before and after Levothyroxine was stopped.',
      columnLabels: ['All logged days', 'Before 5 Jan', 'From 5 Jan'],
    });
  });

  it('makes no comparison without a logged day before the change', () => {
    const summary = summarizeRecords({ checkIns, medications: [buildMedication()] });

    expect(listRows(summary, 'symptoms')).toEqual([['Nausea', '2 of 2 days, 0 severe']]);
  });
});

describe('bleeding section', () => {
  it('reports the shortest and longest cycle', () => {
    const checkIns = buildBleedingDays('2026-11-01', '2026-11-27', '2027-01-01');
    const range = { fromDate: '2026-10-13', toDate: '2027-01-10' };

    expect(listRows(summarizeRecords({ checkIns }, { range }), 'bleeding')).toContainEqual([
      'Cycle length',
      '26 to 35 days',
      '2 cycles',
    ]);
  });

  it('reports a last period that precedes the range', () => {
    const checkIns = buildBleedingDays('2026-05-01', '2026-06-30', '2026-07-01');

    expect(listRows(summarizeRecords({ checkIns }), 'bleeding')).toEqual([
      ['Last recorded period', '30 Jun – 1 Jul 2026', '2 days recorded'],
    ]);
  });

  it('does not report bleeding in pregnancy as the last period', () => {
    const checkIns = buildBleedingDays('2026-10-01', '2026-10-02', '2027-01-04');
    const events = [buildStageStart('2026-10-01', 'Pregnancy')];

    expect(listRows(summarizeRecords({ checkIns, events }), 'bleeding').slice(0, 2)).toEqual([
      ['Last recorded period', '1 Oct – 2 Oct 2026', '2 days recorded'],
      ['Bleeding in pregnancy', '4 Jan 2027', '1 day recorded'],
    ]);
  });

  it('does not call bleeding after menopause a period', () => {
    const checkIns = buildBleedingDays('2027-01-04');
    const events = [buildStageStart('2020-01-01', 'After menopause')];

    expect(listLabels(summarizeRecords({ checkIns, events }), 'bleeding')[0]).toBe(
      'Last recorded bleeding'
    );
  });
});
