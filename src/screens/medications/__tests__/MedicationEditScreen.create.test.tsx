import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@tests/support/interactions';
import { openMedicationForm } from '@tests/support/screenOpeners';

async function openNamedForm() {
  const app = await openMedicationForm();
  await enterText('Name', ' Estradiol ');
  return app;
}

async function chooseSchedule(label: string): Promise<void> {
  await pressButton(/^How often/);
  await pressRadio(label);
}

describe('MedicationEditScreen for a new medication', () => {
  it('saves from a name, an amount and a time, with reminders on', async () => {
    const app = await openNamedForm();

    await enterText('Amount', '1,5');
    await app.pickTime(/^Time,/, '21:30');
    await pressButton('Save');

    expect(app.getRecords().medications).toMatchObject([{ name: 'Estradiol', remindersOn: true }]);
    expect(
      screen.getByRole('button', { name: 'Estradiol, 1.5 tablets, every day at 21:30' })
    ).toBeOnTheScreen();
  });

  it('rejects an ambiguous amount and keeps the text', async () => {
    await openNamedForm();

    await enterText('Amount', '1,000');
    await pressButton('Save');

    expect(screen.getByText('“1,000” can be read two ways. Type 1000 or 1.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,000');
  });

  it('shows the errors of several fields at once', async () => {
    await openMedicationForm();

    await enterText('Amount', '0');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount above 0.')).toBeOnTheScreen();
  });

  it('states the schedule with the next three doses', async () => {
    await openNamedForm();

    await chooseSchedule('On certain weekdays');
    await pressCheckbox('Days: Thursday');
    await pressCheckbox('Days: Monday');

    expect(screen.getByText('1 tablet, every Monday and Thursday at 08:00')).toBeOnTheScreen();
    expect(
      screen.getByText('Next doses: Mon 11 Jan, 08:00 Thu 14 Jan, 08:00 Mon 18 Jan, 08:00')
    ).toBeOnTheScreen();
  });

  it('starts a cyclic preset on the day of the pack that the user enters', async () => {
    await openNamedForm();

    await chooseSchedule('Days on, days off');
    await pressRadio('24 days on, 4 off');
    await enterText('Today I’m on day', '12');
    await pressButton('Save');
    await openTab('Today');

    expect(screen.getByText(/day 12 of 24/)).toBeOnTheScreen();
  });

  it('saves a different amount for the weekend', async () => {
    const app = await openNamedForm();

    await pressButton('More options');
    await pressButton('Amount by day or time');
    await enterText('Different amount', '2');
    await pressCheckbox('Only on: Saturday');
    await pressCheckbox('Only on: Sunday');
    await pressButton('Save');

    expect(app.getRecords().medications[0]?.regimens[0]?.amountOverrides).toEqual([
      { weekday: 6, time: null, amount: 2 },
      { weekday: 0, time: null, amount: 2 },
    ]);
  });

  it('moves a different amount with the time that it belongs to', async () => {
    const app = await openNamedForm();
    await pressButton('Add a time');
    await pressButton('More options');
    await pressButton('Amount by day or time');
    await enterText('Different amount', '2');
    await pressButton(/^Only at/);
    await pressRadio('20:00');

    await app.pickTime(/^Time 2,/, '21:00');

    expect(
      screen.getByText('1 tablet, every day at 08:00 and 21:00; 2 tablets at 21:00')
    ).toBeOnTheScreen();
  });

  it('saves a custom unit, the form, the reason and side effects', async () => {
    const app = await openNamedForm();

    await pressButton(/^Unit,/);
    await pressRadio('Other');
    await enterText('Your own unit', 'scoop');
    await pressButton('More options');
    await pressButton(/^Form,/);
    await pressRadio('Gel');
    await enterText('Reason', 'Hot flushes');
    await pressButton('Add a side effect');
    await enterText('Side effect', 'Headache');
    await pressButton('Add');
    await pressButton('Save');

    expect(app.getRecords().medications).toMatchObject([
      {
        form: 'Gel',
        reason: 'Hot flushes',
        knownSideEffects: ['Headache'],
        regimens: [{ doseUnit: 'scoop' }],
      },
    ]);
  });

  it('lists a medication that ended in the past as stopped', async () => {
    const app = await openNamedForm();

    await pressButton('More options');
    await app.pickDate(/^Start date/, '2008-03-01');
    await app.pickDate(/^End date/, '2012-06-30');
    await pressButton('Save');

    expect(screen.getByText(/Stopped 30 Jun 2012/)).toBeOnTheScreen();
  });

  it('refuses an end date before the start date', async () => {
    const app = await openNamedForm();

    await pressButton('More options');
    await app.pickDate(/^End date/, '2027-01-07');
    await pressButton('Save');

    expect(screen.getByText('The end date cannot be before the start date.')).toBeOnTheScreen();
  });
});
