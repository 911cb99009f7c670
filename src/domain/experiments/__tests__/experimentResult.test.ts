import { listDates } from '@/domain/time/localDate';
import { buildCheckIn, buildExperiment } from '@tests/support/builders';
import { buildSleepCheckIns } from '@tests/support/historyBuilders';

import { calculateExperimentResult } from '../experimentResult';

const experiment = buildExperiment({ baselineStart: '2027-01-01', baselineDays: 7, trialDays: 7 });

function calculateSleepResult(baseline: (number | null)[], trial: (number | null)[]) {
  return calculateExperimentResult(experiment, [
    ...buildSleepCheckIns('2027-01-01', baseline),
    ...buildSleepCheckIns('2027-01-08', trial),
  ]);
}

function buildProductCheckIns(
  medicationId: string,
  fromDate: string,
  toDate: string,
  benefit: number
) {
  return listDates(fromDate, toDate).map(date =>
    buildCheckIn({ type: 'product', medicationId, date, benefit })
  );
}

describe('calculateExperimentResult', () => {
  it('subtracts the baseline mean from the trial mean', () => {
    expect(calculateSleepResult([3, 4, 5, 4, 4], [2, 3, 2, 3, 2, 3])).toBe(-1.5);
  });

  it('returns null with four baseline entries', () => {
    expect(calculateSleepResult([3, 3, 3, 3], [4, 4, 4, 4, 4])).toBeNull();
  });

  it('returns null with four trial entries', () => {
    expect(calculateSleepResult([3, 3, 3, 3, 3], [4, 4, 4, 4])).toBeNull();
  });

  it('ignores a check-in that leaves the metric unanswered', () => {
    expect(calculateSleepResult([3, null, 3, 3, 3, 3], [4, 4, 4, 4, 4])).toBe(1);
  });

  it('ignores the days before the baseline and after the trial', () => {
    const ratings = [5, 2, 2, 2, 2, 2, 2, 2, 4, 4, 4, 4, 4, 4, 4, 1];

    expect(calculateExperimentResult(experiment, buildSleepCheckIns('2026-12-31', ratings))).toBe(
      2
    );
  });

  it('reads benefit only from check-ins of the chosen medication', () => {
    const checkIns = [
      ...buildProductCheckIns('chosen', '2027-01-01', '2027-01-05', 0),
      ...buildProductCheckIns('chosen', '2027-01-08', '2027-01-12', 6),
      ...buildProductCheckIns('other', '2027-01-08', '2027-01-12', 10),
    ];

    expect(
      calculateExperimentResult(
        { ...experiment, metric: 'benefit', medicationId: 'chosen' },
        checkIns
      )
    ).toBe(6);
  });
});
