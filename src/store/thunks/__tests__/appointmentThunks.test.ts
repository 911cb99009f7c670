import { buildAppointment, buildEvent } from '@tests/support/builders';
import { openStore } from '@tests/support/openStore';

import { createAppointment, deleteAppointment, updateAppointment } from '../appointmentThunks';

const appointment = buildAppointment({ id: 'review' });
const event = buildEvent({ kind: 'appointment', refId: 'review', localDate: '2027-01-14' });

describe('createAppointment', () => {
  it('dates the timeline event on the local day', async () => {
    const { store, getRecords } = await openStore();

    await store.dispatch(createAppointment({ ...appointment, at: '2027-06-30T23:30:00.000Z' }));

    expect(getRecords().events).toMatchObject([
      { kind: 'appointment', refId: 'review', title: 'GP', localDate: '2027-07-01' },
    ]);
  });

  it('stores an appointment on an earlier day as done', async () => {
    const { store, getRecords } = await openStore();

    await store.dispatch(createAppointment({ ...appointment, at: '2019-03-01T09:00:00.000Z' }));

    expect(getRecords().appointments).toMatchObject([{ status: 'done' }]);
  });
});

describe('updateAppointment', () => {
  const at = '2027-03-02T15:00:00.000Z';

  it('moves and renames the timeline event', async () => {
    const records = { appointments: [appointment], events: [event] };
    const { store, getRecords } = await openStore({ records });

    await store.dispatch(updateAppointment('review', { at, clinicianType: 'Nurse' }));

    expect(getRecords().events).toMatchObject([
      { id: event.id, title: 'Nurse', date: at, localDate: '2027-03-02' },
    ]);
  });

  it('makes a cancelled appointment planned when it moves to a future time', async () => {
    const appointments = [buildAppointment({ id: 'review', status: 'cancelled' })];
    const { store, getRecords } = await openStore({ records: { appointments } });

    await store.dispatch(updateAppointment('review', { at }));

    expect(getRecords().appointments).toMatchObject([{ status: 'planned' }]);
  });
});

describe('deleteAppointment', () => {
  it('deletes its event and every reference to that event', async () => {
    const followUp = buildAppointment({ id: 'follow-up', eventIds: [event.id] });
    const records = { appointments: [appointment, followUp], events: [event] };
    const { store, getRecords } = await openStore({ records });

    await store.dispatch(deleteAppointment('review'));

    expect(getRecords()).toMatchObject({
      appointments: [{ id: 'follow-up', eventIds: [] }],
      events: [],
    });
  });
});
