import { screen } from '@testing-library/react-native';

import { buildExperiment } from '@tests/support/builders';
import { buildSleepCheckIns } from '@tests/support/historyBuilders';
import { pressButton } from '@tests/support/interactions';
import { openMoreScreen } from '@tests/support/screenOpeners';

describe('acceptance check 12: experiment with too little data', () => {
  it('reads "Not enough data" when the trial ends with 3 baseline entries', async () => {
    const app = await openMoreScreen('Experiments', {
      entitlementMode: 'pro',
      now: '2027-01-14T20:00',
      records: {
        experiments: [
          buildExperiment({ baselineStart: '2027-01-01', baselineDays: 7, trialDays: 7 }),
        ],
        checkIns: [
          ...buildSleepCheckIns('2027-01-01', [2, 3, 2]),
          ...buildSleepCheckIns('2027-01-08', [4, 4, 3, 4, 5, 4, 4]),
        ],
      },
    });
    await pressButton(/Trial, day 7 of 7/);

    await app.reopenApp('2027-01-15T08:00');

    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  });
});
