import { screen } from '@testing-library/react-native';

import { buildAppointment } from '@tests/support/builders';
import { enterText, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('TodayAppointments', () => {
  const records = { appointments: [buildAppointment({ questions: ['Dose?', 'Scan?'] })] };

  it('shows the next appointment that is not cancelled', async () => {
    const cancelled = buildAppointment({ at: '2027-01-09T09:00:00.000Z', status: 'cancelled' });

    await renderApp({ records: { appointments: [cancelled, ...records.appointments] } });

    expect(
      screen.getByLabelText('GP, in 6 days, Thu 14 Jan, 10:20 · 2 questions')
    ).toBeOnTheScreen();
  });

  it('asks for outcome notes once the time has passed', async () => {
    const app = await renderApp({ records });

    await app.reopenApp('2027-01-14T11:00');
    await pressButton('Add notes on the outcome');
    await enterText('Outcome notes', 'Blood test booked');
    await pressButton('Save');

    expect(app.getRecords().appointments).toMatchObject([
      { outcome: 'Blood test booked', status: 'done' },
    ]);
  });

  it('stops asking when the user has nothing to add', async () => {
    await renderApp({ records, now: '2027-01-14T11:00' });

    await pressButton('Nothing to add');

    expect(screen.queryByText('How did it go?')).toBeNull();
  });
});
