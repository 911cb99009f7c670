import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/services.fake';
import { openTab, pressButton } from '@tests/support/interactions';
import { launchApp } from '@tests/support/renderApp';
import { openMoreScreen } from '@tests/support/screenOpeners';

async function unlockWithButton(buttonName: string): Promise<void> {
  await pressButton('See Pro');
  await pressButton(buttonName);
  await pressButton('Continue');
}

describe('acceptance check 11: purchase', () => {
  it('unlocks Trends without a restart', async () => {
    await openMoreScreen('Trends');

    await unlockWithButton('Subscribe');

    expect(screen.getByRole('heading', { name: 'Trends' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See Pro' })).toBeNull();
  });

  it('unlocks Trends with "Restore purchases" after a reinstall', async () => {
    const { entitlement } = (await openMoreScreen('Trends')).services;
    await unlockWithButton('Subscribe');
    screen.unmount();
    entitlement.setMode('reinstalled');
    await launchApp({ ...createFakeServices(), entitlement });
    await pressButton('I understand');
    await openTab('More');
    await pressButton('Trends');

    await unlockWithButton('Restore purchases');

    expect(screen.getByRole('heading', { name: 'Trends' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See Pro' })).toBeNull();
  });
});
