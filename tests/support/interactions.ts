import { act, fireEvent, screen } from '@testing-library/react-native';

import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

type Name = string | RegExp;

/** Runs `action`, then lets the promises and renders that it started finish. */
export async function runAndSettle(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await yieldToEventLoop();
  });
  // Effects of the render above can start further promises, and a new stack card opens after two
  // animation frames, each of which is a timer under Jest.
  await act(async () => {
    await yieldToEventLoop();
    await yieldToEventLoop();
  });
}

function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: Name
): Promise<void> {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export const pressButton = (name: Name) => pressControl('button', name);
export const pressRadio = (name: Name) => pressControl('radio', name);
export const pressCheckbox = (name: Name) => pressControl('checkbox', name);
export const pressSwitch = (name: Name) => pressControl('switch', name);
export const openTab = (name: string) => pressControl('tab', name);

export function enterText(label: Name, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  return runAndSettle(() => fireEvent.changeText(input, text));
}
