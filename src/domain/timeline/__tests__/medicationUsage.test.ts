import {
  britishFormatter,
  buildCollections,
  buildDoseLog,
  buildMedication,
  buildRegimen,
} from '@tests/support/builders';

import { listMedicationUsages } from '../medicationUsage';

const RECORDS = buildCollections({
  medications: [
    buildMedication({
      regimens: [
        buildRegimen({ doseAmount: 50, doseUnit: 'µg', endDate: '2027-04-04' }),
        buildRegimen({ doseAmount: 75, doseUnit: 'µg', startDate: '2027-04-05' }),
      ],
    }),
  ],
  doseLogs: [buildDoseLog({ date: '2027-02-01', status: 'skipped' })],
});

function listLines(fromDate: string, toDate = fromDate): string[] {
  const usages = listMedicationUsages(RECORDS, { fromDate, toDate }, britishFormatter);
  return usages.flatMap(({ lines }) => lines);
}

describe('listMedicationUsages', () => {
  it('describes the dose in force on that day', () => {
    expect(listLines('2027-04-01')).toEqual(['50 µg, every day at 08:00']);
  });

  it('describes every dose in force during a month', () => {
    expect(listLines('2027-04-01', '2027-04-30')).toEqual([
      '50 µg, every day at 08:00',
      '75 µg, every day at 08:00',
    ]);
  });

  it('counts the doses recorded', () => {
    expect(listLines('2027-02-01')).toContain('1 dose skipped');
  });

  it('omits a medication that had not started', () => {
    expect(listLines('2026-12-31')).toEqual([]);
  });
});
