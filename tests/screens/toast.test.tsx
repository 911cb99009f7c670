import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/interactions';

import { openScreen } from './openScreen';

describe('the toast', () => {
  it('is dismissed when a form opens', async () => {
    await openScreen('Today');
    await pressButton(/^Taken/);
    expect(screen.getByText('1 dose taken')).toBeOnTheScreen();

    await pressButton('Full check-in');

    expect(screen.queryByText('1 dose taken')).toBeNull();
  });
});
