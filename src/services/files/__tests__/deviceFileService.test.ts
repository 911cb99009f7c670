import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileService } from '../deviceFileService';

// jest-expo backs expo-file-system with that package's own in-memory native module.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedFile(directoryName: string, content = 'text'): File {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function pickCachedFile(file: File) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: file.uri, lastModified: 0 }],
  });
  return deviceFileService.pickFile();
}

async function shareParts(parts: string[]): Promise<File> {
  await deviceFileService.shareFile({ name: 'notes.csv', mimeType: 'text/csv', parts });
  return new File(Paths.cache, 'Exports', 'notes.csv');
}

describe('deviceFileService', () => {
  it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFileService.pickFile()).toBeNull();
  });

  it('takes the size from the copy when the picker reports none', async () => {
    const pickedFile = await pickCachedFile(createCachedFile('DocumentPicker', '12345'));

    expect(pickedFile).toMatchObject({ name: 'backup.json', sizeBytes: 5 });
  });

  it('deletes a picked copy', async () => {
    const file = createCachedFile('DocumentPicker');
    const pickedFile = await pickCachedFile(file);

    pickedFile?.deleteCopy();

    expect(file.exists).toBe(false);
  });

  it('does not throw for a picked copy that is already deleted', async () => {
    const pickedFile = await pickCachedFile(createCachedFile('DocumentPicker'));
    pickedFile?.deleteCopy();

    expect(pickedFile?.deleteCopy).not.toThrow();
  });

  it('writes the parts in order', async () => {
    const file = await shareParts(['50 ', 'µg']);

    expect(await file.text()).toBe('50 µg');
  });

  it('overwrites an earlier export of the same name', async () => {
    await shareParts(['earlier']);

    const file = await shareParts(['later']);

    expect(await file.text()).toBe('later');
  });

  it('shares the cached file with its MIME type', async () => {
    const file = await shareParts(['text']);

    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'text/csv' });
  });

  it.each(['Exports', 'Print', 'DocumentPicker'])(
    'removes the temporary files in %s',
    directoryName => {
      const file = createCachedFile(directoryName);

      deviceFileService.removeTemporaryFiles();

      expect(file.exists).toBe(false);
    }
  );

  it('keeps a file that was modified after the cutoff', () => {
    const file = createCachedFile('Exports');

    deviceFileService.removeTemporaryFiles(new Date(1));

    expect(file.exists).toBe(true);
  });
});
