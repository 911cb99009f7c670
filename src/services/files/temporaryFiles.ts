import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-print and expo-document-picker write to the last two. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** Returns an unused path for `fileName` in the cache, which system backups leave out. */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  deleteFileIfPresent(file);
  return file;
}

export function deleteFileIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export function removeTemporaryFiles(modifiedBefore?: Date): void {
  const cutoffMs = modifiedBefore?.getTime() ?? Infinity;
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (!directory.exists) continue;
    for (const entry of directory.list()) {
      if ((entry.info().modificationTime ?? 0) < cutoffMs) entry.delete();
    }
  }
}
