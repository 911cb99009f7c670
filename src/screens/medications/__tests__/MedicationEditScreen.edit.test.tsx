import { screen } from '@testing-library/react-native';

import { buildDoseLog, buildMedication } from '@tests/support/builders';
import { enterText, pressButton, pressSwitch } from '@tests/support/interactions';
import { openMedicationDetail } from '@tests/support/screenOpeners';

describe('MedicationEditScreen for a stored medication', () => {
  it('renames a medication with a stored amount of 1.125 without writing history', async () => {
    const medication = buildMedication({ regimen: { doseAmount: 1.125 } });
    const app = await openMedicationDetail(medication);

    await pressButton('Edit');
    await enterText('Name', 'Thyroxine');
    await pressButton('Save');

    expect(app.getRecords()).toMatchObject({
      medications: [{ name: 'Thyroxine', regimens: medication.regimens }],
      events: [],
    });
  });

  it('does not ask for an effective date while the dosing is unchanged', async () => {
    await openMedicationDetail(buildMedication());

    await pressButton('Edit');

    expect(screen.queryByText('When does this change apply?')).toBeNull();
  });

  it('shows an amount by weekday without "More options"', async () => {
    const amountOverrides = [{ weekday: 0, time: null, amount: 2 }];
    await openMedicationDetail(buildMedication({ regimen: { amountOverrides } }));

    await pressButton('Edit');

    expect(screen.getByLabelText('Different amount')).toHaveDisplayValue('2');
  });

  it('closes without a prompt when the user only opened the options', async () => {
    await openMedicationDetail(buildMedication());
    await pressButton('Edit');
    await pressButton('More options');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Levothyroxine' })).toBeOnTheScreen();
  });

  it('lists the old and the new regimen after a dose change', async () => {
    await openMedicationDetail(buildMedication());

    await pressButton('Edit');
    await enterText('Amount', '2');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^2 tablets.*since 8 Jan 2027$/ })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^1 tablet.*1 Jan 2027 – 7 Jan 2027$/ })
    ).toBeOnTheScreen();
  });

  it('offers tomorrow as the effective date once a dose of today is logged', async () => {
    await openMedicationDetail(buildMedication(), { records: { doseLogs: [buildDoseLog()] } });

    await pressButton('Edit');
    await enterText('Amount', '2');

    expect(screen.getByRole('button', { name: 'Applies from, 9 Jan 2027' })).toBeOnTheScreen();
  });

  it('edits the regimen in place when the user is fixing a mistake', async () => {
    const app = await openMedicationDetail(buildMedication());

    await pressButton('Edit');
    await enterText('Amount', '2');
    await pressSwitch('I’m fixing a mistake');
    await pressButton('Save');

    expect(app.getRecords().medications[0]?.regimens).toMatchObject([
      { doseAmount: 2, startDate: '2027-01-01' },
    ]);
  });

  it('reveals the options when one of them has an error', async () => {
    const amountOverrides = [{ weekday: null, time: '20:00', amount: 2 }];
    await openMedicationDetail(
      buildMedication({ regimen: { times: ['08:00', '20:00'], amountOverrides } })
    );

    await pressButton('Edit');
    await pressButton('Remove Time 2');
    await pressButton('Save');

    expect(screen.getByText('Choose one of your times.')).toBeOnTheScreen();
  });
});
