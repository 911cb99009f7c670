import { screen } from '@testing-library/react-native';

import { buildDoseLog, buildMedication } from '@tests/support/builders';
import { pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const medications = [
  buildMedication({
    name: 'Naproxen',
    regimen: { scheduleType: 'prn', times: [], doseAmount: 500, doseUnit: 'mg' },
  }),
];

describe('as-needed doses on Today', () => {
  it('records a dose with one tap', async () => {
    const app = await renderApp({ records: { medications } });

    await pressButton('Taken now: Naproxen');

    expect(app.getRecords().doseLogs).toMatchObject([
      { status: 'taken', amount: 500, scheduledAt: null, date: '2027-01-08', time: '09:00' },
    ]);
  });

  it('records one dose on a double tap', async () => {
    const app = await renderApp({ records: { medications } });

    await pressButton('Taken now: Naproxen');
    await pressButton('Taken now: Naproxen');

    expect(app.getRecords().doseLogs).toHaveLength(1);
  });

  it('shows the last dose and counts only the last 24 hours', async () => {
    const doseLogs = ['08:59', '09:01', '21:40'].map(time =>
      buildDoseLog({ date: '2027-01-07', time, scheduledAt: null })
    );

    await renderApp({ records: { medications, doseLogs } });

    expect(
      screen.getByText('Last taken yesterday at 21:40\n2 doses in 24 hours')
    ).toBeOnTheScreen();
  });
});
