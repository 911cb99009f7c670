import { parseBackup } from '@/domain/backup/parseBackup';
import { planRestore, type RestorePlan } from '@/domain/backup/restorePlan';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import {
  createEmptyRecords,
  type RecordArrays,
  type RecordCollections,
} from '@/domain/records/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';

const EXPORTED_AT = new Date('2027-01-07T18:30:00Z');

export function buildRecords(records: Partial<RecordArrays> = {}): RecordArrays {
  return { ...createEmptyRecords(), ...records };
}

/** Builds a backup file that was exported on 7 January 2027 at 18:30 UTC. */
export async function buildBackupText(
  records: Partial<RecordArrays>,
  settings: Partial<Settings> = {}
): Promise<string> {
  const parts = await serializeBackup(
    buildRecords(records),
    { ...DEFAULT_SETTINGS, ...settings },
    EXPORTED_AT
  );
  return parts.join('');
}

export async function buildRestorePlan(
  localCollections: RecordCollections,
  records: Partial<RecordArrays>,
  settings?: Partial<Settings>
): Promise<RestorePlan> {
  const backup = await parseBackup(await buildBackupText(records, settings));
  return planRestore(localCollections, backup, '2027-01-08');
}

/** Overwrites every stored chunk of `partitionName`, by default with text that is not JSON. */
export function damagePartition(
  values: Map<string, string>,
  partitionName: string,
  value = '[{"id":'
): void {
  const keys = [...values.keys()].filter(key => key.includes(`:${partitionName}:`));
  if (keys.length === 0) throw new Error(`no key belongs to partitionName ${partitionName}`);
  for (const key of keys) values.set(key, value);
}
