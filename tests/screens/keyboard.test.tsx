import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, ScrollView } from 'react-native';

import { SPACING } from '@/theme';
import { pressButton, runAndSettle } from '@tests/support/interactions';

import { findAncestorStyle } from './hostStyles';
import { openScreen } from './openScreen';

type Element = typeof screen.root;

const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 300;

const scrollToMock = jest.spyOn(ScrollView.prototype, 'scrollTo');

function showKeyboard(): Promise<void> {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  return runAndSettle(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

/** Reports `height` to the nearest `onLayout` handler at or above `element`. */
function reportLayout(element: Element, height: number): Promise<void> {
  const event = { persist: jest.fn(), nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } };
  return runAndSettle(() => fireEvent(element, 'layout', event));
}

function getAvoidingView(element: Element): Element {
  if (!element.parent) throw new Error('element has no KeyboardAvoidingView ancestor');
  return element.parent.type === KeyboardAvoidingView ? element : getAvoidingView(element.parent);
}

function focusInput(input: Element, frame: { top: number; height: number }): void {
  const measureLayout = (_container: unknown, onSuccess: (...frame: number[]) => void) =>
    onSuccess(0, frame.top, 350, frame.height);
  fireEvent(input, 'focus', { target: { measureLayout } });
}

beforeEach(() => scrollToMock.mockClear());

describe('the keyboard', () => {
  it('lifts Save by its height', async () => {
    await openScreen('NoteEdit');
    const avoidingView = getAvoidingView(screen.getByText('Save'));
    await reportLayout(avoidingView, WINDOW_HEIGHT);

    await showKeyboard();

    expect(avoidingView.props.style).toContainEqual({ paddingBottom: KEYBOARD_HEIGHT });
  });

  it('lifts a sheet by its height', async () => {
    await openScreen('LifeStageEdit');
    await pressButton('Your own');
    const avoidingView = getAvoidingView(screen.getByLabelText('Name'));
    await reportLayout(avoidingView, WINDOW_HEIGHT);

    await showKeyboard();

    expect(avoidingView.props.style).toContainEqual({ paddingBottom: KEYBOARD_HEIGHT });
  });

  it('replaces the padding for the home bar below Save', async () => {
    await openScreen('NoteEdit');

    await showKeyboard();

    expect(findAncestorStyle(screen.getByText('Save'), 'paddingBottom')).toBe(SPACING.md);
  });

  it('hides the tab bar', async () => {
    await openScreen('Timeline');

    await showKeyboard();

    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  it('scrolls a focused note that it would cover into view', async () => {
    await openScreen('NoteEdit');
    const input = screen.getByLabelText('Text');
    focusInput(input, { top: 500, height: 112 });

    await reportLayout(input, 360);

    expect(scrollToMock.mock.calls).toEqual([[{ y: 300, animated: false }]]);
  });

  it('does not scroll a focused input that stays visible', async () => {
    await openScreen('NoteEdit');
    const input = screen.getByLabelText('Text');
    focusInput(input, { top: 100, height: 112 });

    await reportLayout(input, 360);

    expect(scrollToMock).not.toHaveBeenCalled();
  });
});
