import {
  buildAppointment,
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildMedication,
  buildSample,
} from '@tests/support/builders';

import { mergePartialRecords } from './mergePartialRecords';

const LATER = '2027-01-05T00:00:00.000Z';

describe('mergeRecords by id', () => {
  it.each([
    ['later', LATER, 'Incoming'],
    ['equal', '2027-01-01T00:00:00.000Z', 'Local'],
    ['earlier', '2026-01-01T00:00:00.000Z', 'Local'],
  ])('resolves an incoming version with %s updatedAt', (_order, updatedAt, expectedName) => {
    const { medications } = mergePartialRecords(
      { medications: [buildMedication({ name: 'Local' })] },
      { medications: [buildMedication({ name: 'Incoming', updatedAt })] }
    );

    expect(medications).toMatchObject([{ name: expectedName }]);
  });

  it('dates the event of an appointment by the version that is kept', () => {
    const appointment = buildAppointment({ at: '2027-01-14T10:20:00.000Z' });
    const event = buildEvent({
      kind: 'appointment',
      refId: appointment.id,
      date: appointment.at,
      localDate: '2027-01-14',
    });
    const movedAppointment = {
      ...appointment,
      at: '2027-02-02T09:00:00.000Z',
      updatedAt: LATER,
    };

    const { events } = mergePartialRecords(
      { appointments: [appointment], events: [event] },
      { appointments: [movedAppointment] }
    );

    expect(events).toMatchObject([{ localDate: '2027-02-02' }]);
  });
});

describe('mergeRecords by natural key', () => {
  it('combines the daily check-ins of one date, and the later answer wins', () => {
    const { checkIns } = mergePartialRecords(
      { checkIns: [buildCheckIn({ id: 'local', mood: 2, sleep: 3, flow: 'heavy' })] },
      { checkIns: [buildCheckIn({ mood: 4, energy: 5, updatedAt: LATER })] }
    );

    expect(checkIns).toMatchObject([{ id: 'local', mood: 4, energy: 5, sleep: 3, flow: 'heavy' }]);
  });

  it('keeps both notes, even when one is a part of the other', () => {
    const { checkIns } = mergePartialRecords(
      { checkIns: [buildCheckIn({ note: 'No headache' })] },
      { checkIns: [buildCheckIn({ note: 'headache' })] }
    );

    expect(checkIns[0]?.note).toBe('No headache\n\nheadache');
  });

  it('keeps a stored severity when a later import of the symptom has none', () => {
    const { checkIns } = mergePartialRecords(
      { checkIns: [buildCheckIn({ symptoms: [{ name: 'cramps', severity: 3 }] })] },
      {
        checkIns: [
          buildCheckIn({ symptoms: [{ name: 'Cramps', severity: null }], updatedAt: LATER }),
        ],
      }
    );

    expect(checkIns[0]?.symptoms).toEqual([{ name: 'Cramps', severity: 3 }]);
  });

  it.each(['heavy', 'none'] as const)(
    'keeps a stored %s flow when a later import has no amount',
    flow => {
      const { checkIns } = mergePartialRecords(
        { checkIns: [buildCheckIn({ flow })] },
        { checkIns: [buildCheckIn({ flow: 'unspecified', updatedAt: LATER })] }
      );

      expect(checkIns).toMatchObject([{ flow }]);
    }
  );

  it('keeps every product check-in of one date', () => {
    const checkIns = [buildCheckIn({ type: 'product' }), buildCheckIn({ type: 'product' })];

    expect(mergePartialRecords({}, { checkIns }).checkIns).toEqual(checkIns);
  });

  it.each(['taken', 'skipped'] as const)('prefers a %s log to a later missed log', status => {
    const answeredLog = buildDoseLog({ status });
    const missedLog = buildDoseLog({ status: 'missed', updatedAt: LATER });

    expect(
      mergePartialRecords({ doseLogs: [missedLog] }, { doseLogs: [answeredLog] }).doseLogs
    ).toEqual([answeredLog]);
  });

  it('keeps two as-needed doses of the same minute', () => {
    const doseLogs = [buildDoseLog({ scheduledAt: null }), buildDoseLog({ scheduledAt: null })];

    expect(mergePartialRecords({}, { doseLogs }).doseLogs).toEqual(doseLogs);
  });

  it('keeps the later sample of one sourceId', () => {
    const laterSample = buildSample({ value: 9000, updatedAt: LATER });

    expect(
      mergePartialRecords({ samples: [buildSample()] }, { samples: [laterSample] }).samples
    ).toEqual([laterSample]);
  });

  it('keeps one imported event per day, with a null refId and either flag', () => {
    const { events } = mergePartialRecords(
      { events: [buildEvent({ kind: 'imported', flagged: true })] },
      { events: [buildEvent({ kind: 'imported', refId: 'sample-1', updatedAt: LATER })] }
    );

    expect(events).toMatchObject([{ refId: null, flagged: true }]);
  });
});
