import type { Flow } from '../../checkIns/checkIn';
import { parseDecimal } from '../../numbers/parseDecimal';
import { attachDates, readCsvRows, type CsvRow } from '../csv/csvTable';
import {
  createDayCollector,
  type DayCollector,
  type ImportedDay,
  type ParsedImport,
} from '../parsedImport';
import { toSymptomName } from '../symptomNames';

/** Indexed by `bleeding.value`. In drip 0 is spotting, not the absence of bleeding. */
const FLOWS: readonly Flow[] = ['spotting', 'light', 'medium', 'heavy'];
const PAIN_FIELDS = [
  'cramps',
  'ovulationPain',
  'headache',
  'backache',
  'nausea',
  'tenderBreasts',
  'migraine',
];
const FEELING_FIELDS = [
  'happy',
  'sad',
  'stressed',
  'balanced',
  'fine',
  'anxious',
  'energetic',
  'angry',
];
const NOTE_PREFIXES = { 'note.value': '', 'pain.note': 'Pain: ', 'mood.note': 'Mood: ' };
const UNSUPPORTED_FIELDS = {
  temperature: ['value', 'note'],
  mucus: ['feeling', 'texture', 'value'],
  cervix: ['opening', 'firmness', 'position'],
  desire: ['value'],
  sex: 'solo partner condom pill iud patch ring implant diaphragm none other note'.split(' '),
};
const TRUE_PATTERN = /^(true|yes|1)$/i;
const FALSE_PATTERN = /^(false|no|0|)$/i;
/** Unlike `FALSE_PATTERN` this excludes 0, which is a level of mucus, cervix and desire. */
const UNRECORDED_PATTERN = /^(false|no|)$/i;

function parseBoolean(text: string, { addOmission }: DayCollector): boolean {
  const isTrue = TRUE_PATTERN.test(text);
  if (!isTrue && !FALSE_PATTERN.test(text)) addOmission('unrecognised_value', text);
  return isTrue;
}

function addBleeding({ getCell }: CsvRow, day: ImportedDay, { addOmission }: DayCollector): void {
  const level = getCell('bleeding.value');
  const exclusion = getCell('bleeding.exclude');
  if (level === '') return;

  const flow = FLOWS[parseDecimal(level) ?? -1];
  if (!flow) {
    addOmission('unrecognised_value', level);
  } else if (FALSE_PATTERN.test(exclusion)) {
    day.flow = flow;
  } else if (TRUE_PATTERN.test(exclusion)) {
    day.notes.push(`Bleeding marked as not a period: ${flow}`);
    addOmission('not_menstrual');
  } else {
    addOmission('unrecognised_value', exclusion);
  }
}

function addObservations({ getCell }: CsvRow, day: ImportedDay, collector: DayCollector): void {
  const isColumnTrue = (column: string) => parseBoolean(getCell(column), collector);
  day.symptomNames.push(
    ...PAIN_FIELDS.filter(name => isColumnTrue(`pain.${name}`)).map(toSymptomName)
  );
  if (isColumnTrue('pain.other')) day.symptomNames.push('Other pain');
  if (isColumnTrue('mood.fatigue')) day.symptomNames.push(toSymptomName('fatigue'));
  day.feelings.push(...FEELING_FIELDS.filter(name => isColumnTrue(`mood.${name}`)));

  for (const [column, prefix] of Object.entries(NOTE_PREFIXES)) {
    // A spreadsheet keeps the doubled quotes of an unquoted field as text.
    const note = getCell(column).replace(/""/g, '"');
    if (note) day.notes.push(prefix + note);
  }
}

function reportUnsupportedFields({ getCell }: CsvRow, { addOmission }: DayCollector): void {
  for (const [category, fields] of Object.entries(UNSUPPORTED_FIELDS)) {
    if (fields.some(field => !UNRECORDED_PATTERN.test(getCell(`${category}.${field}`)))) {
      addOmission('unsupported_type', category);
    }
  }
}

/** Returns null when `text` is not a drip export. */
export function parseDrip(text: string): ParsedImport | null {
  const rows = readCsvRows(text, ['date', 'bleeding.value']);
  if (!rows) return null;

  const collector = createDayCollector('drip');
  for (const row of attachDates(rows, 'date', collector.addOmission)) {
    const day = collector.getDay(row.date);
    addBleeding(row, day, collector);
    addObservations(row, day, collector);
    reportUnsupportedFields(row, collector);
  }
  return collector.buildImport();
}
