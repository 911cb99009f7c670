import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('ErrorBoundary', () => {
  it('offers a retry that returns to Today after a screen fails to render', async () => {
    const app = await renderApp();
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(app.services.appLifecycle, 'getVersion').mockImplementation(() => {
      throw new Error('getVersion failed');
    });
    await openTab('More');
    await pressButton('About');

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
