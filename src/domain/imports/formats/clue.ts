import { splitIdentifier } from '@/utils/identifiers';
import { isJsonObject, type JsonObject } from '@/utils/json';

import type { Flow } from '../../checkIns/checkIn';
import { parseIsoDatePrefix } from '../isoDate';
import { createDayCollector, type DayCollector, type ParsedImport } from '../parsedImport';
import { toSymptomName } from '../symptomNames';

import { listObjects, toText } from './jsonValues';

const FLOWS: ReadonlyMap<string, Flow> = new Map([
  ['none', 'none'],
  ['spotting', 'spotting'],
  ['light', 'light'],
  ['medium', 'medium'],
  ['heavy', 'heavy'],
  ['very_heavy', 'heavy'],
]);
/** The options of the symptom types that describe no symptom. */
const NON_SYMPTOM_OPTIONS = new Set([
  'pain_free',
  'energetic',
  'energized',
  'fully_energized',
  'high_energy',
  'great_digestion',
  'great',
  'ok',
]);

/** `value` is an option, `{ option }`, or an array of either. */
function listOptions(value: unknown): string[] {
  return [value]
    .flat()
    .map(item => toText(isJsonObject(item) ? item.option : item))
    .filter(option => option !== '');
}

function addMeasurement(measurement: JsonObject, { getDay, addOmission }: DayCollector): void {
  const date = parseIsoDatePrefix(measurement.date);
  if (!date) {
    addOmission('invalid_date', toText(measurement.date));
    return;
  }
  const day = getDay(date);
  const type = toText(measurement.type);
  const options = listOptions(measurement.value);

  switch (type) {
    case 'period': {
      const [option = ''] = options;
      const flow = FLOWS.get(option);
      if (flow) day.flow = flow;
      else addOmission('unrecognised_value', splitIdentifier(option));
      if (option === 'very_heavy') day.notes.push('Very heavy flow');
      break;
    }
    case 'spotting':
      if (day.flow === 'na' || day.flow === 'none') day.flow = 'spotting';
      break;
    case 'pain':
    case 'energy':
    case 'digestion':
      for (const option of options) {
        if (NON_SYMPTOM_OPTIONS.has(option)) day.feelings.push(splitIdentifier(option));
        else day.symptomNames.push(toSymptomName(option));
      }
      break;
    case 'feelings':
    case 'mood':
      day.feelings = day.feelings.concat(options.map(splitIdentifier));
      break;
    case 'tags':
      if (options.length > 0) day.notes.push(`Tags: ${options.join(', ')}`);
      break;
    default:
      addOmission('unsupported_type', splitIdentifier(type));
  }
}

/** A `.cluedata` file has one object per day, with one key per measurement type. */
function listLegacyMeasurements(root: JsonObject): JsonObject[] {
  return listObjects(root.data).flatMap(({ day, ...values }) =>
    Object.entries(values).map(([type, value]) => ({ date: day, type, value }))
  );
}

function isMeasurement({ date, type, value }: JsonObject): boolean {
  return typeof date === 'string' && typeof type === 'string' && listOptions(value).length > 0;
}

/** Reads `measurements.json` or `.cluedata`. Returns null when `json` is neither. */
export function parseClue(json: unknown): ParsedImport | null {
  const measurements = isJsonObject(json) ? listLegacyMeasurements(json) : listObjects(json);
  if (!measurements.some(isMeasurement)) return null;

  const collector = createDayCollector('clue');
  // Periods come first, so that the outcome with spotting on the same day is independent of order.
  const periods = measurements.filter(({ type }) => type === 'period');
  const others = measurements.filter(({ type }) => type !== 'period');
  for (const measurement of periods.concat(others)) addMeasurement(measurement, collector);
  return collector.buildImport();
}
