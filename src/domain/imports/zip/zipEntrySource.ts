import { Inflate } from 'fflate';

import { sliceFile, type ByteReader, type ByteSource, type SeekableFile } from '../byteSource';
import { ImportError } from '../ImportError';

import { readDataOffset, type ZipEntry } from './zipDirectory';

const STORED_METHOD = 0;
/** DEFLATE expands by at most 1,032 to 1, so one slice never inflates to much more than 1 MB. */
const INFLATE_SLICE_BYTES = 1024;

function createInflatingReader(reader: ByteReader, expectedBytes: number): ByteReader {
  const outputChunks: Uint8Array[] = [];
  let input: Uint8Array = new Uint8Array();
  let outputBytes = 0;
  let isFinished = false;
  const inflater = new Inflate(chunk => {
    outputBytes += chunk.length;
    if (chunk.length > 0) outputChunks.push(chunk);
  });

  function inflateSlice(): void {
    const slice = input.subarray(0, INFLATE_SLICE_BYTES);
    input = input.subarray(slice.length);
    isFinished = slice.length === 0;
    try {
      inflater.push(slice, isFinished);
    } catch {
      throw new ImportError('damaged_file', `invalid DEFLATE data after ${outputBytes} bytes`);
    }
    if (outputBytes > expectedBytes || (isFinished && outputBytes < expectedBytes)) {
      throw new ImportError('damaged_file', `inflated ${outputBytes} of ${expectedBytes} bytes`);
    }
  }

  return {
    async readChunk() {
      while (outputChunks.length === 0 && !isFinished) {
        if (input.length === 0) input = await reader.readChunk();
        inflateSlice();
      }
      return outputChunks.shift() ?? new Uint8Array();
    },
    close: reader.close,
  };
}

/** Returns the uncompressed content of `entry`. */
export async function openZipEntry(file: SeekableFile, entry: ZipEntry): Promise<ByteSource> {
  if (entry.isEncrypted) {
    throw new ImportError('encrypted_zip', `ZIP entry at ${entry.headerOffset} is encrypted`);
  }
  const storedBytes = sliceFile(file, await readDataOffset(file, entry), entry.compressedSizeBytes);
  if (entry.compressionMethod === STORED_METHOD) return storedBytes;
  return {
    sizeBytes: entry.sizeBytes,
    openReader: () => createInflatingReader(storedBytes.openReader(), entry.sizeBytes),
  };
}
