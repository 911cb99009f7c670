import { screen } from '@testing-library/react-native';

import { selectIsPro } from '@/store/selectors/entitlementSelectors';
import type { EntitlementMode } from '@dev/entitlement.fake';
import { pressButton, pressRadio, runAndSettle } from '@tests/support/interactions';
import { openMoreScreen } from '@tests/support/screenOpeners';

async function openPaywall(entitlementMode?: EntitlementMode) {
  const app = await openMoreScreen('Subscription', { entitlementMode });
  await pressButton('See Pro');
  return app;
}

async function subscribeInMode(mode: EntitlementMode) {
  const app = await openPaywall();
  app.services.entitlement.setMode(mode);
  await pressButton('Subscribe');
  return app;
}

describe('PaywallScreen', () => {
  it('shows the price, period, trial and renewal terms', async () => {
    await openPaywall();

    expect(
      screen.getByText(/^7 days free, then £24.99 a year. Renews automatically/)
    ).toBeOnTheScreen();
  });

  it('subscribes to the selected offer', async () => {
    const { store } = await openPaywall();

    await pressRadio(/£2.99 a month/);
    await pressButton('Subscribe');

    expect(store.getState().entitlement.expiresAt).toBe('2027-02-08T09:00:00.000Z');
  });

  it('opens the terms', async () => {
    await openPaywall();

    await pressButton('Terms of use');

    expect(screen.getByRole('heading', { name: 'Payment and renewal' })).toBeOnTheScreen();
  });

  it('says that subscriptions are unavailable when there are no offers', async () => {
    await openPaywall('no-offers');

    expect(screen.getByText('Subscriptions are unavailable')).toBeOnTheScreen();
  });

  it('loads the prices on retry after an error', async () => {
    const { services } = await openPaywall('error');
    services.entitlement.setMode('online');

    await pressButton('Try again');

    expect(screen.getByText('£24.99 a year')).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Your purchase is pending'],
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The store declined the purchase'],
    ['error', 'Couldn’t reach the store'],
  ] as const)('stays free in mode %s and shows "%s"', async (mode, expectedMessage) => {
    const { store } = await subscribeInMode(mode);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(selectIsPro(store.getState())).toBe(false);
  });

  it('unlocks at the next open after a pending purchase is approved', async () => {
    const app = await subscribeInMode('pending');
    app.services.entitlement.setMode('pro');

    await app.reopenApp();

    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });

  it('keeps Subscribe busy and disabled at 14,999 ms', async () => {
    const { services } = await subscribeInMode('delay');

    await runAndSettle(() => services.clock.advanceTime(14_999));

    expect(screen.getByRole('button', { name: 'Subscribe', busy: true })).toBeDisabled();
  });

  it('enables Subscribe with a message at 15,000 ms', async () => {
    const { services } = await subscribeInMode('delay');

    await runAndSettle(() => services.clock.advanceTime(15_000));

    expect(screen.getByRole('button', { name: 'Subscribe', busy: false })).toBeEnabled();
    expect(screen.getByText('The store hasn’t answered yet')).toBeOnTheScreen();
  });

  it('unlocks when the purchase succeeds after the timeout', async () => {
    const { services } = await subscribeInMode('delay');
    await runAndSettle(() => services.clock.advanceTime(15_000));

    await runAndSettle(() => services.clock.advanceTime(5000));

    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });
});
