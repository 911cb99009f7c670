import type { RecordArrays } from '@/domain/records/records';
import {
  buildAppointment,
  buildCheckIn,
  buildCollections,
  buildDoseLog,
  buildEvent,
  buildExperiment,
  buildMedication,
} from '@tests/support/builders';

import { planMedicationDeletion } from '../medicationDeletion';

const medication = buildMedication();

function planDeletion(records: Partial<RecordArrays>) {
  return planMedicationDeletion(
    buildCollections(records),
    medication,
    new Date('2027-01-08T09:00')
  );
}

describe('planMedicationDeletion', () => {
  it('deletes the dose logs of that medication only', () => {
    const log = buildDoseLog({ date: '2019-05-06' });

    const changes = planDeletion({
      doseLogs: [log, buildDoseLog({ medicationId: 'medication-2' })],
    });

    expect(changes.doseLogs).toEqual([{ before: log, after: null }]);
  });

  it('keeps the name in the note of each linked check-in', () => {
    const checkIn = buildCheckIn({
      type: 'product',
      medicationId: medication.id,
      note: 'Less tired',
    });

    expect(planDeletion({ checkIns: [checkIn] }).checkIns).toMatchObject([
      { after: { medicationId: null, note: 'Medication: Levothyroxine\nLess tired' } },
    ]);
  });

  it('removes its events from appointments', () => {
    const event = buildEvent({ kind: 'medication_change', refId: medication.id });

    const changes = planDeletion({
      events: [event],
      appointments: [buildAppointment({ eventIds: [event.id] })],
    });

    expect(changes.appointments).toMatchObject([{ after: { eventIds: [] } }]);
  });

  it('abandons a running experiment on its benefit', () => {
    const experiment = buildExperiment({ metric: 'benefit', medicationId: medication.id });

    expect(planDeletion({ experiments: [experiment] }).experiments).toMatchObject([
      { after: { medicationId: null, status: 'abandoned' } },
    ]);
  });
});
