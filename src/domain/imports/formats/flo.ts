import { splitIdentifier } from '@/utils/identifiers';
import { isJsonObject, type JsonObject } from '@/utils/json';

import { countDaysBetween, listDates } from '../../time/localDate';
import { parseIsoDatePrefix } from '../isoDate';
import { createDayCollector, type DayCollector, type ParsedImport } from '../parsedImport';
import { toSymptomName } from '../symptomNames';

import { listObjects, toText } from './jsonValues';

/** A longer span is an unclosed period; expanding it would create false bleeding days. */
const MAX_PERIOD_DAYS = 60;
/** The subcategory that Flo stores under `Symptom` for a day without symptoms. */
const NO_SYMPTOM_SUBCATEGORY = 'FeelGood';

function addPeriod(cycle: JsonObject, { getDay, addOmission }: DayCollector): void {
  const startDate = parseIsoDatePrefix(cycle.period_start_date);
  const endText = toText(cycle.period_end_date);
  const endDate = endText ? parseIsoDatePrefix(endText) : startDate;
  if (
    !startDate ||
    !endDate ||
    endDate < startDate ||
    countDaysBetween(startDate, endDate) >= MAX_PERIOD_DAYS
  ) {
    addOmission('invalid_date');
    return;
  }
  // The scale of `period_intensity` is undocumented, so no amount is derived from it.
  for (const date of listDates(startDate, endDate)) getDay(date).flow = 'unspecified';
}

function addEntry(entry: JsonObject, { getDay, addOmission }: DayCollector): void {
  const date = parseIsoDatePrefix(entry.local_date) ?? parseIsoDatePrefix(entry.date);
  const category = splitIdentifier(toText(entry.category));
  const subcategory = toText(entry.subcategory);
  const note = toText(entry.text);

  if (!date) {
    addOmission('invalid_date', toText(entry.date));
  } else if (note) {
    getDay(date).notes.push(note);
  } else if (subcategory === NO_SYMPTOM_SUBCATEGORY || (category === 'mood' && subcategory)) {
    getDay(date).feelings.push(splitIdentifier(subcategory));
  } else if (category === 'symptom' && subcategory) {
    getDay(date).symptomNames.push(toSymptomName(subcategory));
  } else {
    addOmission('unsupported_type', category);
  }
}

/** Returns null when `json` is not a Flo export. */
export function parseFlo(json: unknown): ParsedImport | null {
  if (!isJsonObject(json) || !isJsonObject(json.operationalData)) return null;

  const sections = listObjects([json.operationalData, json.pointEventsManualData]);
  const listEntries = (key: string) =>
    sections
      .flatMap(section => listObjects(section[key]))
      .filter(({ deleted }) => deleted !== true && deleted !== 'true' && deleted !== 1);

  const collector = createDayCollector('flo');
  for (const cycle of listEntries('cycles')) addPeriod(cycle, collector);
  for (const event of listEntries('point_events_manual_v2')) addEntry(event, collector);
  for (const note of listEntries('notes')) addEntry(note, collector);
  const pillLogCount = listEntries('repeatable_child_point_events').length;
  collector.addOmission('unsupported_type', 'pill logs', pillLogCount);
  return collector.buildImport();
}
