import type { DoseLog } from '@/domain/doses/doseLog';
import {
  buildCollections,
  buildDoseLog,
  buildMedication,
  buildRegimen,
} from '@tests/support/builders';

import type { Medication } from '../medication';
import { calculateSupply, convertSupplyCount, listLowSupplies } from '../supply';

const TODAY = '2027-01-08';

function buildCountedMedication(quantity: number, regimens = [buildRegimen()]): Medication {
  return buildMedication({
    regimens,
    supplyCount: { quantity, countedAt: '2027-01-05T12:00:00.000Z' },
  });
}

function getSupply(medication: Medication, doseLogs: DoseLog[] = []) {
  return calculateSupply(medication, buildCollections({ doseLogs }).doseLogs, TODAY);
}

function isLow(medication: Medication): boolean {
  return listLowSupplies([medication], buildCollections().doseLogs, TODAY).length > 0;
}

describe('calculateSupply', () => {
  it('subtracts only the doses taken after the count', () => {
    const doseLogs = [
      buildDoseLog({ date: '2027-01-05' }),
      buildDoseLog({ date: '2027-01-06', amount: 2 }),
      buildDoseLog({ date: '2027-01-07', status: 'skipped' }),
    ];

    expect(getSupply(buildCountedMedication(10), doseLogs)?.remainingQuantity).toBe(8);
  });

  it("does not move the run-out date when today's dose is taken", () => {
    const medication = buildCountedMedication(3);

    expect(getSupply(medication)?.runOutDate).toBe('2027-01-11');
    expect(getSupply(medication, [buildDoseLog()])?.runOutDate).toBe('2027-01-11');
  });

  it('uses nothing on pause days', () => {
    const regimen = buildRegimen({ scheduleType: 'cyclic', activeDays: 21, pauseDays: 7 });

    expect(getSupply(buildCountedMedication(14, [regimen]))?.runOutDate).toBe('2027-01-29');
  });

  it('covers three doses of 0.1 with 0.3', () => {
    const medication = buildCountedMedication(0.3, [buildRegimen({ doseAmount: 0.1 })]);

    expect(getSupply(medication)?.runOutDate).toBe('2027-01-11');
  });

  it('has no run-out date when the supply covers the course', () => {
    const medication = buildCountedMedication(3, [buildRegimen({ endDate: '2027-01-10' })]);

    expect(getSupply(medication)?.runOutDate).toBeNull();
  });

  it('returns null after a change of unit', () => {
    const regimens = [
      buildRegimen({ endDate: '2027-01-06' }),
      buildRegimen({ startDate: '2027-01-07', doseUnit: 'mg' }),
    ];

    expect(getSupply(buildCountedMedication(10, regimens))).toBeNull();
  });
});

describe('convertSupplyCount', () => {
  it('keeps the number of doses when the unit is corrected', () => {
    const after = buildCountedMedication(28, [buildRegimen({ doseAmount: 50, doseUnit: 'mg' })]);

    expect(convertSupplyCount(buildCountedMedication(28), after)?.quantity).toBe(1400);
  });
});

describe('listLowSupplies', () => {
  it.each([
    [7, true],
    [8, false],
  ])('treats %d daily tablets as low: %s', (quantity, expected) => {
    expect(isLow(buildCountedMedication(quantity))).toBe(expected);
  });

  it.each([
    [3, true],
    [4, false],
  ])('treats %d as-needed tablets as low: %s', (quantity, expected) => {
    expect(isLow(buildCountedMedication(quantity, [buildRegimen({ scheduleType: 'prn' })]))).toBe(
      expected
    );
  });

  it('ignores a stopped medication', () => {
    expect(isLow({ ...buildCountedMedication(1), status: 'stopped' })).toBe(false);
  });
});
