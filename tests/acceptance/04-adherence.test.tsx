import { screen } from '@testing-library/react-native';

import { buildMedication } from '@tests/support/builders';
import { openTab, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('acceptance check 4: adherence', () => {
  it('shows 75% after three of four scheduled doses are taken and one is skipped', async () => {
    const medication = buildMedication({
      regimen: { times: ['08:00', '12:00', '16:00', '19:00'] },
    });
    await renderApp({ now: '2027-01-08T19:05', records: { medications: [medication] } });

    await pressButton('Taken: Levothyroxine at 08:00');
    await pressButton('Taken: Levothyroxine at 12:00');
    await pressButton('Taken: Levothyroxine at 16:00');
    await pressButton('Skipped: Levothyroxine at 19:00');
    await openTab('Medications');
    await pressButton(/^Levothyroxine,/);

    expect(screen.getByText('75%')).toBeOnTheScreen();
    expect(screen.getByText('3 taken · 1 skipped · 0 missed')).toBeOnTheScreen();
  });
});
