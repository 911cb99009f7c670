import { strFromU8 } from 'fflate';

export interface ByteReader {
  /** Resolves to the next bytes, and to an empty array at the end. */
  readChunk: () => Promise<Uint8Array>;
  close: () => void;
}

/** A file or a ZIP entry, which can be read from its start any number of times. */
export interface ByteSource {
  sizeBytes: number;
  openReader: () => ByteReader;
}

export interface SeekableFile {
  sizeBytes: number;
  openReader: (startOffset: number) => ByteReader;
}

/** Returns the `sizeBytes` bytes of `file` from `startOffset` as a source of their own. */
export function sliceFile(file: SeekableFile, startOffset: number, sizeBytes: number): ByteSource {
  return {
    sizeBytes,
    openReader() {
      const reader = file.openReader(startOffset);
      let remainingBytes = sizeBytes;
      return {
        async readChunk() {
          if (remainingBytes === 0) return new Uint8Array();
          const chunk = (await reader.readChunk()).subarray(0, remainingBytes);
          remainingBytes -= chunk.length;
          return chunk;
        },
        close: reader.close,
      };
    },
  };
}

/** Passes each chunk to `handleChunk`, until `byteLimit` is reached or the source ends. */
export async function forEachChunk(
  source: ByteSource,
  handleChunk: (chunk: Uint8Array, offset: number) => void,
  byteLimit = Infinity
): Promise<void> {
  const reader = source.openReader();
  try {
    let offset = 0;
    while (offset < byteLimit) {
      const chunk = await reader.readChunk();
      if (chunk.length === 0) return;
      handleChunk(chunk, offset);
      offset += chunk.length;
    }
  } finally {
    reader.close();
  }
}

/** Reads the first `byteLimit` bytes of `source`, or all of it when it is shorter. */
export async function readBytes(source: ByteSource, byteLimit = Infinity): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(byteLimit, source.sizeBytes));
  await forEachChunk(
    source,
    (chunk, offset) => bytes.set(chunk.subarray(0, bytes.length - offset), offset),
    bytes.length
  );
  return bytes;
}

/** Returns the first bytes with one character per byte, for finding ASCII signatures. */
export async function readLatin1Head(source: ByteSource, byteLimit: number): Promise<string> {
  return strFromU8(await readBytes(source, byteLimit), true);
}
