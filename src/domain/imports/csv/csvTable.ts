import { parse } from 'papaparse';

import type { LocalDate } from '../../time/localDate';
import { ImportError } from '../ImportError';
import { memoizeByText } from '../memoizeByText';
import type { OmissionLog } from '../omissions';

import { parseDateColumn } from './csvDates';

export interface CsvRow {
  /** Returns the trimmed cell under `columnName`; empty when the file has no such column. */
  getCell: (columnName: string) => string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16 * 1024;
/** Matches a well-formed quoted field, or captures an unquoted one that has doubled quotes. */
const FIELD_WITH_QUOTES = /(^|,)(?: *"[^"]*(?:""[^"]*)*" *(?=,|$)|([^,\n"]*""[^,\n]*))/gm;

/** Ignores case, spaces and punctuation, so `Full Date` matches `full_date`. */
function toColumnKey(columnName: string): string {
  return columnName.toLowerCase().replace(/[^a-z\d]/g, '');
}

function findHeaderIndex(rows: readonly string[][], requiredColumns: readonly string[]): number {
  return rows.findIndex(cells => {
    const columnKeys = cells.map(toColumnKey);
    return requiredColumns.every(columnName => columnKeys.includes(toColumnKey(columnName)));
  });
}

/** drip doubles the quotes in a field even when it does not wrap that field in quotes. */
function wrapUnquotedFields(text: string): string {
  return text.replace(FIELD_WITH_QUOTES, (match, prefix: string, unquotedField?: string) =>
    unquotedField === undefined ? match : `${prefix}"${unquotedField}"`
  );
}

function createRowError(rowIndex: number, cause: string): ImportError {
  const rowNumber = String(rowIndex + 1);
  return new ImportError('invalid_csv_row', `CSV row ${rowNumber}: ${cause}`, rowNumber);
}

function parseCells(text: string, delimiter: string): string[][] {
  const lines = text.replace(/\r+\n?/g, '\n');
  const csv = delimiter === ',' ? wrapUnquotedFields(lines) : lines;
  const { data, errors } = parse<string[]>(csv, { delimiter, newline: '\n' });
  const [error] = errors;
  if (error) throw createRowError(error.row ?? 0, error.code);
  return data;
}

/**
 * Reads the non-empty rows below the header that has every one of `requiredColumns`. Returns null
 * when `text` has no such header.
 */
export function readCsvRows(text: string, requiredColumns: readonly string[]): CsvRow[] | null {
  const head = text.slice(0, HEADER_SEARCH_LENGTH);
  const delimiter = DELIMITERS.find(candidate => {
    const headRows = head.split(/[\r\n]/).map(line => line.split(candidate));
    return findHeaderIndex(headRows, requiredColumns) >= 0;
  });
  if (delimiter === undefined) return null;

  const table = parseCells(text, delimiter);
  const headerIndex = findHeaderIndex(table, requiredColumns);
  const header = table[headerIndex];
  if (!header) return null;

  const columnKeys = header.map(toColumnKey);
  const getColumnIndex = memoizeByText(name => columnKeys.indexOf(toColumnKey(name)));
  return table.flatMap((cells, rowIndex) => {
    const values = cells.map(cell => cell.trim());
    if (rowIndex <= headerIndex || !values.some(Boolean)) return [];
    // An unquoted delimiter shifts every later value into the wrong column.
    if (values.slice(header.length).some(Boolean)) {
      throw createRowError(rowIndex, `${values.length} cells exceed ${header.length} columns`);
    }
    return { getCell: (name: string) => values[getColumnIndex(name)] ?? '' };
  });
}

/** Adds the date in `dateColumn` to each row, and reports the rows that have no valid date. */
export function attachDates(
  rows: readonly CsvRow[],
  dateColumn: string,
  addOmission: OmissionLog['addOmission']
): (CsvRow & { date: LocalDate })[] {
  const dates = parseDateColumn(rows.map(row => row.getCell(dateColumn)));
  return rows.flatMap((row, index) => {
    const date = dates[index];
    if (date) return { ...row, date };
    addOmission('invalid_date', row.getCell(dateColumn));
    return [];
  });
}
