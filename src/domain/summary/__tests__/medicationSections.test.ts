import { buildDoseLog, buildMedication, buildRegimen } from '@tests/support/builders';

import { listLabels, listRows, summarizeRecords, TEN_DAY_RECORDS } from './tenDayRecords';

describe('medication sections', () => {
  it('shows the dose in force at the end of a past range', () => {
    const range = { fromDate: '2027-01-01', toDate: '2027-01-05' };

    const [row] = listRows(summarizeRecords(TEN_DAY_RECORDS, { range }), 'medications');

    expect(row?.[1]).toContain('25 µg/24 h');
  });

  it.each([
    { status: 'stopped', endDate: '2027-02-01', expectedKey: 'medications' },
    { status: 'active', endDate: '2027-01-10', expectedKey: 'medications' },
    { status: 'active', endDate: '2027-01-09', expectedKey: 'stopped' },
    { status: 'stopped', endDate: '2027-01-10', expectedKey: 'stopped' },
  ] as const)(
    'lists status $status with endDate $endDate under $expectedKey',
    ({ status, endDate, expectedKey }) => {
      const medications = [buildMedication({ status, regimen: { endDate } })];

      expect(listLabels(summarizeRecords({ medications }), expectedKey)).toEqual(['Levothyroxine']);
    }
  );

  it('counts as-needed use out of the days on which the medication was in force', () => {
    const medications = [
      buildMedication({ regimen: { scheduleType: 'prn', startDate: '2027-01-07' } }),
    ];
    const doseLogs = [buildDoseLog({ scheduledAt: null })];

    expect(listRows(summarizeRecords({ medications, doseLogs }), 'medications')[0]?.[2]).toContain(
      'Used on 1 of 4 days'
    );
  });

  it('lists no dated change for a start that is known only by its year', () => {
    const medications = [buildMedication({ hasYearOnlyDates: true })];

    expect(listRows(summarizeRecords({ medications }), 'changes')).toEqual([]);
  });

  it('explains a missed dose', () => {
    const records = {
      medications: [buildMedication()],
      doseLogs: [buildDoseLog({ status: 'missed' })],
    };

    expect(summarizeRecords(records).sections.find(({ key }) => key === 'medications')?.note).toBe(
      'Missed means that no dose was recorded.'
    );
  });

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
