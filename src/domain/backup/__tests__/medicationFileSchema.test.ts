import { buildMedication } from '@tests/support/builders';

import { createMedicationFileSchema } from '../medicationFileSchema';

describe('createMedicationFileSchema', () => {
  it('ends a medication that was stopped before its planned endDate on the day of the export', () => {
    const { regimens, ...fields } = buildMedication({
      status: 'stopped',
      regimen: { endDate: '2027-06-30' },
    });

    const medication = createMedicationFileSchema('2027-01-07T12:00:00.000Z').parse({
      ...fields,
      ...regimens[0],
    });

    expect(medication.regimens).toMatchObject([{ endDate: '2027-01-07' }]);
  });
});
