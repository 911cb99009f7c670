import { Alert } from 'react-native';

import { alertDialogs } from '../alertDialogs';

function showDeleteDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const answer = alertDialogs.showDialog({
    title: 'Delete?',
    message: '',
    cancelLabel: 'Cancel',
    actions: [{ label: 'Delete', isDestructive: true }],
  });
  const [, , buttons = [], options] = alertSpy.mock.lastCall ?? [];
  return { answer, buttons, options };
}

describe('alertDialogs', () => {
  it.each([
    { style: 'destructive', expectedAnswer: 'Delete' },
    { style: 'cancel', expectedAnswer: null },
  ])('resolves to $expectedAnswer for the $style button', async ({ style, expectedAnswer }) => {
    const { answer, buttons } = showDeleteDialog();

    buttons.find(button => button.style === style)?.onPress?.();

    await expect(answer).resolves.toBe(expectedAnswer);
  });

  it('resolves to null when Android dismisses the dialog', async () => {
    const { answer, options } = showDeleteDialog();

    options?.onDismiss?.();

    await expect(answer).resolves.toBeNull();
  });
});
