import { buildSample } from '@tests/support/builders';

import { listRows, summarizeRecords } from './tenDayRecords';

describe('measurement section', () => {
  it('averages an imported signal over the days that have it', () => {
    const samples = [
      buildSample({ localDate: '2027-01-02', value: 4000 }),
      buildSample({ localDate: '2027-01-03', value: 7000 }),
    ];

    expect(listRows(summarizeRecords({ samples }), 'measurements')).toEqual([
      ['Steps, imported', '5,500 on average', '2 of 10 days logged'],
    ]);
  });
});
