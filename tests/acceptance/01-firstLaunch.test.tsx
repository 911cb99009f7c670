import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/services.fake';
import { pressButton } from '@tests/support/interactions';
import { launchApp } from '@tests/support/renderApp';

describe('acceptance check 1: first launch', () => {
  it('shows the disclaimer and no tabs on a fresh install', async () => {
    await launchApp(createFakeServices());

    expect(screen.getByText(/It does not diagnose/)).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();
  });

  it('shows the empty states of Today after "I understand"', async () => {
    await launchApp(createFakeServices());

    await pressButton('I understand');

    expect(screen.getByText('How is your mood today?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'No medications yet — add one' })).toBeOnTheScreen();
  });

  it('opens on Today at the next launch', async () => {
    const services = createFakeServices();
    await launchApp(services);
    await pressButton('I understand');

    screen.unmount();
    await launchApp(services);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
