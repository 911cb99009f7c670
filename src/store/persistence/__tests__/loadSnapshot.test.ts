import type { Migration } from '@/domain/migrations/migrations';
import { createFakeStorage } from '@dev/storage.fake';
import { damagePartition } from '@tests/support/backups';
import { buildCheckIn, buildMedication } from '@tests/support/builders';

import { loadSnapshot } from '../loadSnapshot';
import { getChunkKey, MANIFEST_KEY } from '../manifest';
import { createStateWriter } from '../stateWriter';

import { buildState, buildStoredValues, INITIAL_STATE, readState } from './storageFixture';

type Damage = (values: Map<string, string>) => unknown;

const state = buildState({ medications: [buildMedication()], checkIns: [buildCheckIn()] });

function setManifest(json: string): Damage {
  return values => values.set(MANIFEST_KEY, json);
}

describe('loadSnapshot', () => {
  it('writes only an empty manifest at first launch', async () => {
    const values = new Map<string, string>();

    expect(await readState(values)).toEqual(INITIAL_STATE);
    expect([...values.keys()]).toEqual([MANIFEST_KEY]);
  });

  it.each<[string, string, Damage]>([
    ['a missing manifest', 'damaged', values => values.delete(MANIFEST_KEY)],
    ['a truncated manifest', 'damaged', setManifest('{"schemaVersion":1,')],
    ['a null manifest', 'damaged', setManifest('null')],
    ['a manifest without a version', 'damaged', setManifest('{"generation":1,"partitions":{}}')],
    [
      'a partition without chunks',
      'damaged',
      setManifest('{"schemaVersion":1,"generation":1,"partitions":{"medications":[1,0]}}'),
    ],
    ['a missing chunk', 'damaged', values => values.delete(getChunkKey('medications', 1, 0))],
    ['a truncated chunk', 'damaged', values => damagePartition(values, 'medications')],
    ['a null slice', 'damaged', values => damagePartition(values, 'medications', 'null')],
    [
      'a month that is not an array',
      'damaged',
      values => damagePartition(values, 'checkIns/2027-01', '{}'),
    ],
    ['a newer manifest of another shape', 'newer_version', setManifest('{"schemaVersion":99}')],
  ])('rejects %s as %s and writes nothing', async (_description, code, applyDamage) => {
    const values = await buildStoredValues(state);
    applyDamage(values);
    const damagedValues = new Map(values);

    await expect(readState(values)).rejects.toMatchObject({ name: 'StorageError', code });
    expect(values).toEqual(damagedValues);
  });

  it('gives a field that a stored slice lacks its initial value', async () => {
    const values = await buildStoredValues({ ...state, device: { ...state.device } });
    damagePartition(values, 'device', '{"isAppLockEnabled":true}');

    expect((await readState(values)).device).toEqual({
      ...INITIAL_STATE.device,
      isAppLockEnabled: true,
    });
  });

  it('reads at most 100 keys in one call', async () => {
    const checkIns = Array.from({ length: 120 }, (_, index) =>
      buildCheckIn({ date: `${1901 + index}-01-01` })
    );
    const storage = createFakeStorage(await buildStoredValues(buildState({ checkIns })));
    const multiGet = jest.spyOn(storage, 'multiGet');

    await loadSnapshot(storage, INITIAL_STATE);

    expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([1, 100, 20]);
  });
});

describe('loadSnapshot with stored data of an older version', () => {
  const movedCheckIn = buildCheckIn({ date: '2026-06-01' });
  const migrations: Migration[] = [data => ({ ...data, checkIns: [movedCheckIn] })];

  it('migrates the records in memory and writes nothing', async () => {
    const values = await buildStoredValues(state);

    const snapshot = await loadSnapshot(createFakeStorage(values), INITIAL_STATE, migrations);

    expect(snapshot.state.checkIns.byMonth).toEqual({ '2026-06': [movedCheckIn] });
    expect(values).toEqual(await buildStoredValues(state));
  });

  it('stores the whole migrated state with the first commit, so that it is migrated once', async () => {
    const storage = createFakeStorage(await buildStoredValues(state));
    const snapshot = await loadSnapshot(storage, INITIAL_STATE, migrations);
    const repeatedMigration = jest.fn();

    await createStateWriter(storage, snapshot).writeState(snapshot.state);

    expect((await loadSnapshot(storage, INITIAL_STATE, [repeatedMigration])).state).toEqual(
      snapshot.state
    );
    expect(repeatedMigration).not.toHaveBeenCalled();
  });
});
