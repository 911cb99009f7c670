import { screen } from '@testing-library/react-native';
import type React from 'react';
import { ScrollView, View } from 'react-native';

import { enterText, pressButton } from '@tests/support/interactions';

import { getRouteName, openScreen } from './openScreen';

/** Jest has no layout, so the view around each error reports the top given for its message. */
function mockErrorTops(getTop: (message: string) => number): void {
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation(function (
    this: View,
    _container,
    onSuccess
  ) {
    const text = this.props.children as React.ReactElement<{ children: string }>;
    onSuccess(0, getTop(text.props.children), 350, 20);
  });
}

async function saveNoteWhileSubmitThrows() {
  const app = await openScreen('NoteEdit');
  await enterText('Title', 'Scan');
  jest.spyOn(app.services.clock, 'getNow').mockImplementationOnce(() => {
    throw new Error('injected failure');
  });
  await pressButton('Save');
  return app;
}

describe('a Save with invalid fields', () => {
  it('scrolls to the first error, with room for its field', async () => {
    const scrollToMock = jest.spyOn(ScrollView.prototype, 'scrollTo');
    mockErrorTops(message => (message === 'Enter a name.' ? 400 : 900));
    await openScreen('MedicationEdit');
    await enterText('Amount', '');

    await pressButton('Save');

    expect(screen.getAllByRole('alert')).toHaveLength(2);
    expect(scrollToMock).toHaveBeenLastCalledWith({ y: 240, animated: false });
  });
});

describe('a Save whose onSubmit rejects', () => {
  it('shows an error and keeps the text', async () => {
    await saveNoteWhileSubmitThrows();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This could not be saved. Please try again.'
    );
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Scan');
  });

  it('can be repeated', async () => {
    await saveNoteWhileSubmitThrows();

    await pressButton('Save');

    expect(getRouteName()).toBe('More');
  });
});
