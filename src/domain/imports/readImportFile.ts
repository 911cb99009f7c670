import { decodeUtf8 } from '@/utils/decodeUtf8';

import {
  readBytes,
  readLatin1Head,
  sliceFile,
  type ByteSource,
  type SeekableFile,
} from './byteSource';
import { readAppleHealth } from './formats/appleHealth';
import { ImportError } from './ImportError';
import type { ParsedImport } from './parsedImport';
import { parseTextExport } from './parseTextExport';
import { trackProgress, type ProgressHandler } from './trackProgress';
import { listZipEntries } from './zip/zipDirectory';
import { openZipEntry } from './zip/zipEntrySource';

const MAX_APPLE_FILE_BYTES = 4 * 1024 ** 3;
const MAX_TEXT_FILE_BYTES = 128 * 1024 ** 2;

const HEAD_BYTES = 256;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** The optional group is a UTF-8 byte-order mark read as Latin-1. */
const XML_START = /^(\xef\xbb\xbf)?\s*</;
/** macOS adds binary metadata under `__MACOSX/`, with the names of the real entries. */
const CANDIDATE_ENTRY_NAME = /^(?!__MACOSX\/).*\.(xml|json|csv|cluedata)$/i;

function assertSize(
  { sizeBytes }: ByteSource,
  maximumBytes: number,
  code: 'apple_file_too_large' | 'file_too_large'
): void {
  if (sizeBytes > maximumBytes) {
    throw new ImportError(code, `sizeBytes ${sizeBytes} exceeds the limit of ${maximumBytes}`);
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return decodeUtf8(bytes);
  } catch {
    throw new ImportError('invalid_encoding', `${bytes.length} bytes are not valid UTF-8`);
  }
}

async function readExport(
  source: ByteSource,
  onProgress: ProgressHandler
): Promise<ParsedImport | null> {
  const trackedSource = trackProgress(source, onProgress);
  if (XML_START.test(await readLatin1Head(trackedSource, HEAD_BYTES))) {
    assertSize(source, MAX_APPLE_FILE_BYTES, 'apple_file_too_large');
    return readAppleHealth(trackedSource);
  }
  assertSize(source, MAX_TEXT_FILE_BYTES, 'file_too_large');
  return parseTextExport(decodeText(await readBytes(trackedSource)));
}

/** Reads the first entry that is in a supported format. Apple localises the entry names. */
async function readZippedExport(
  file: SeekableFile,
  onProgress: ProgressHandler
): Promise<ParsedImport | null> {
  const entries = await listZipEntries(file);
  for (const entry of entries.filter(({ name }) => CANDIDATE_ENTRY_NAME.test(name))) {
    const parsedImport = await readExport(await openZipEntry(file, entry), onProgress);
    if (parsedImport) return parsedImport;
  }
  return null;
}

/**
 * Recognises the format of `file` by its content and parses it.
 *
 * @throws ImportError when the file cannot be imported.
 */
export async function readImportFile(
  file: SeekableFile,
  onProgress: ProgressHandler
): Promise<ParsedImport> {
  const source = sliceFile(file, 0, file.sizeBytes);
  const parsedImport = (await readLatin1Head(source, HEAD_BYTES)).startsWith(ZIP_SIGNATURE)
    ? await readZippedExport(file, onProgress)
    : await readExport(source, onProgress);
  if (!parsedImport) {
    throw new ImportError('unknown_format', `no parser accepts the ${file.sizeBytes}-byte file`);
  }
  return parsedImport;
}
