import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ImportedDay, ParsedImport } from '@/domain/imports/parsedImport';
import { readImportFile } from '@/domain/imports/readImportFile';
import type { ProgressHandler } from '@/domain/imports/trackProgress';
import { createSliceReader } from '@dev/createSliceReader';

export function readImportFixtureBytes(fileName: string): Buffer {
  return readFileSync(join(__dirname, '../fixtures/imports', fileName));
}

export function readImportFixture(fileName: string): string {
  return readImportFixtureBytes(fileName).toString('utf8');
}

interface ParseOptions {
  /** The size that the file reports; defaults to that of `content`. */
  sizeBytes?: number;
  onProgress?: ProgressHandler;
}

/** Runs `readImportFile` on a file that holds `content`. */
export function parseContent(
  content: string | Uint8Array,
  { sizeBytes, onProgress = () => Promise.resolve() }: ParseOptions = {}
): Promise<ParsedImport> {
  const bytes = new Uint8Array(Buffer.from(content));
  const openReader = (offset: number) =>
    createSliceReader((start, end) => Promise.resolve(bytes.slice(start, end)), offset);
  return readImportFile({ sizeBytes: sizeBytes ?? bytes.length, openReader }, onProgress);
}

/** A step count of 100 from a phone at 08:00 UTC on 5 January 2027. */
export function buildAppleRecord({
  startDate = '2027-01-05 08:00:00 +0000',
  ...overrides
}: Record<string, string> = {}): string {
  const attributes = Object.entries({
    type: 'HKQuantityTypeIdentifierStepCount',
    sourceName: 'Phone',
    unit: 'count',
    value: '100',
    startDate,
    endDate: startDate,
    ...overrides,
  });
  return `<Record ${attributes.map(([name, value]) => `${name}="${value}"`).join(' ')}/>\n`;
}

export function buildAppleXml(...elements: string[]): string {
  return `<HealthData locale="en_GB">\n${elements.join('')}</HealthData>\n`;
}

export function buildImportedDay(overrides: Partial<ImportedDay> = {}): ImportedDay {
  return {
    date: '2027-01-05',
    flow: 'na',
    symptomNames: [],
    moodLabels: [],
    feelings: [],
    notes: [],
    ...overrides,
  };
}

export function buildParsedImport(overrides: Partial<ParsedImport> = {}): ParsedImport {
  return { format: 'clue', days: [], samples: [], omissions: [], ...overrides };
}
