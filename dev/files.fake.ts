import type { FileService, PickedFile } from '@/services/files/FileService';

import { createSliceReader } from './createSliceReader';

interface SharedFile {
  name: string;
  mimeType: string;
  content: Buffer;
}

interface FakeFileService extends FileService {
  sharedFiles: SharedFile[];
  /** The names of the exports and picked copies that are still in the cache. */
  temporaryFileNames: Set<string>;
  /** Sets the file that the next `pickFile` returns; without one it resolves to null. */
  stageFile: (name: string, content: string | Uint8Array, overrides?: Partial<PickedFile>) => void;
}

export function createFakeFileService(): FakeFileService {
  const sharedFiles: SharedFile[] = [];
  const temporaryFileNames = new Set<string>();
  let stagedFile: PickedFile | null = null;

  return {
    sharedFiles,
    temporaryFileNames,
    stageFile(name, content, overrides) {
      const bytes = new Uint8Array(Buffer.from(content));
      stagedFile = {
        name,
        sizeBytes: bytes.length,
        readBytes: () => Promise.resolve(bytes),
        openReader: offset =>
          createSliceReader((start, end) => Promise.resolve(bytes.slice(start, end)), offset),
        deleteCopy: () => void temporaryFileNames.delete(name),
        ...overrides,
      };
    },
    pickFile() {
      const file = stagedFile;
      stagedFile = null;
      if (file) temporaryFileNames.add(file.name);
      return Promise.resolve(file);
    },
    shareFile({ name, mimeType, parts }) {
      temporaryFileNames.add(name);
      sharedFiles.push({
        name,
        mimeType,
        content: Buffer.concat(parts.map(part => Buffer.from(part))),
      });
      return Promise.resolve();
    },
    removeTemporaryFiles(modifiedBefore) {
      if (!modifiedBefore) temporaryFileNames.clear();
    },
  };
}
