import fc from 'fast-check';

import { buildCheckIn, buildDoseLog, buildMedication } from '@tests/support/builders';
import { APPLIED_ENTRIES } from '@tests/support/faultyStorage';

import { getChunkKey, MANIFEST_KEY } from '../manifest';

import {
  buildState,
  buildStoredValues,
  INITIAL_STATE,
  openWriter,
  readState,
} from './storageFixture';

const oldState = buildState({ medications: [buildMedication()], doseLogs: [buildDoseLog()] });
const newState = buildState({ medications: [], doseLogs: [], checkIns: [buildCheckIn()] });

async function openWriterOnOldState() {
  const writer = await openWriter();
  await writer.writeState(oldState);
  writer.storage.injectFaults();
  return writer;
}

describe('writeState', () => {
  it('makes no storage call for an unchanged state', async () => {
    const { writeState, storage } = await openWriterOnOldState();

    await writeState({ ...oldState });

    expect(storage.getCallCount()).toBe(0);
  });

  it('overwrites one key when one month changes', async () => {
    const { writeState, storage } = await openWriterOnOldState();
    const multiSet = jest.spyOn(storage, 'multiSet');

    await writeState(buildState({ doseLogs: [buildDoseLog({ time: '20:00' })] }, oldState));

    expect(multiSet.mock.calls).toEqual([
      [[[getChunkKey('doseLogs/2027-01', 1, 0), expect.any(String)]]],
    ]);
  });

  it('removes the keys of superseded and deleted partitions', async () => {
    const { writeState, values } = await openWriterOnOldState();

    await writeState(newState);

    expect([...values.keys()]).toEqual([
      MANIFEST_KEY,
      getChunkKey('medications', 2, 0),
      getChunkKey('checkIns/2027-01', 2, 0),
    ]);
  });

  it('stores a month that is larger than an Android row', async () => {
    const state = buildState({ checkIns: [buildCheckIn({ note: '痛 🎉'.repeat(400_000) })] });

    expect(await readState(await buildStoredValues(state))).toEqual(state);
  });

  it('frees the space of a commit that fails before its manifest', async () => {
    const { writeState, storage, values } = await openWriterOnOldState();
    storage.injectFaults({ type: 'reject', callIndex: 0, appliedEntries: 'first' });

    await expect(writeState(newState)).rejects.toThrow('injected reject');

    expect(values).toEqual(await buildStoredValues(oldState));
  });

  it('needs no free space to return to the old state after such a failure', async () => {
    const { writeState, storage } = await openWriterOnOldState();
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk is full'));
    await expect(writeState(newState)).rejects.toThrow('disk is full');

    await expect(writeState(oldState)).resolves.toBeUndefined();
  });

  it('writes the old state again after a rejected manifest that was durable', async () => {
    const { writeState, storage, values } = await openWriterOnOldState();
    storage.injectFaults({ type: 'reject', callIndex: 1, appliedEntries: 'all' });
    await expect(writeState(newState)).rejects.toThrow('injected reject');

    await writeState(oldState);

    expect(await readState(values)).toEqual(oldState);
  });

  it('removes the keys that a killed commit left behind', async () => {
    const values = await buildStoredValues(oldState);
    const orphanKey = getChunkKey('samples/2020-01', 2, 0);
    values.set(orphanKey, '[]');

    await (await openWriter(values)).writeState(newState);

    expect(values.has(orphanKey)).toBe(false);
  });

  it('always leaves a whole state, under any sequence of rejections and restarts', async () => {
    const fault = fc.record({
      type: fc.constantFrom('kill', 'reject'),
      callIndex: fc.nat(3),
      appliedEntries: fc.constantFrom(...APPLIED_ENTRIES),
    });
    const dates = fc.subarray(['2026-11-01', '2026-12-01', '2027-01-01']);
    const records = fc.record(
      {
        checkIns: dates.map(days => days.map(date => buildCheckIn({ date }))),
        medications: fc.string().map(reason => [buildMedication({ reason })]),
      },
      { requiredKeys: [] }
    );
    const step = fc.record({
      records,
      faults: fc.array(fault, { maxLength: 2 }),
      isRestart: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(step), async steps => {
        let writer = await openWriter();
        let state = writer.state;
        let possibleStates = [INITIAL_STATE];
        for (const { records: changedRecords, faults, isRestart } of steps) {
          state = buildState(changedRecords, state);
          writer.storage.injectFaults(...faults);
          const [result] = await Promise.allSettled([writer.writeState(state)]);
          possibleStates = result.status === 'fulfilled' ? [state] : [...possibleStates, state];
          expect(possibleStates).toContainEqual(await readState(writer.values));
          if (isRestart) {
            writer = await openWriter(writer.values);
            state = writer.state;
          }
        }
      }),
      { numRuns: 500 }
    );
  });
});
