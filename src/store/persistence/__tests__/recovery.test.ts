import { toRecordArrays } from '@/domain/records/records';
import { createFakeStorage } from '@dev/storage.fake';
import { buildRecords, damagePartition } from '@tests/support/backups';
import { buildCheckIn, buildEvent, buildMedication } from '@tests/support/builders';
import { createFaultyStorage, listFaults } from '@tests/support/faultyStorage';

import { getChunkKey, MANIFEST_KEY } from '../manifest';
import { overwriteStorage } from '../overwriteStorage';
import { salvageState } from '../salvageState';

import { buildState, buildStoredValues, INITIAL_STATE, readState } from './storageFixture';

const medications = [buildMedication()];
const decemberCheckIn = buildCheckIn({ date: '2026-12-01' });
const januaryCheckIn = buildCheckIn();
const storedState = buildState({ medications, checkIns: [decemberCheckIn, januaryCheckIn] });

async function buildDamagedValues(value?: string): Promise<Map<string, string>> {
  const values = await buildStoredValues(storedState);
  damagePartition(values, 'checkIns/2026-12', value);
  return values;
}

describe('salvageState', () => {
  async function salvageRecords(values: Map<string, string>) {
    const storage = Object.assign(createFakeStorage(values), { isWriteFailing: true });
    return toRecordArrays((await salvageState(storage, INITIAL_STATE, new Date())).state);
  }

  it.each([
    ['is not JSON', '[{'],
    ['is too large to read', 'a'.repeat(3_000_000)],
    ['holds an invalid record', '[{"id":"check-in"}]'],
  ])('leaves out only a month that %s', async (_damage, value) => {
    expect(await salvageRecords(await buildDamagedValues(value))).toEqual(
      buildRecords({ medications, checkIns: [januaryCheckIn] })
    );
  });

  it('finds every record without a manifest', async () => {
    const values = await buildStoredValues(storedState);
    values.delete(MANIFEST_KEY);

    expect(await salvageRecords(values)).toEqual(toRecordArrays(storedState));
  });

  it('merges the generations of a partition when no manifest chooses one', async () => {
    const values = await buildStoredValues(storedState);
    const laterVersion = buildMedication({
      name: 'Thyroxine',
      updatedAt: '2027-01-05T00:00:00.000Z',
    });
    values.set(getChunkKey('medications', 2, 0), JSON.stringify([laterVersion]));
    values.delete(MANIFEST_KEY);

    expect((await salvageRecords(values)).medications).toEqual([laterVersion]);
  });
});

describe('overwriteStorage', () => {
  const restoredState = buildState({
    medications: [buildMedication({ name: 'Iron' })],
    events: [buildEvent()],
  });

  it('replaces damaged data and removes its keys', async () => {
    const values = await buildDamagedValues();

    await overwriteStorage(createFakeStorage(values), restoredState);

    expect(await readState(values)).toEqual(restoredState);
    expect([...values.keys()].filter(key => key.includes('checkIns'))).toEqual([]);
  });

  it('keeps every old value until the new state is durable, wherever it is killed', async () => {
    const damagedValues = await buildDamagedValues();
    const referenceStorage = createFaultyStorage(new Map(damagedValues));
    await overwriteStorage(referenceStorage, restoredState);

    for (const fault of listFaults('kill', referenceStorage.getCallCount())) {
      const storage = createFaultyStorage(new Map(damagedValues));
      storage.injectFaults(fault);
      await Promise.allSettled([overwriteStorage(storage, restoredState)]);

      const isOldDataIntact = [...damagedValues].every(
        ([key, value]) => storage.values.get(key) === value
      );
      const outcome = isOldDataIntact ? 'intact' : await readState(storage.values);
      expect(['intact', restoredState]).toContainEqual(outcome);
    }
  });

  it('refuses data of a newer version and writes nothing', async () => {
    const values = new Map([[MANIFEST_KEY, '{"schemaVersion":99}']]);

    await expect(overwriteStorage(createFakeStorage(values), restoredState)).rejects.toMatchObject({
      code: 'newer_version',
    });
    expect([...values.values()]).toEqual(['{"schemaVersion":99}']);
  });
});
