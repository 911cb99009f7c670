import { britishFormatter, buildRegimen } from '@tests/support/builders';

import { describeRegimen } from '../regimenText';

describe('describeRegimen', () => {
  it('states an amount once for the weekdays that share it', () => {
    const amountOverrides = [0, 6].map(weekday => ({ weekday, time: null, amount: 2 }));

    expect(describeRegimen(buildRegimen({ amountOverrides }), britishFormatter)).toBe(
      '1 tablet, every day at 08:00; 2 tablets on Saturday and Sunday'
    );
  });
});
