import { forEachBatch, runTask, type ProgressListener, type SlicedTask } from '@/utils/slicedTask';

import { getNearestRegimen } from '../medications/regimens';
import type { RecordArrays } from '../records/records';
import { SCHEMA_VERSION, type Settings } from '../settings/settings';
import { toLocalDate } from '../time/localDate';

import { COLLECTION_NAMES, countRecords, type Backup } from './backup';

function* buildJsonParts(backup: Backup): SlicedTask<string[]> {
  const parts = [
    `{"schemaVersion":${backup.schemaVersion},"exportedAt":"${backup.exportedAt}",\n`,
    `"settings":${JSON.stringify(backup.settings)}`,
  ];
  for (const name of COLLECTION_NAMES) {
    parts.push(`,\n"${name}":[`);
    yield* forEachBatch<unknown>(backup[name], (batch, startIndex) => {
      const lines = batch.map(record => JSON.stringify(record)).join(',\n');
      parts.push(`${startIndex === 0 ? '' : ','}\n${lines}`);
    });
    parts.push(']');
  }
  parts.push('}\n');
  return parts;
}

/** Resolves to the consecutive parts of a backup file, which holds one record per line. */
export function serializeBackup(
  records: RecordArrays,
  settings: Settings,
  now: Date,
  onProgress?: ProgressListener
): Promise<string[]> {
  const backup: Backup = {
    ...records,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    settings,
    medications: records.medications.map(medication => ({
      ...medication,
      ...getNearestRegimen(medication, toLocalDate(now)),
    })),
  };
  const recordCount = countRecords(records);
  return runTask(buildJsonParts(backup), count => onProgress?.(count / recordCount));
}
