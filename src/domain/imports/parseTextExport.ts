import { isJsonObject } from '@/utils/json';

import { parseClue } from './formats/clue';
import { parseDaylio } from './formats/daylio';
import { parseDrip } from './formats/drip';
import { parseFlo } from './formats/flo';
import { ImportError } from './ImportError';
import type { ParsedImport } from './parsedImport';

const JSON_START = /^\s*[[{]/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('damaged_file', `text of length ${text.length} is not valid JSON`);
  }
}

function parseJsonExport(text: string): ParsedImport | null {
  if (!JSON_START.test(text)) return null;
  const json = parseJson(text);
  if (isJsonObject(json) && 'checkIns' in json && 'doseLogs' in json) {
    throw new ImportError('perennial_backup', 'JSON root has the keys checkIns and doseLogs');
  }
  return parseFlo(json) ?? parseClue(json);
}

/** Recognises a CSV or JSON export by its content. Returns null when no format matches. */
export function parseTextExport(text: string): ParsedImport | null {
  return parseDrip(text) ?? parseDaylio(text) ?? parseJsonExport(text);
}
