import type { ByteSource } from './byteSource';

/** Receives the fraction read so far. A rejection stops the read. */
export type ProgressHandler = (fraction: number) => Promise<void>;

/** About 30 ms of decoding and parsing on Hermes. */
const PROGRESS_CHUNK_BYTES = 64 * 1024;

/** Splits the chunks of `source` into small ones, and awaits `onProgress` before each. */
export function trackProgress(source: ByteSource, onProgress: ProgressHandler): ByteSource {
  return {
    sizeBytes: source.sizeBytes,
    openReader() {
      const reader = source.openReader();
      let bufferedBytes: Uint8Array = new Uint8Array();
      let offset = 0;
      return {
        async readChunk() {
          await onProgress(offset / source.sizeBytes);
          if (bufferedBytes.length === 0) bufferedBytes = await reader.readChunk();
          const chunk = bufferedBytes.subarray(0, PROGRESS_CHUNK_BYTES);
          bufferedBytes = bufferedBytes.subarray(chunk.length);
          offset += chunk.length;
          return chunk;
        },
        close: reader.close,
      };
    },
  };
}
