import { navigationRef } from '@/navigation/navigationRef';
import {
  buildAppointment,
  buildCheckIn,
  buildEvent,
  buildMedication,
  buildSample,
} from '@tests/support/builders';
import { pressButton } from '@tests/support/interactions';
import { openTimeline } from '@tests/support/screenOpeners';

const RECORDS = {
  medications: [buildMedication()],
  appointments: [buildAppointment({ id: 'appointment-1' })],
  checkIns: [buildCheckIn({ id: 'check-in-1', type: 'product', medicationId: 'medication-1' })],
  samples: [buildSample({ id: 'sample-1', type: 'body_mass', sourceId: 'manual:1', unit: 'kg' })],
};

describe('Edit on an entry', () => {
  it.each([
    ['checkin', 'ProductCheckIn', 'checkInId', 'check-in-1'],
    ['medication_change', 'MedicationDetail', 'medicationId', 'medication-1'],
    ['appointment', 'AppointmentDetail', 'appointmentId', 'appointment-1'],
    ['note', 'MeasurementEdit', 'sampleId', 'sample-1'],
  ] as const)('opens the record of kind %s in %s', async (kind, routeName, paramName, refId) => {
    await openTimeline({ records: { ...RECORDS, events: [buildEvent({ kind, refId })] } });
    await pressButton(/, 8 Jan 2027/);

    await pressButton('Edit');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: routeName,
      params: { [paramName]: refId },
    });
  });
});
