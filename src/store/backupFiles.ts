import { MAX_BACKUP_BYTES, type Backup } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/BackupError';
import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { toRecordArrays } from '@/domain/records/records';
import { toLocalDate } from '@/domain/time/localDate';
import type { OutgoingFile, PickedFile } from '@/services/files/FileService';
import { decodeUtf8 } from '@/utils/decodeUtf8';
import type { ProgressListener } from '@/utils/slicedTask';

import type { PersistedState } from './persistedState';

// These are plain functions because the recovery screen calls them without a store.

async function readText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('too_large', `sizeBytes ${file.sizeBytes} exceeds ${MAX_BACKUP_BYTES}`);
  }
  const bytes = await file.readBytes();
  try {
    return decodeUtf8(bytes);
  } catch {
    throw new BackupError('not_utf8', `file of ${bytes.length} bytes is not valid UTF-8`);
  }
}

/** Validates `file`, and deletes the app's copy of it whatever the result. */
export async function readBackupFile(
  file: PickedFile,
  onProgress?: ProgressListener
): Promise<Backup> {
  try {
    return await parseBackup(await readText(file), onProgress);
  } finally {
    file.deleteCopy();
  }
}

export async function buildBackupFile(
  state: PersistedState,
  now: Date,
  onProgress?: ProgressListener
): Promise<OutgoingFile> {
  return {
    name: `perennial-backup-${toLocalDate(now)}.json`,
    mimeType: 'application/json',
    parts: await serializeBackup(toRecordArrays(state), state.settings, now, onProgress),
  };
}
