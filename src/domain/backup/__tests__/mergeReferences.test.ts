import {
  buildAppointment,
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildMedication,
} from '@tests/support/builders';
import { buildManualSample } from '@tests/support/historyBuilders';

import { mergePartialRecords } from './mergePartialRecords';

describe('mergeRecords references', () => {
  it('points an appointment at the event of the check-in that is kept', () => {
    const records = mergePartialRecords(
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

    expect(mergePartialRecords({}, { checkIns, events }).events[0]?.localDate).toBe('2026-12-31');
  });

  it("moves a measurement's event to the date of the measurement", () => {
    const sample = buildManualSample({ localDate: '2026-12-31' });
    const events = [buildEvent({ refId: sample.id, localDate: '2027-01-01' })];

    expect(mergePartialRecords({ samples: [sample] }, { events }).events[0]?.localDate).toBe(
      '2026-12-31'
    );
  });

  it('removes a missing event from an appointment', () => {
    const appointments = [buildAppointment({ eventIds: ['missing'] })];

    expect(mergePartialRecords({}, { appointments }).appointments[0]?.eventIds).toEqual([]);
  });

  it('keeps the doses of a missing medication under a stopped unknown one', () => {
    const doseLogs = [buildDoseLog()];

    expect(mergePartialRecords({}, { doseLogs })).toMatchObject({
      doseLogs,
      medications: [{ id: 'medication-1', name: 'Unknown medication', status: 'stopped' }],
    });
  });

  it('replaces the unknown medication when a later merge brings the real one', () => {
    const medications = [buildMedication()];
    const records = mergePartialRecords({}, { doseLogs: [buildDoseLog()] });

    expect(mergePartialRecords(records, { medications }).medications).toEqual(medications);
  });
});
