import { MAX_BACKUP_BYTES } from '@/domain/backup/backup';
import type { PickedFile } from '@/services/files/FileService';
import { buildBackupText } from '@tests/support/backups';

import { readBackupFile } from '../backupFiles';

function buildPickedFile(bytes: Uint8Array, sizeBytes = bytes.length): PickedFile {
  return {
    name: 'backup.json',
    sizeBytes,
    readBytes: jest.fn(() => Promise.resolve(bytes)),
    openReader: jest.fn(),
    deleteCopy: jest.fn(),
  };
}

describe('readBackupFile', () => {
  it('rejects a file over 128 MB before reading it', async () => {
    const file = buildPickedFile(new Uint8Array(), MAX_BACKUP_BYTES + 1);

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'too_large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it.each(['utf16le', 'latin1'] as const)('rejects %s text', async encoding => {
    const file = buildPickedFile(Buffer.from('{"note":"Nausée"}', encoding));

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'not_utf8' });
  });

  it('deletes the copy of a valid file', async () => {
    const file = buildPickedFile(Buffer.from(await buildBackupText({})));

    await readBackupFile(file);

    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  it('deletes the copy of an invalid file', async () => {
    const file = buildPickedFile(Buffer.from('not JSON'));

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'not_json' });

    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });
});
