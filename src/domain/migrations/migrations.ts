import { isJsonObject, type JsonObject } from '@/utils/json';

/**
 * Upgrades `data` by one version. `data` has the keys of a backup file (`settings` and the seven
 * record arrays) whether it comes from a file or from storage, and is not yet validated.
 */
export type Migration = (data: JsonObject) => JsonObject;

/** The entry at index 0 upgrades version 1 to 2. Each new entry raises `SCHEMA_VERSION` by one. */
export const MIGRATIONS: readonly Migration[] = [];

export function getLatestVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

export function migrateData(
  data: JsonObject,
  fromVersion: number,
  migrations = MIGRATIONS
): JsonObject {
  const schemaVersion = getLatestVersion(migrations);
  const { settings, ...otherFields } = migrations
    .slice(fromVersion - 1)
    .reduce((olderData, migrate) => migrate(olderData), data);
  return {
    ...otherFields,
    schemaVersion,
    settings: isJsonObject(settings) ? { ...settings, schemaVersion } : settings,
  };
}
