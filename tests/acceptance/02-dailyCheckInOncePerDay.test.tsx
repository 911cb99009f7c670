import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressRadio } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('acceptance check 2: daily check-in once per day', () => {
  it('opens the saved check-in for editing', async () => {
    await renderApp();
    await pressRadio(/^Mood 4/);

    await pressButton('Edit check-in');

    expect(screen.getByRole('radio', { name: /^Mood 4/ })).toBeChecked();
  });

  it('shows one timeline entry after a second save', async () => {
    await renderApp();
    await pressRadio(/^Mood 4/);
    await pressButton('Edit check-in');
    await pressRadio(/^Energy 2/);
    await pressButton('Save');

    await openTab('Timeline');

    expect(screen.getAllByText('Daily check-in')).toHaveLength(1);
    expect(screen.getByText('Mood 4 · Energy 2')).toBeOnTheScreen();
  });
});
