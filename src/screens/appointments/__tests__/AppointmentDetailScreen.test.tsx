import { screen } from '@testing-library/react-native';

import type { Appointment } from '@/domain/appointments/appointment';
import { buildAppointment, buildEvent } from '@tests/support/builders';
import { enterText, pressButton, pressCheckbox, pressRadio } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const events = [
  buildEvent({ id: 'scan', title: 'Pelvic scan', localDate: '2020-03-01', flagged: true }),
  buildEvent({ id: 'migraine', title: 'Migraine', localDate: '2027-01-05' }),
];

async function openAppointment(fields: Partial<Appointment> = {}) {
  const appointments = [buildAppointment({ questions: ['First?', 'Second?'], ...fields })];
  const app = await renderApp({ records: { appointments, events } });
  await pressButton(/^GP, in 6 days/);
  return { ...app, getAppointment: () => app.getRecords().appointments[0] };
}

describe('AppointmentDetailScreen', () => {
  it('changes the status', async () => {
    const { getAppointment } = await openAppointment();

    await pressRadio('Cancelled');

    expect(getAppointment()?.status).toBe('cancelled');
  });

  it('deletes the appointment after confirmation and closes', async () => {
    const { answerDialog, getAppointment } = await openAppointment();

    await pressButton('Delete');
    await answerDialog('Delete');

    expect(getAppointment()).toBeUndefined();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('keeps the questions and entries when the details are edited', async () => {
    const { getAppointment } = await openAppointment({ eventIds: ['scan'] });

    await pressButton('Edit');
    await enterText('Location (optional)', 'Room 4');
    await pressButton('Save');

    expect(getAppointment()).toMatchObject({
      location: 'Room 4',
      questions: ['First?', 'Second?'],
      eventIds: ['scan'],
    });
  });
});

describe('questions', () => {
  it.each([
    { buttonName: 'Move question 2 up', expected: ['Second?', 'First?'] },
    { buttonName: 'Move question 1 down', expected: ['Second?', 'First?'] },
    { buttonName: 'Remove question 1', expected: ['Second?'] },
    { buttonName: 'Add a question', expected: ['First?', 'Second?'] },
  ])('saves $expected after "$buttonName"', async ({ buttonName, expected }) => {
    const { getAppointment } = await openAppointment();
    await pressButton('Edit questions');

    await pressButton(buttonName);
    await pressButton('Save');

    expect(getAppointment()?.questions).toEqual(expected);
  });

  it('saves the typed text', async () => {
    const { getAppointment } = await openAppointment();
    await pressButton('Edit questions');

    await enterText('Question 1', 'Edited?');
    await pressButton('Add a question');
    await enterText('Question 3', ' Third? ');
    await pressButton('Save');

    expect(getAppointment()?.questions).toEqual(['Edited?', 'Second?', 'Third?']);
  });
});

describe('Bring up', () => {
  it('offers flagged entries before newer ones', async () => {
    await openAppointment();

    await pressButton('Choose from timeline');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/^Pelvic scan/);
  });

  it('filters the entries by search text', async () => {
    await openAppointment();
    await pressButton('Choose from timeline');

    await enterText('Search', 'migr');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Migraine/);
  });

  it('lists a chosen entry on the appointment', async () => {
    await openAppointment();
    await pressButton('Choose from timeline');

    await pressCheckbox(/^Migraine/);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Migraine, 5 Jan 2027' })).toBeOnTheScreen();
  });

  it('removes an entry from the list', async () => {
    const { getAppointment } = await openAppointment({ eventIds: ['scan', 'migraine'] });

    await pressButton('Remove Migraine from Bring up');

    expect(getAppointment()?.eventIds).toEqual(['scan']);
  });
});
