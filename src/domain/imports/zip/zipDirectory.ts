import { strFromU8 } from 'fflate';

import { readBytes, sliceFile, type SeekableFile } from '../byteSource';
import { ImportError } from '../ImportError';

export interface ZipEntry {
  /** Decoded as Latin-1, which preserves the extension in every encoding. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  headerOffset: number;
}

// The byte offsets of the fields in each structure of the ZIP format.
const END_RECORD = { directorySize: 12, directoryOffset: 16, end: 22 };
const ZIP64_END_RECORD = { directorySize: 40, directoryOffset: 48, end: 56 };
const DIRECTORY_HEADER = {
  flags: 8,
  compressionMethod: 10,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
  end: 46,
};
const LOCAL_HEADER = { nameLength: 26, extraLength: 28, end: 30 };

const END_SIGNATURE = 'PK\x05\x06';
const ZIP64_END_SIGNATURE = 'PK\x06\x06';
/** In a 32-bit field, this value defers to the field's 64-bit counterpart. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_EXTRA_FIELD_ID = 1;
/** Covers the end records and the longest archive comment. */
const TAIL_BYTES = 66 * 1024;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;

/** Reads a range of `file`, with accessors for its little-endian integers and its text. */
async function readRange(file: SeekableFile, startOffset: number, sizeBytes: number) {
  if (startOffset + sizeBytes > file.sizeBytes || sizeBytes > MAX_DIRECTORY_BYTES) {
    throw new ImportError('damaged_file', `ZIP range ${startOffset}+${sizeBytes} is out of bounds`);
  }
  const bytes = await readBytes(sliceFile(file, startOffset, sizeBytes));
  return {
    sizeBytes,
    getText: (offset: number, length: number) =>
      strFromU8(bytes.subarray(offset, offset + length), true),
    getInteger: (offset: number, length: number) =>
      bytes.subarray(offset, offset + length).reduceRight((value, byte) => value * 256 + byte, 0),
  };
}

type ByteRange = Awaited<ReturnType<typeof readRange>>;

async function readDirectory(file: SeekableFile): Promise<ByteRange> {
  const tailSize = Math.min(TAIL_BYTES, file.sizeBytes);
  const tail = await readRange(file, file.sizeBytes - tailSize, tailSize);

  function readEndRecord(signature: string, layout: typeof END_RECORD, fieldLength: number) {
    const recordOffset = tail.getText(0, tailSize).lastIndexOf(signature);
    if (recordOffset < 0 || recordOffset + layout.end > tailSize) {
      throw new ImportError('damaged_file', `no ZIP end record in the last ${tailSize} bytes`);
    }
    return {
      offset: tail.getInteger(recordOffset + layout.directoryOffset, fieldLength),
      size: tail.getInteger(recordOffset + layout.directorySize, fieldLength),
    };
  }

  let location = readEndRecord(END_SIGNATURE, END_RECORD, 4);
  if (location.offset === ZIP64_MARKER) {
    location = readEndRecord(ZIP64_END_SIGNATURE, ZIP64_END_RECORD, 8);
  }
  return readRange(file, location.offset, location.size);
}

/** Returns the offset of the 64-bit values among the extra fields that start at `startOffset`. */
function findZip64Values({ getInteger }: ByteRange, startOffset: number, endOffset: number) {
  let offset = startOffset;
  while (offset < endOffset && getInteger(offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + getInteger(offset + 2, 2);
  }
  return offset + 4;
}

function parseEntry(directory: ByteRange, offset: number): { entry: ZipEntry; endOffset: number } {
  const getField = (name: keyof typeof DIRECTORY_HEADER, length: number) =>
    directory.getInteger(offset + DIRECTORY_HEADER[name], length);
  const nameOffset = offset + DIRECTORY_HEADER.end;
  const extraOffset = nameOffset + getField('nameLength', 2);
  const commentOffset = extraOffset + getField('extraLength', 2);

  // The extra field holds only the values that are marked, in the order in which they are read.
  let zip64Offset = findZip64Values(directory, extraOffset, commentOffset);
  function resolveZip64(value: number): number {
    if (value !== ZIP64_MARKER) return value;
    zip64Offset += 8;
    return directory.getInteger(zip64Offset - 8, 8);
  }

  const entry = {
    name: directory.getText(nameOffset, extraOffset - nameOffset),
    isEncrypted: (getField('flags', 2) & 1) === 1,
    compressionMethod: getField('compressionMethod', 2),
    sizeBytes: resolveZip64(getField('size', 4)),
    compressedSizeBytes: resolveZip64(getField('compressedSize', 4)),
    headerOffset: resolveZip64(getField('headerOffset', 4)),
  };
  return { entry, endOffset: commentOffset + getField('commentLength', 2) };
}

/**
 * Lists the entries in the central directory. fflate's streaming `Unzip` is unsuitable here: it
 * buffers the entries that are skipped, ignores the encryption flag, and ends an entry of unknown
 * length at any four bytes that equal a signature, which large exports contain by chance.
 */
export async function listZipEntries(file: SeekableFile): Promise<ZipEntry[]> {
  const directory = await readDirectory(file);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.sizeBytes;) {
    const { entry, endOffset } = parseEntry(directory, offset);
    entries.push(entry);
    offset = endOffset;
  }
  return entries;
}

/** Returns the offset in `file` of the compressed bytes of `entry`. */
export async function readDataOffset(file: SeekableFile, entry: ZipEntry): Promise<number> {
  const { getInteger } = await readRange(file, entry.headerOffset, LOCAL_HEADER.end);
  const nameLength = getInteger(LOCAL_HEADER.nameLength, 2);
  const extraLength = getInteger(LOCAL_HEADER.extraLength, 2);
  return entry.headerOffset + LOCAL_HEADER.end + nameLength + extraLength;
}
