import { joinParts } from '@/utils/text';

import { attachDates, readCsvRows, type CsvRow } from '../csv/csvTable';
import { createDayCollector, type ParsedImport } from '../parsedImport';

const TIME_PATTERN = /^(\d{1,2})[:.](\d{2})[^ap]*([ap])?/;

/** Reads "18:52" or "6:52 pm". The result only orders the notes of one day. */
function getMinuteOfDay({ getCell }: CsvRow): number {
  const [, hour = 0, minute = 0, meridiem] = TIME_PATTERN.exec(getCell('time').toLowerCase()) ?? [];
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hour);
  return hourOfDay * 60 + Number(minute);
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function formatList(title: string, cell: string): string {
  const items = joinParts(cell.split('|').map(collapseWhitespace), ', ');
  return items && `${title}: ${items}`;
}

function listNoteLines({ getCell }: CsvRow): string[] {
  return [
    getCell('note_title'),
    getCell('note').replace(/<br\s*\/?>/gi, '\n'),
    formatList('Activities', getCell('activities')),
    formatList('Scales', getCell('scales')),
  ].filter(line => line !== '');
}

/** Returns null when `text` is not a Daylio export. */
export function parseDaylio(text: string): ParsedImport | null {
  const rows = readCsvRows(text, ['full_date', 'mood']);
  if (!rows) return null;

  const collector = createDayCollector('daylio');
  const timedRows = attachDates(rows, 'full_date', collector.addOmission)
    .map(row => ({ ...row, minuteOfDay: getMinuteOfDay(row) }))
    .sort((left, right) => left.minuteOfDay - right.minuteOfDay);
  for (const row of timedRows) {
    const day = collector.getDay(row.date);
    const moodLabel = collapseWhitespace(row.getCell('mood')).normalize().toLowerCase();
    if (moodLabel) day.moodLabels.push(moodLabel);
    day.notes.push(...listNoteLines(row));
  }
  return collector.buildImport();
}
