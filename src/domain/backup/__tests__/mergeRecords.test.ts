import { buildRecords } from '@tests/support/backups';
import {
  buildAppointment,
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildMedication,
  buildSample,
} from '@tests/support/builders';
import { buildManualSample } from '@tests/support/historyBuilders';

import type { RecordArrays } from '../../records/records';
import { mergeRecords } from '../mergeRecords';

const LATER = '2027-01-05T00:00:00.000Z';

function mergeParts(local: Partial<RecordArrays>, incoming: Partial<RecordArrays>): RecordArrays {
  return mergeRecords(buildRecords(local), buildRecords(incoming));
}

describe('mergeRecords by id', () => {
  it.each([
    ['later', LATER, 'Incoming'],
    ['equal', '2027-01-01T00:00:00.000Z', 'Local'],
    ['earlier', '2026-01-01T00:00:00.000Z', 'Local'],
  ])('resolves an incoming version with %s updatedAt', (_order, updatedAt, expectedName) => {
    const { medications } = mergeParts(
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

    const { events } = mergeParts(
      { appointments: [appointment], events: [event] },
      { appointments: [movedAppointment] }
    );

    expect(events).toMatchObject([{ localDate: '2027-02-02' }]);
  });
});

describe('mergeRecords by natural key', () => {
  it('combines the daily check-ins of one date, and the later answer wins', () => {
    const { checkIns } = mergeParts(
      { checkIns: [buildCheckIn({ id: 'local', mood: 2, sleep: 3, flow: 'heavy' })] },
      { checkIns: [buildCheckIn({ mood: 4, energy: 5, updatedAt: LATER })] }
    );

    expect(checkIns).toMatchObject([{ id: 'local', mood: 4, energy: 5, sleep: 3, flow: 'heavy' }]);
  });

  it('keeps both notes, even when one is a part of the other', () => {
    const { checkIns } = mergeParts(
      { checkIns: [buildCheckIn({ note: 'No headache' })] },
      { checkIns: [buildCheckIn({ note: 'headache' })] }
    );

    expect(checkIns[0]?.note).toBe('No headache\n\nheadache');
  });

  it('keeps a stored severity when a later import of the symptom has none', () => {
    const { checkIns } = mergeParts(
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
      const { checkIns } = mergeParts(
        { checkIns: [buildCheckIn({ flow })] },
        { checkIns: [buildCheckIn({ flow: 'unspecified', updatedAt: LATER })] }
      );

      expect(checkIns).toMatchObject([{ flow }]);
    }
  );

  it('keeps every product check-in of one date', () => {
    const checkIns = [buildCheckIn({ type: 'product' }), buildCheckIn({ type: 'product' })];

    expect(mergeParts({}, { checkIns }).checkIns).toEqual(checkIns);
  });

  it.each(['taken', 'skipped'] as const)('prefers a %s log to a later missed log', status => {
    const answeredLog = buildDoseLog({ status });
    const missedLog = buildDoseLog({ status: 'missed', updatedAt: LATER });

    expect(mergeParts({ doseLogs: [missedLog] }, { doseLogs: [answeredLog] }).doseLogs).toEqual([
      answeredLog,
    ]);
  });

  it('keeps two as-needed doses of the same minute', () => {
    const doseLogs = [buildDoseLog({ scheduledAt: null }), buildDoseLog({ scheduledAt: null })];

    expect(mergeParts({}, { doseLogs }).doseLogs).toEqual(doseLogs);
  });

  it('keeps the later sample of one sourceId', () => {
    const laterSample = buildSample({ value: 9000, updatedAt: LATER });

    expect(mergeParts({ samples: [buildSample()] }, { samples: [laterSample] }).samples).toEqual([
      laterSample,
    ]);
  });

  it('keeps one imported event per day, with a null refId and either flag', () => {
    const { events } = mergeParts(
      { events: [buildEvent({ kind: 'imported', flagged: true })] },
      { events: [buildEvent({ kind: 'imported', refId: 'sample-1', updatedAt: LATER })] }
    );

    expect(events).toMatchObject([{ refId: null, flagged: true }]);
  });
});

describe('mergeRecords references', () => {
  it('points an appointment at the event of the check-in that is kept', () => {
    const records = mergeParts(
      {
        checkIns: [buildCheckIn({ id: 'local' })],
        events: [buildEvent({ id: 'local-event', kind: 'checkin', refId: 'local' })],
      },
      {
        checkIns: [buildCheckIn({ id: 'incoming' })],
        events: [buildEvent({ id: 'incoming-event', kind: 'checkin', refId: 'incoming' })],
        appointments: [buildAppointment({ eventIds: ['incoming-event'] })],
      }
    );

    expect(records).toMatchObject({
      events: [{ id: 'local-event', refId: 'local' }],
      appointments: [{ eventIds: ['local-event'] }],
    });
  });

  it("moves a check-in's event to the date of the check-in", () => {
    const checkIns = [buildCheckIn({ id: 'check-in', date: '2026-12-31' })];
    const events = [buildEvent({ kind: 'checkin', refId: 'check-in', localDate: '2027-01-01' })];

    expect(mergeParts({}, { checkIns, events }).events[0]?.localDate).toBe('2026-12-31');
  });

  it("moves a measurement's event to the date of the measurement", () => {
    const sample = buildManualSample({ localDate: '2026-12-31' });
    const events = [buildEvent({ refId: sample.id, localDate: '2027-01-01' })];

    expect(mergeParts({ samples: [sample] }, { events }).events[0]?.localDate).toBe('2026-12-31');
  });

  it('removes a missing event from an appointment', () => {
    const appointments = [buildAppointment({ eventIds: ['missing'] })];

    expect(mergeParts({}, { appointments }).appointments[0]?.eventIds).toEqual([]);
  });

  it('keeps the doses of a missing medication under a stopped unknown one', () => {
    const doseLogs = [buildDoseLog()];

    expect(mergeParts({}, { doseLogs })).toMatchObject({
      doseLogs,
      medications: [{ id: 'medication-1', name: 'Unknown medication', status: 'stopped' }],
    });
  });

  it('replaces the unknown medication when a later merge brings the real one', () => {
    const medications = [buildMedication()];
    const records = mergeParts({}, { doseLogs: [buildDoseLog()] });

    expect(mergeParts(records, { medications }).medications).toEqual(medications);
  });
});
