import type { ByteReader } from '@/domain/imports/byteSource';

export const READ_CHUNK_BYTES = 256 * 1024;

/** The app's temporary copy of a file that the user picked. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  openReader: (startOffset: number) => ByteReader;
  /** Deletes the temporary copy. The original is untouched. */
  deleteCopy: () => void;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written in order; strings are encoded as UTF-8. */
  parts: readonly (string | Uint8Array<ArrayBuffer>)[];
}

export interface FileService {
  /** Resolves to null on cancellation. Rejects while another picker is open. */
  pickFile: () => Promise<PickedFile | null>;
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Deletes cached exports, PDFs and picked copies; only those before `modifiedBefore` if given. */
  removeTemporaryFiles: (modifiedBefore?: Date) => void;
}
