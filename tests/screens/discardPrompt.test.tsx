import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { enterText, pressButton, runAndSettle } from '@tests/support/interactions';

import { getRouteName, openScreen } from './openScreen';
import { FORMS } from './screenTable';

/** Presses the system back button on Android, and the header's on iOS. */
function pressBack(): Promise<void> {
  return Platform.OS === 'android'
    ? runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'))
    : pressButton('Back');
}

describe('going back', () => {
  it.each(FORMS)('closes an untouched $name', async ({ name, params }) => {
    await openScreen(name, params);

    await pressBack();

    expect(getRouteName()).toBe('More');
  });

  it.each(FORMS)('closes an edited $name after "Discard"', async ({ name, params, fillForm }) => {
    const app = await openScreen(name, params);
    await fillForm();

    await pressBack();
    await app.answerDialog('Discard');

    expect(getRouteName()).toBe('More');
  });

  it('keeps the text after "Keep editing"', async () => {
    const app = await openScreen('NoteEdit');
    await enterText('Title', 'Scan');

    await pressBack();
    await app.answerDialog('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Scan');
  });
});
