import { screen } from '@testing-library/react-native';

import { buildMedication, buildRegimen } from '@tests/support/builders';
import { enterText, pressButton } from '@tests/support/interactions';
import { openMedicationDetail } from '@tests/support/screenOpeners';

const taper = buildMedication({
  regimens: [
    buildRegimen({ doseAmount: 4, endDate: '2027-01-14' }),
    buildRegimen({ doseAmount: 3, startDate: '2027-01-15' }),
  ],
});

describe('RegimenEditScreen', () => {
  it('plans a future change', async () => {
    const app = await openMedicationDetail(buildMedication());

    await pressButton('Plan a change');
    await app.pickDate(/^Start date/, '2027-02-01');
    await enterText('Amount', '0.5');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {
        name: 'Planned, 0.5 tablet, every day at 08:00, from 1 Feb 2027',
      })
    ).toBeOnTheScreen();
  });

  it('previews a planned amount from its start date, not from today', async () => {
    await openMedicationDetail(buildMedication());

    await pressButton('Plan a change');
    await enterText('Amount', '2');

    expect(screen.getByText(/^Next doses: Fri 15 Jan, 08:00/)).toBeOnTheScreen();
  });

  it('refuses a planned change that changes nothing', async () => {
    await openMedicationDetail(buildMedication());

    await pressButton('Plan a change');
    await pressButton('Save');

    expect(screen.getByText('Change the amount or the schedule.')).toBeOnTheScreen();
  });

  it('extends the current regimen when a planned change is postponed', async () => {
    const app = await openMedicationDetail(taper);

    await pressButton(/^Planned/);
    await app.pickDate(/^Start date/, '2027-01-20');
    await pressButton('Save');

    expect(screen.getByText('1 Jan 2027 – 19 Jan 2027')).toBeOnTheScreen();
  });

  it('removes a planned change', async () => {
    const app = await openMedicationDetail(taper);

    await pressButton(/^Planned/);
    await pressButton('Remove this change');
    await app.answerDialog('Remove');

    expect(screen.getByText('since 1 Jan 2027')).toBeOnTheScreen();
  });
});
