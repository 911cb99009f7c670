import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/interactions';
import { openMoreScreen } from '@tests/support/screenOpeners';

describe('SubscriptionScreen', () => {
  it.each([
    ['free', 'You have no subscription.'],
    ['pro', 'The current period ends on 8 Jan 2028.'],
    ['grace-period', 'The store has yet to confirm the renewal due on 6 Jan 2027.'],
    ['expired', 'Pro ended on 7 Jan 2027. Your records are all still here.'],
    ['error', 'Couldn’t check with the store'],
  ] as const)('in mode %s shows "%s"', async (entitlementMode, expectedText) => {
    await openMoreScreen('Subscription', { entitlementMode });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows Pro as unconfirmed once the cache has expired', async () => {
    const app = await openMoreScreen('Subscription', { entitlementMode: 'pro' });
    app.services.entitlement.setMode('error');

    await app.reopenApp('2027-01-16T09:00');

    expect(screen.getByText('Pro is not confirmed')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openMoreScreen('Subscription');

    await pressButton('Restore purchases');

    expect(screen.getByText('No subscription to restore')).toBeOnTheScreen();
  });
});
