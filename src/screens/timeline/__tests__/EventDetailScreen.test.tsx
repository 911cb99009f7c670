import { screen } from '@testing-library/react-native';

import { createEmptyRecords, type RecordArrays } from '@/domain/records/records';
import {
  buildAppointment,
  buildCheckIn,
  buildEvent,
  buildMedication,
  buildSample,
} from '@tests/support/builders';
import { enterText, pressButton, pressRadio, pressSwitch } from '@tests/support/interactions';
import { openTimeline } from '@tests/support/screenOpeners';

const WEIGHT = buildSample({ type: 'body_mass', sourceId: 'manual:1', value: 68, unit: 'kg' });
const CHECK_IN_RECORDS = {
  checkIns: [buildCheckIn({ id: 'check-in-1', mood: 4 })],
  events: [buildEvent({ kind: 'checkin', refId: 'check-in-1' })],
};
const IMPORTED_RECORDS = {
  samples: [WEIGHT, buildSample({ type: 'steps' })],
  events: [buildEvent({ kind: 'imported' })],
};

async function openTodayEntry(records: Partial<RecordArrays>) {
  const app = await openTimeline({ records });
  await pressButton(/, 8 Jan 2027/);
  return app;
}

async function deleteTodayEntry(records: Partial<RecordArrays>) {
  const app = await openTodayEntry(records);
  await pressButton('Delete');
  await app.answerDialog('Delete');
  return app;
}

describe('EventDetailScreen', () => {
  it('shows what the user was taking that day', async () => {
    await openTodayEntry({ events: [buildEvent()], medications: [buildMedication()] });

    expect(screen.getByText('1 tablet, every day at 08:00')).toBeOnTheScreen();
  });

  it('shows the life stage of its date', async () => {
    const stage = buildEvent({ localDate: '2024-03-01', lifeStage: 'IVF', startsLifeStage: true });

    await openTodayEntry({ events: [stage, buildEvent()] });

    expect(screen.getByText('IVF')).toBeOnTheScreen();
  });

  it('flags the entry', async () => {
    const app = await openTodayEntry(CHECK_IN_RECORDS);

    await pressSwitch('Flag this entry');

    expect(app.getRecords().events).toMatchObject([{ flagged: true }]);
  });

  it('edits the check-in of the entry', async () => {
    await openTodayEntry(CHECK_IN_RECORDS);

    await pressButton('Edit');
    await pressRadio(/^Mood 2/);
    await pressButton('Save');

    expect(screen.getByText('Mood 2')).toBeOnTheScreen();
  });

  it('adds the text below the values of an imported day', async () => {
    await openTodayEntry(IMPORTED_RECORDS);

    await pressButton('Edit');
    await enterText('Text', 'Coast path');
    await pressButton('Save');

    expect(screen.getByText('7,412 steps\nCoast path')).toBeOnTheScreen();
  });
});

describe('deleting an entry', () => {
  it.each([
    { recordName: 'check-in', records: CHECK_IN_RECORDS },
    {
      recordName: 'measurement',
      records: { samples: [WEIGHT], events: [buildEvent({ refId: WEIGHT.id })] },
    },
    {
      recordName: 'appointment',
      records: {
        appointments: [buildAppointment({ id: 'appointment-1' })],
        events: [buildEvent({ kind: 'appointment', refId: 'appointment-1' })],
      },
    },
  ])('deletes its $recordName', async ({ records }) => {
    const app = await deleteTodayEntry(records);

    expect(app.getRecords()).toEqual(createEmptyRecords());
  });

  it('deletes only the imported samples of an imported day', async () => {
    const app = await deleteTodayEntry(IMPORTED_RECORDS);

    expect(app.getRecords()).toMatchObject({ events: [], samples: [WEIGHT] });
  });

  it('keeps the medication of a medication change', async () => {
    const app = await deleteTodayEntry({
      medications: [buildMedication()],
      events: [buildEvent({ kind: 'medication_change', refId: 'medication-1' })],
    });

    expect(app.getRecords()).toMatchObject({ events: [], medications: [{ id: 'medication-1' }] });
  });

  it.each(['checkin', 'appointment', 'medication_change', 'note', 'imported'] as const)(
    'deletes an event of kind %s whose record is missing',
    async kind => {
      await deleteTodayEntry({ events: [buildEvent({ kind, refId: 'missing' })] });

      expect(screen.getByText('Your timeline starts with your first entry')).toBeOnTheScreen();
    }
  );

  it('removes the entry from the Bring up list of an appointment', async () => {
    const app = await deleteTodayEntry({
      events: [buildEvent({ id: 'event-1' })],
      appointments: [buildAppointment({ eventIds: ['event-1'] })],
    });

    expect(app.getRecords().appointments).toMatchObject([{ eventIds: [] }]);
  });

  it('restores the entry and its samples on Undo', async () => {
    const app = await deleteTodayEntry(IMPORTED_RECORDS);

    await pressButton(/^Undo/);

    expect(app.getRecords()).toMatchObject(IMPORTED_RECORDS);
  });

  it('keeps the entry when the user cancels', async () => {
    const app = await openTodayEntry(CHECK_IN_RECORDS);

    await pressButton('Delete');
    await app.answerDialog('Cancel');

    expect(app.getRecords()).toMatchObject(CHECK_IN_RECORDS);
  });
});
