import fc from 'fast-check';

import { parseContent, readImportFixture } from '@tests/support/importFiles';

import { ImportError } from '../ImportError';

const MEGABYTE = 1024 ** 2;

describe('readImportFile', () => {
  it.each([
    ['apple-export.xml', 'apple_health'],
    ['clue-measurements.json', 'clue'],
    ['daylio.csv', 'daylio'],
    ['drip.csv', 'drip'],
    ['flo.json', 'flo'],
  ])('recognises the content of %s after a byte-order mark', async (fileName, format) => {
    expect(await parseContent(`\uFEFF${readImportFixture(fileName)}`)).toMatchObject({ format });
  });

  it.each([
    ['an empty file', '', 'unknown_format'],
    ['a JSON object of an unknown shape', '{"data":[{"day":1}]}', 'unknown_format'],
    ['a JSON array of an unknown shape', '[1,null,{"date":"2027-01-01"}]', 'unknown_format'],
    ['XML with another root', '<ClinicalDocument/>', 'unknown_format'],
    ['truncated JSON', '[{"type":"period"', 'damaged_file'],
    ['a backup', '{"schemaVersion":1,"checkIns":[],"doseLogs":[]}', 'perennial_backup'],
    ['UTF-16 text', Buffer.from('\uFEFFdate,bleeding.value', 'utf16le'), 'invalid_encoding'],
  ])('rejects %s', async (_description, content, code) => {
    await expect(parseContent(content)).rejects.toMatchObject({ code });
  });

  it.each([
    ['drip.csv', 128 * MEGABYTE + 1, 'file_too_large'],
    ['apple-export.xml', 4096 * MEGABYTE + 1, 'apple_file_too_large'],
  ])('rejects %s at %d bytes', async (fileName, sizeBytes, code) => {
    await expect(parseContent(readImportFixture(fileName), { sizeBytes })).rejects.toMatchObject({
      code,
    });
  });

  it('accepts an Apple export above the limit of the other formats', async () => {
    const xml = readImportFixture('apple-export.xml');

    expect(await parseContent(xml, { sizeBytes: 4096 * MEGABYTE })).toMatchObject({
      format: 'apple_health',
    });
  });

  it('stops when the progress handler rejects', async () => {
    const onProgress = () => Promise.reject(new Error('aborted'));

    await expect(
      parseContent(readImportFixture('apple-export.xml'), { onProgress })
    ).rejects.toThrow('aborted');
  });

  it('rejects arbitrary bytes after any signature with an ImportError', async () => {
    const signatures = fc.constantFrom(
      '',
      'PK\x03\x04',
      'PK\x03\x04PK\x05\x06',
      '<HealthData>',
      '{'
    );

    await fc.assert(
      fc.asyncProperty(signatures, fc.uint8Array({ minLength: 20 }), async (signature, bytes) => {
        const content = Buffer.concat([Buffer.from(signature), bytes]);

        await expect(parseContent(content)).rejects.toBeInstanceOf(ImportError);
      })
    );
  });
});
