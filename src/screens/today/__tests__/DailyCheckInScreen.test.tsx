import { fireEvent, screen } from '@testing-library/react-native';

import { buildCheckIn, buildEvent } from '@tests/support/builders';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  runAndSettle,
} from '@tests/support/interactions';
import type { StoreOptions } from '@tests/support/openStore';
import { renderApp } from '@tests/support/renderApp';

async function openCheckInForm(options?: StoreOptions) {
  const app = await renderApp(options);
  await pressButton('Full check-in');
  return app;
}

describe('DailyCheckInScreen', () => {
  it('saves the answers and returns to Today', async () => {
    const app = await openCheckInForm();

    await pressRadio(/^Mood 4/);
    await pressCheckbox('Cramps');
    await pressRadio('Cramps: Severe');
    await pressRadio('Flow: Spotting');
    await pressRadio('Pain 0 of 10');
    await enterText('Note', '  Long day  ');
    await pressButton('Save');

    expect(app.getRecords().checkIns).toMatchObject([
      {
        type: 'daily',
        date: '2027-01-08',
        mood: 4,
        energy: null,
        symptoms: [{ name: 'Cramps', severity: 3 }],
        flow: 'spotting',
        painScore: 0,
        note: 'Long day',
      },
    ]);
    expect(screen.getByText('Checked in today')).toBeOnTheScreen();
  });

  it('keeps the date that it shows when saved after midnight', async () => {
    const app = await openCheckInForm({ now: '2027-01-08T23:58' });
    await pressRadio(/^Mood 4/);

    await app.setNow('2027-01-09T00:01');
    await pressButton('Save');

    expect(app.getRecords().checkIns).toMatchObject([{ date: '2027-01-08' }]);
  });

  it('opens the saved check-in of a past day', async () => {
    const app = await openCheckInForm({
      records: { checkIns: [buildCheckIn({ date: '2027-01-06', energy: 2 })] },
    });

    await app.pickDate('Choose another day', '2027-01-06');

    expect(screen.getByRole('radio', { name: /^Energy 2/ })).toBeChecked();
  });

  it('does not offer a future day', async () => {
    const app = await openCheckInForm();

    await pressButton('Choose another day');

    expect(() => app.services.DatePicker.pickValue(new Date('2027-01-09T12:00'))).toThrow(
      RangeError
    );
  });

  it('keeps a note that is too long and shows the limit', async () => {
    const app = await openCheckInForm();

    await enterText('Note', 'a'.repeat(2001));
    await pressButton('Save');

    expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(2001));
    expect(app.getRecords().checkIns).toEqual([]);
  });

  it('refuses a check-in without any answer', async () => {
    await openCheckInForm();

    await pressButton('Save');

    expect(screen.getByText('Answer at least one question before saving.')).toBeOnTheScreen();
  });

  it('clears a rating on a second tap', async () => {
    await openCheckInForm();

    await pressRadio(/^Mood 4/);
    await pressRadio(/^Mood 4/);

    expect(screen.getByRole('radio', { name: /^Mood 4/ })).not.toBeChecked();
  });

  it.each([
    { typedName: ' Restless legs ', expectedName: 'Restless legs' },
    { typedName: 'hot FLUSHES', expectedName: 'Hot flushes' },
  ])(
    'adds the typed symptom "$typedName" as "$expectedName"',
    async ({ typedName, expectedName }) => {
      await openCheckInForm();

      await pressButton('More symptoms');
      await enterText('Your own symptom', typedName);
      await pressButton('Add');

      expect(screen.getByRole('checkbox', { name: expectedName })).toBeChecked();
    }
  );

  it('suggests the symptoms of the current life stage', async () => {
    const stageStart = buildEvent({
      localDate: '2025-01-01',
      lifeStage: 'Perimenopause',
      startsLifeStage: true,
    });

    await openCheckInForm({ records: { events: [stageStart] } });

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Hot flushes');
  });

  it('keeps the edits when the user declines to discard them', async () => {
    const app = await openCheckInForm();
    await enterText('Note', 'Half a thought');

    await pressButton('Back');
    await app.answerDialog('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  it('saves nothing when the user discards the edits', async () => {
    const app = await openCheckInForm();
    await enterText('Note', 'Half a thought');

    await pressButton('Back');
    await app.answerDialog('Discard');

    expect(screen.getByText('How is your mood today?')).toBeOnTheScreen();
  });

  it('creates one record on a double tap of Save', async () => {
    const app = await openCheckInForm();
    await pressRadio(/^Mood 4/);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(app.getRecords().events).toHaveLength(1);
  });
});
