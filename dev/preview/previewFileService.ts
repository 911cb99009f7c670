import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/services/files/FileService';

import { createSliceReader } from '../createSliceReader';

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Picks with the browser's file chooser and shares by downloading. It keeps no temporary files. */
export const previewFileService: FileService = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: () => readBlob(file),
      openReader: offset =>
        createSliceReader((start, end) => readBlob(file.slice(start, end)), offset),
      deleteCopy: () => undefined,
    };
  },

  shareFile({ name, mimeType, parts }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([...parts], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  removeTemporaryFiles: () => undefined,
};
