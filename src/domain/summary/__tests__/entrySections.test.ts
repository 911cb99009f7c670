import { buildAppointment, buildEvent } from '@tests/support/builders';

import { listLabels, listRows, summarizeRecords } from './tenDayRecords';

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
