import { strToU8, Zip, ZipDeflate, ZipPassThrough, zipSync } from 'fflate';

import {
  buildAppleRecord,
  buildAppleXml,
  parseContent,
  readImportFixture,
  readImportFixtureBytes,
} from '@tests/support/importFiles';

const APPLE_XML = strToU8(buildAppleXml(buildAppleRecord({ value: '100' })));
const EXPECTED_IMPORT = { format: 'apple_health', samples: [{ value: 100 }] };
const DIRECTORY_SIGNATURE = 'PK\x01\x02';

function buildZip(): { zip: Buffer; directoryOffset: number } {
  const zip = Buffer.from(zipSync({ 'export.xml': APPLE_XML }));
  return { zip, directoryOffset: zip.lastIndexOf(DIRECTORY_SIGNATURE) };
}

/** Writes each entry's size after its data, as a streaming writer does. */
function buildStreamedZip(entries: [ZipPassThrough | ZipDeflate, Uint8Array][]): Buffer {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [entry, content] of entries) {
    zip.add(entry);
    entry.push(content, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

describe('a ZIP file', () => {
  it('is searched for the HealthData root, under any entry name', async () => {
    const zip = zipSync({
      'apple_health_export/export_cda.xml': strToU8('<ClinicalDocument/>'),
      'apple_health_export/書き出したデータ.xml': APPLE_XML,
    });

    expect(await parseContent(zip)).toMatchObject(EXPECTED_IMPORT);
  });

  it('may store its entries uncompressed', async () => {
    const zip = zipSync({ 'export.xml': APPLE_XML }, { level: 0 });

    expect(await parseContent(zip)).toMatchObject(EXPECTED_IMPORT);
  });

  it('may use the ZIP64 extensions', async () => {
    const zip = readImportFixtureBytes('apple-export-zip64.zip');

    expect(await parseContent(zip)).toMatchObject({ format: 'apple_health' });
  });

  it('may have a header signature inside the data of a streamed entry', async () => {
    const zip = buildStreamedZip([
      [new ZipPassThrough('route.gpx'), strToU8(`PK\x03\x04${'a'.repeat(100)}`)],
      [new ZipDeflate('export.xml'), APPLE_XML],
    ]);

    expect(await parseContent(zip)).toMatchObject(EXPECTED_IMPORT);
  });

  it('may hold the export of another app beside macOS metadata', async () => {
    const zip = zipSync({
      '__MACOSX/._measurements.json': Uint8Array.of(0xff),
      'measurements.json': strToU8(readImportFixture('clue-measurements.json')),
    });

    expect(await parseContent(zip)).toMatchObject({ format: 'clue' });
  });

  it('reports progress in small steps when it is highly compressed', async () => {
    const zip = zipSync({ 'export.xml': strToU8(buildAppleXml(' '.repeat(8_000_000))) });
    const percents = new Set<number>();

    await parseContent(zip, {
      onProgress(fraction) {
        percents.add(Math.round(fraction * 100));
        return Promise.resolve();
      },
    });

    expect(percents.size).toBe(101);
  });

  it('is rejected when it has a password', async () => {
    const { zip, directoryOffset } = buildZip();
    const flagsOffset = directoryOffset + 8;
    zip.writeUInt16LE(1, flagsOffset);

    await expect(parseContent(zip)).rejects.toMatchObject({ code: 'encrypted_zip' });
  });

  it('is rejected when an entry inflates past its declared size', async () => {
    const { zip, directoryOffset } = buildZip();
    const sizeOffset = directoryOffset + 24;
    zip.writeUInt32LE(10, sizeOffset);

    await expect(parseContent(zip)).rejects.toMatchObject({ code: 'damaged_file' });
  });

  it('is rejected when it is truncated', async () => {
    const { zip } = buildZip();

    await expect(parseContent(zip.subarray(0, 80))).rejects.toMatchObject({ code: 'damaged_file' });
  });

  it('is rejected when it holds no supported export', async () => {
    const zip = zipSync({ 'notes.csv': strToU8('a,b\n1,2') });

    await expect(parseContent(zip)).rejects.toMatchObject({ code: 'unknown_format' });
  });
});
