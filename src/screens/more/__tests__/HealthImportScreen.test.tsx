import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressRadio, pressSwitch } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';
import { openMoreScreen } from '@tests/support/screenOpeners';

describe('HealthImportScreen', () => {
  it('is hidden on a device without a health store', async () => {
    const { services } = await renderApp();
    services.health.setMode('unavailable');

    await openTab('More');

    expect(screen.queryByRole('button', { name: 'Health import' })).toBeNull();
  });

  it.each([
    ['hidden-refusal', /^Nothing found$/],
    ['steps-only', /No access to: resting heart rate, sleep duration, weight, menstrual flow/],
    ['limited-history', /only shares days from 10 Dec 2026/],
    ['error', /^The import didn’t finish$/],
  ] as const)('explains the result in health mode %s', async (mode, expectedText) => {
    const { services } = await openMoreScreen('Health import');
    services.health.setMode(mode);
    await pressRadio('365 days');

    await pressButton('Import');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows progress during a slow read', async () => {
    const { services } = await openMoreScreen('Health import');
    services.health.setMode('delay');

    await pressButton('Import');

    expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();
  });

  it('rejects a range of 366 days before it requests access', async () => {
    const app = await openMoreScreen('Health import');
    await app.pickDate(/^First day/, '2026-01-08');

    await pressButton('Import');

    expect(screen.getByText('Choose up to 365 days at a time.')).toBeOnTheScreen();
    expect(app.services.health.promptCount).toBe(0);
  });

  it('turns automatic import on for a subscriber', async () => {
    const { store } = await openMoreScreen('Health import', { entitlementMode: 'pro' });

    await pressSwitch('Automatic import');

    expect(store.getState().settings.autoImport).toBe(true);
  });

  it('opens the paywall when a free user presses the switch', async () => {
    await openMoreScreen('Health import');

    await pressSwitch('Automatic import');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});
