import { buildCheckIn, buildMedication } from '@tests/support/builders';

import { listRows, summarizeRecords } from './tenDayRecords';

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

  it.each([
    { severities: [null, null], expectedText: '2 of 2 days, 2 not rated' },
    { severities: [3, null], expectedText: '2 of 2 days, 1 severe, 1 not rated' },
  ])('states no severity for an unrated day in $severities', ({ severities, expectedText }) => {
    const importedCheckIns = severities.map((severity, index) =>
      buildCheckIn({ date: `2027-01-0${index + 1}`, symptoms: [{ name: 'Cramps', severity }] })
    );

    expect(listRows(summarizeRecords({ checkIns: importedCheckIns }), 'symptoms')).toEqual([
      ['Cramps', expectedText],
    ]);
  });
});
