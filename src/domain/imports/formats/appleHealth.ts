import { SaxesParser } from 'saxes';

import { forEachChunk, readLatin1Head, type ByteSource } from '../byteSource';
import { ImportError } from '../ImportError';
import type { ParsedImport } from '../parsedImport';

import { createAppleRecordCollector } from './appleRecords';

/** The inline DTD before the root element takes under 10 kB. */
const MAX_PROLOG_BYTES = 64 * 1024;
const ROOT_START_TAG = /<HealthData[\s>]/;

function createRecordParser(onRecord: (attributes: Record<string, string>) => void) {
  const parser = new SaxesParser();
  // The records in a Correlation are repeated at the top level.
  let isInCorrelation = false;
  parser.on('opentag', ({ name, attributes }) => {
    if (name === 'Record' && !isInCorrelation) onRecord(attributes);
    else if (name === 'Workout') onRecord({ type: name });
    else if (name === 'Correlation') isInCorrelation = true;
  });
  parser.on('closetag', ({ name }) => {
    if (name === 'Correlation') isInCorrelation = false;
  });
  parser.on('error', ({ message }) => {
    // A duplicate attribute leaves the structure intact, so this error is ignored.
    if (message.includes('duplicate attribute')) return;
    throw new ImportError('damaged_file', `malformed XML at line ${parser.line} of HealthData`);
  });
  return parser;
}

function createChunkDecoder(): (chunk: Uint8Array) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return chunk => {
    try {
      return decoder.decode(chunk, { stream: true });
    } catch {
      throw new ImportError('invalid_encoding', `XML chunk of ${chunk.length} bytes is not UTF-8`);
    }
  };
}

/**
 * Streams `export.xml`. Resolves to null when the root of `source` is not `HealthData`.
 * iOS 16 wrote an invalid DTD and U+000B characters, so neither reaches the parser.
 */
export async function readAppleHealth(source: ByteSource): Promise<ParsedImport | null> {
  const rootOffset = (await readLatin1Head(source, MAX_PROLOG_BYTES)).search(ROOT_START_TAG);
  if (rootOffset < 0) return null;

  const collector = createAppleRecordCollector();
  const parser = createRecordParser(attributes => collector.addRecord(attributes));
  const decodeChunk = createChunkDecoder();
  await forEachChunk(source, (chunk, offset) => {
    const text = decodeChunk(chunk.subarray(Math.max(0, rootOffset - offset)));
    parser.write(text.includes('\v') ? text.replace(/\v/g, ' ') : text);
  });
  parser.close();
  return collector.buildImport();
}
