import { screen } from '@testing-library/react-native';

import { buildAppointment } from '@tests/support/builders';
import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  runAndSettle,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

async function openNewAppointmentForm() {
  const app = await renderApp();
  await openTab('Appointments');
  await pressButton('Add an appointment');
  return app;
}

describe('the Appointments tab', () => {
  it('lists upcoming appointments soonest first, then past ones latest first', async () => {
    const appointments = [
      buildAppointment({ at: '2025-02-03T09:00:00.000Z', status: 'done' }),
      buildAppointment({ at: '2027-01-14T10:20:00.000Z' }),
      buildAppointment({ at: '2027-01-04T09:00:00.000Z', status: 'cancelled' }),
      buildAppointment({ at: '2027-01-09T09:00:00.000Z' }),
    ];
    await renderApp({ records: { appointments } });

    await openTab('Appointments');

    expect(screen.getAllByText(/\d\d:\d\d/).flatMap(({ children }) => children)).toEqual([
      'Sat 9 Jan, 09:00',
      'Thu 14 Jan, 10:20',
      'Mon 4 Jan, 09:00 · Cancelled',
      '3 Feb 2025, 09:00 · Done',
    ]);
  });

  it('saves a new appointment', async () => {
    const app = await openNewAppointmentForm();

    await enterText('Who is it with?', ' Menopause clinic ');
    await app.pickDate(/^Date/, '2027-07-01');
    await app.pickTime(/^Time/, '14:30');
    await enterText('Location (optional)', 'Outpatients');
    await pressSwitch('Remind me the day before');
    await enterText('Question 1', 'Is this my dose?');
    await pressButton('Save');
    await runAndSettle();

    expect(app.getRecords().appointments).toMatchObject([
      {
        clinicianType: 'Menopause clinic',
        at: '2027-07-01T13:30:00.000Z',
        location: 'Outpatients',
        reminderOn: true,
        questions: ['Is this my dose?'],
        status: 'planned',
      },
    ]);
  });

  it('opens a new appointment once it is saved', async () => {
    await openNewAppointmentForm();

    await pressRadio('Midwife');
    await pressButton('Save');
    await runAndSettle();

    expect(screen.getByRole('heading', { name: 'Midwife' })).toBeOnTheScreen();
  });

  it('requires a clinician', async () => {
    await openNewAppointmentForm();

    await pressButton('Save');

    expect(screen.getByText('Enter who the appointment is with.')).toBeOnTheScreen();
  });
});
