import { screen } from '@testing-library/react-native';

import type { Appointment } from '@/domain/appointments/appointment';
import { buildAppointment, buildEvent } from '@tests/support/builders';
import {
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  runAndSettle,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

async function openEntry(appointments: Appointment[]) {
  const events = [buildEvent({ id: 'migraine', title: 'Migraine' })];
  const app = await renderApp({ records: { appointments, events } });
  await openTab('Timeline');
  await pressButton(/^Migraine/);
  return app;
}

describe('BringUpButton', () => {
  it('adds the entry to the next appointment only', async () => {
    const laterAppointment = buildAppointment({ at: '2027-05-01T09:00:00.000Z' });
    const app = await openEntry([laterAppointment, buildAppointment()]);

    await pressSwitch('Bring up at my next appointment');

    expect(app.getRecords().appointments.map(({ eventIds }) => eventIds)).toEqual([
      [],
      ['migraine'],
    ]);
  });

  it('creates an appointment with the entry when none is planned', async () => {
    const app = await openEntry([]);

    await pressButton('Bring up at my next appointment');
    await pressRadio('GP');
    await pressButton('Save');
    await runAndSettle();

    expect(app.getRecords().appointments).toMatchObject([{ eventIds: ['migraine'] }]);
  });

  it('drops a deleted entry from the appointment', async () => {
    const app = await openEntry([buildAppointment({ eventIds: ['migraine'] })]);
    await pressButton('Delete');
    await app.answerDialog('Delete');

    await openTab('Today');
    await pressButton(/^GP, in 6 days/);

    expect(screen.getByText('Pick the timeline entries you want to talk about.')).toBeOnTheScreen();
  });
});
