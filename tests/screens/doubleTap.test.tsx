import { fireEvent, screen } from '@testing-library/react-native';

import { runAndSettle } from '@tests/support/interactions';

import { getRouteName, openScreen } from './openScreen';
import { FORMS } from './screenTable';

/** Ids and the clock are deterministic, so the outcomes of two runs are comparable. */
async function submitForm(form: (typeof FORMS)[number], tapCount: number) {
  const app = await openScreen(form.name, form.params);
  await form.fillForm();
  const saveButton = screen.getByRole('button', { name: form.saveLabel });
  await runAndSettle(() => {
    for (let index = 0; index < tapCount; index += 1) fireEvent.press(saveButton);
  });
  const outcome = { records: app.getRecords(), routeName: getRouteName() };
  screen.unmount();
  return outcome;
}

describe('a double tap on Save', () => {
  it.each(FORMS)('has the outcome of a single tap on $name', async form => {
    const singleTapOutcome = await submitForm(form, 1);

    expect(await submitForm(form, 2)).toEqual(singleTapOutcome);
  });
});
