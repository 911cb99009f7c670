import { SCHEMA_VERSION } from '../../settings/settings';
import { getLatestVersion, migrateData, MIGRATIONS, type Migration } from '../migrations';

const migrations: Migration[] = [
  data => ({ ...data, history: `${String(data.history)} to 2` }),
  data => ({ ...data, history: `${String(data.history)} to 3` }),
];

describe('migrations', () => {
  it('has one migration for each version after the first', () => {
    expect(getLatestVersion(MIGRATIONS)).toBe(SCHEMA_VERSION);
  });

  it.each([
    [1, '1 to 2 to 3'],
    [2, '2 to 3'],
    [3, '3'],
  ])('runs only the migrations after version %i, in order', (version, expectedHistory) => {
    expect(migrateData({ history: String(version) }, version, migrations).history).toBe(
      expectedHistory
    );
  });

  it('writes the latest version to the data and its settings', () => {
    expect(migrateData({ settings: { schemaVersion: 1 } }, 1, migrations)).toMatchObject({
      schemaVersion: 3,
      settings: { schemaVersion: 3 },
    });
  });
});
