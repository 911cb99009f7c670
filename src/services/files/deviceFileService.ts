import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { forEachItem, runTask } from '@/utils/slicedTask';

import { READ_CHUNK_BYTES, type FileService, type PickedFile } from './FileService';
import { deleteFileIfPresent, prepareExportFile, removeTemporaryFiles } from './temporaryFiles';

function toPickedFile(name: string, file: File): PickedFile {
  return {
    name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    openReader(startOffset) {
      const handle = file.open(FileMode.ReadOnly);
      handle.offset = startOffset;
      return {
        readChunk: () => Promise.resolve(handle.readBytes(READ_CHUNK_BYTES)),
        close: () => handle.close(),
      };
    },
    deleteCopy: () => deleteFileIfPresent(file),
  };
}

export const deviceFileService: FileService = {
  async pickFile() {
    // Android providers disagree on MIME types, so a narrower filter disables valid files.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    return asset ? toPickedFile(asset.name, new File(asset.uri)) : null;
  },

  async shareFile({ name, mimeType, parts }) {
    const file = prepareExportFile(name);
    file.create();
    // `write` is synchronous, and a lifetime's backup has thousands of parts.
    await runTask(forEachItem(parts, part => file.write(part, { append: true })));
    await shareAsync(file.uri, { mimeType });
  },

  removeTemporaryFiles,
};
