import { screen } from '@testing-library/react-native';

import { buildMedication } from '@tests/support/builders';
import { renderApp } from '@tests/support/renderApp';

const pill = buildMedication({
  regimen: { scheduleType: 'cyclic', activeDays: 21, pauseDays: 7, anchorDate: '2026-12-16' },
});

describe('a medication without a dose today', () => {
  it('shows the day of the break and the next dose', async () => {
    await renderApp({ records: { medications: [pill] } });

    expect(screen.getByText('Break, day 3 of 7\nNext dose Wed 13 Jan')).toBeOnTheScreen();
  });

  it('is absent once it is stopped', async () => {
    await renderApp({ records: { medications: [{ ...pill, status: 'stopped' }] } });

    expect(screen.queryByText(/Next dose/)).not.toBeOnTheScreen();
  });

  it('is absent while its next dose is over 28 days away', async () => {
    const injection = buildMedication({
      regimen: { scheduleType: 'interval', intervalDays: 30, anchorDate: '2027-01-07' },
    });

    await renderApp({ records: { medications: [injection] } });

    expect(screen.queryByText(/Next dose/)).not.toBeOnTheScreen();
  });
});
