import { screen } from '@testing-library/react-native';

import { buildMedication } from '@tests/support/builders';
import { enterText, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';
import { openMedicationDetail } from '@tests/support/screenOpeners';

const lowMedication = buildMedication({
  supplyCount: { quantity: 4, countedAt: '2027-01-08T07:00:00.000Z' },
});

describe('SupplyEditScreen', () => {
  it('counts a supply in doses when the unit is a weight', async () => {
    await openMedicationDetail(buildMedication({ regimen: { doseAmount: 100, doseUnit: 'µg' } }));

    await pressButton(/^Track supply/);
    await enterText('How many you have left', '28');
    await pressButton('Save');

    expect(screen.getByText('28 doses left (2800 µg)')).toBeOnTheScreen();
    expect(screen.getByText('Runs out in 28 days, on 5 Feb 2027')).toBeOnTheScreen();
  });

  it('stops tracking the supply', async () => {
    const app = await openMedicationDetail(lowMedication);

    await pressButton('Refill');
    await pressButton('Stop tracking supply');
    await app.answerDialog('Stop tracking');

    expect(screen.getByRole('button', { name: /^Track supply/ })).toBeOnTheScreen();
  });
});

describe('the low-supply notice on Today', () => {
  it('counts down when a dose is taken', async () => {
    await renderApp({ records: { medications: [lowMedication] } });

    await pressButton('Taken: Levothyroxine at 08:00');

    expect(screen.getByText('Levothyroxine: 3 tablets left')).toBeOnTheScreen();
  });

  it('disappears after a refill, which adds to the remaining quantity', async () => {
    const app = await renderApp({ records: { medications: [lowMedication] } });

    await pressButton('Refill');
    await enterText('How many you are adding', '28');
    await pressButton('Save');

    expect(app.getRecords().medications[0]?.supplyCount?.quantity).toBe(32);
    expect(screen.queryByRole('button', { name: 'Refill' })).toBeNull();
  });
});
