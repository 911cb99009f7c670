import { buildExperiment } from '@tests/support/builders';

import { getExperimentStatus } from '../experimentPeriods';

const experiment = buildExperiment({ baselineStart: '2027-01-01', baselineDays: 7, trialDays: 10 });

describe('getExperimentStatus', () => {
  it.each([
    ['2027-01-07', 'baseline'],
    ['2027-01-08', 'trial'],
    ['2027-01-17', 'trial'],
    ['2027-01-18', 'complete'],
  ])('on %s is %s', (today, expectedStatus) => {
    expect(getExperimentStatus(experiment, today)).toBe(expectedStatus);
  });

  it('stays abandoned after the trial dates have passed', () => {
    expect(getExperimentStatus({ ...experiment, status: 'abandoned' }, '2027-02-01')).toBe(
      'abandoned'
    );
  });
});
