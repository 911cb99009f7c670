import { buildRecords } from '@tests/support/backups';
import { buildDoseLog, buildEvent, buildMedication } from '@tests/support/builders';

import type { RecordArrays } from '../../records/records';
import type { LocalDate } from '../../time/localDate';
import { createMedicationFileSchema } from '../medicationFileSchema';
import { mergeRecords } from '../mergeRecords';

/** Restores a stopped medication without `regimens`, exported on 7 January 2027. */
function restoreEndDate(endDate: LocalDate | null, records: Partial<RecordArrays> = {}) {
  const { regimens, ...fields } = buildMedication({
    regimen: { startDate: '2019-01-01', endDate },
  });
  const medication = createMedicationFileSchema('2027-01-07T12:00:00.000Z').parse({
    ...fields,
    ...regimens[0],
    status: 'stopped',
    updatedAt: undefined,
  });
  const merged = mergeRecords(
    buildRecords(),
    buildRecords({ ...records, medications: [medication] })
  );
  return merged.medications[0]?.regimens[0]?.endDate;
}

describe('a stopped medication in a file with only the required fields', () => {
  const events = [
    buildEvent({ kind: 'medication_change', refId: 'medication-1', localDate: '2019-06-01' }),
  ];

  it('ends on its last timeline event', () => {
    expect(restoreEndDate(null, { events })).toBe('2019-06-01');
  });

  it('ends no earlier than its last dose', () => {
    const doseLogs = [buildDoseLog({ date: '2020-02-03' })];

    expect(restoreEndDate(null, { events, doseLogs })).toBe('2020-02-03');
  });

  it('ends on the day of the export when it has no records', () => {
    expect(restoreEndDate(null)).toBe('2027-01-07');
  });

  it('ignores a planned endDate after the export', () => {
    expect(restoreEndDate('2027-06-30', { events })).toBe('2019-06-01');
  });

  it('keeps an endDate before the export', () => {
    expect(restoreEndDate('2019-05-20', { events })).toBe('2019-05-20');
  });
});
