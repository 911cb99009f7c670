import Papa from 'papaparse';

import { forEachBatch, runTask, type ProgressListener } from '@/utils/slicedTask';

type CellValue = string | number | null | undefined;

/** Maps each column heading to the function that reads its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => CellValue>;

/** Excel reads a file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** A spreadsheet would evaluate such text, so it gets a leading apostrophe. */
const FORMULA_START = /^[=+\-@\t\r]/;

function formatLines(lines: CellValue[][]): string {
  return `${Papa.unparse(lines, { escapeFormulae: FORMULA_START })}\r\n`;
}

/** Resolves to the consecutive parts of a CSV file. */
export async function serializeCsv<Row>(
  rows: readonly Row[],
  columns: CsvColumns<Row>,
  onProgress?: ProgressListener
): Promise<string[]> {
  const cellReaders = Object.values(columns);
  const parts = [BYTE_ORDER_MARK + formatLines([Object.keys(columns)])];
  await runTask(
    forEachBatch(rows, batch => {
      parts.push(formatLines(batch.map(row => cellReaders.map(readCell => readCell(row)))));
    }),
    rowCount => onProgress?.(rowCount / rows.length)
  );
  return parts;
}
