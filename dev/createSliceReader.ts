import type { ByteReader } from '@/domain/imports/byteSource';
import { READ_CHUNK_BYTES } from '@/services/files/FileService';

/** Reads consecutive chunks from a source with random access. */
export function createSliceReader(
  readSlice: (startOffset: number, endOffset: number) => Promise<Uint8Array>,
  initialOffset: number
): ByteReader {
  let endOffset = initialOffset;
  return {
    readChunk() {
      endOffset += READ_CHUNK_BYTES;
      return readSlice(endOffset - READ_CHUNK_BYTES, endOffset);
    },
    close: () => undefined,
  };
}
