import fc from 'fast-check';

import { buildHrtScenario } from '@dev/scenarios/hrt';
import { buildCheckIn, buildDoseLog, buildEvent, buildSample } from '@tests/support/builders';

import { MONTHLY_SLICE_NAMES } from '../../persistedState';
import { decodePartition, encodePartition } from '../partitionCodec';
import { StorageError } from '../StorageError';

const instantArbitrary = fc.constantFrom('2027-01-08T08:00:00.000Z', '2027-01-08T09:30:00.000Z');

const checkInArbitrary = fc
  .record({ createdAt: instantArbitrary, updatedAt: instantArbitrary })
  .map(buildCheckIn);

const doseLogArbitrary = fc
  .record({
    medicationId: fc.constantFrom('gel', 'patch', 'pill'),
    scheduledAt: fc.option(instantArbitrary),
    actionAt: instantArbitrary,
    updatedAt: instantArbitrary,
  })
  .map(buildDoseLog);

const eventArbitrary = fc
  .record({
    date: instantArbitrary,
    updatedAt: instantArbitrary,
    body: fc.string(),
    flagged: fc.boolean(),
    refId: fc.option(fc.uuid()),
  })
  .map(buildEvent);

const sampleArbitrary = fc
  .record({ start: instantArbitrary, end: instantArbitrary, updatedAt: instantArbitrary })
  .map(buildSample);

describe('the partition codec', () => {
  it.each<[string, fc.Arbitrary<unknown>]>([
    ['checkIns/2027-01', checkInArbitrary],
    ['doseLogs/2027-01', doseLogArbitrary],
    ['events/2027-01', eventArbitrary],
    ['samples/2027-01', sampleArbitrary],
  ])('decodes what it encoded for %s', (partitionName, recordArbitrary) => {
    fc.assert(
      fc.property(fc.array(recordArbitrary), records => {
        const json = JSON.stringify(encodePartition(partitionName, records));

        expect(decodePartition(partitionName, JSON.parse(json))).toEqual(records);
      })
    );
  });

  it.each(MONTHLY_SLICE_NAMES)('keeps every field of the %s in a scenario', sliceName => {
    const records = buildHrtScenario(new Date('2027-01-08T09:00'))[sliceName];
    const partitionName = `${sliceName}/2027-01`;

    expect(decodePartition(partitionName, encodePartition(partitionName, records))).toEqual(
      records
    );
  });

  it('reports a row that names no medication as damage', () => {
    const storedValue = { medicationIds: [], rows: [['log-1', 0]] };

    expect(() => decodePartition('doseLogs/2027-01', storedValue)).toThrow(StorageError);
  });
});
