import fc from 'fast-check';

import { recordsArbitrary } from '@tests/support/recordArbitraries';

import type { BaseRecord } from '../../records/baseRecord';
import type { RecordArrays } from '../../records/records';
import {
  CHECK_IN_JOIN_RULE,
  DOSE_LOG_JOIN_RULE,
  EVENT_JOIN_RULE,
  SAMPLE_JOIN_RULE,
} from '../joinRules';
import { mergeRecords } from '../mergeRecords';

type KeyGetter<Item> = (record: Item) => string | null;

function assertMergeProperty(
  check: (merged: RecordArrays, local: RecordArrays, incoming: RecordArrays) => void
): void {
  fc.assert(
    fc.property(recordsArbitrary, recordsArbitrary, (local, incoming) =>
      check(mergeRecords(local, incoming), local, incoming)
    ),
    { numRuns: 500 }
  );
}

/** Lists the ids of `inputs` that are absent from `outputs` and share no key with any of them. */
function listLostIds<Item extends BaseRecord>(
  inputs: Item[],
  outputs: Item[],
  getKey: KeyGetter<Item> = () => null
): string[] {
  const outputKeys = new Set(outputs.map(getKey).filter(key => key !== null));
  const joinedInputs = inputs.filter(record => outputKeys.has(getKey(record) ?? ''));
  const keptIds = new Set([...outputs, ...joinedInputs].map(({ id }) => id));
  return inputs.map(({ id }) => id).filter(id => !keptIds.has(id));
}

function listRepeatedKeys<Item extends BaseRecord>(
  records: Item[],
  getKey: KeyGetter<Item>
): string[] {
  const keys = records.flatMap(record => [record.id, getKey(record)]).filter(key => key !== null);
  return keys.filter((key, index) => keys.indexOf(key) !== index);
}

describe('mergeRecords on any records', () => {
  it('is idempotent', () => {
    assertMergeProperty((merged, _local, incoming) => {
      expect(mergeRecords(merged, incoming)).toEqual(merged);
    });
  });

  it('loses no record without a counterpart', () => {
    assertMergeProperty((merged, local, incoming) => {
      expect([
        ...listLostIds(
          [...local.checkIns, ...incoming.checkIns],
          merged.checkIns,
          CHECK_IN_JOIN_RULE.getNaturalKey
        ),
        ...listLostIds(
          [...local.doseLogs, ...incoming.doseLogs],
          merged.doseLogs,
          DOSE_LOG_JOIN_RULE.getNaturalKey
        ),
        ...listLostIds(
          [...local.samples, ...incoming.samples],
          merged.samples,
          SAMPLE_JOIN_RULE.getNaturalKey
        ),
        ...listLostIds([...local.events, ...incoming.events], merged.events, ({ kind }) =>
          kind === 'note' ? null : kind
        ),
        ...listLostIds([...local.medications, ...incoming.medications], merged.medications),
        ...listLostIds([...local.appointments, ...incoming.appointments], merged.appointments),
        ...listLostIds([...local.experiments, ...incoming.experiments], merged.experiments),
      ]).toEqual([]);
    });
  });

  it('leaves no repeated id or natural key', () => {
    assertMergeProperty(merged => {
      expect([
        ...listRepeatedKeys(merged.checkIns, CHECK_IN_JOIN_RULE.getNaturalKey),
        ...listRepeatedKeys(merged.doseLogs, DOSE_LOG_JOIN_RULE.getNaturalKey),
        ...listRepeatedKeys(merged.events, EVENT_JOIN_RULE.getNaturalKey),
        ...listRepeatedKeys(merged.samples, SAMPLE_JOIN_RULE.getNaturalKey),
      ]).toEqual([]);
    });
  });

  it("keeps every check-in's event on the date of the check-in", () => {
    assertMergeProperty(({ checkIns, events }) => {
      const misdatedEvents = events.filter(
        event =>
          event.kind === 'checkin' &&
          checkIns.some(({ id, date }) => id === event.refId && date !== event.localDate)
      );
      expect(misdatedEvents).toEqual([]);
    });
  });
});
