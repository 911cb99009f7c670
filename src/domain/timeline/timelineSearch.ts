import { joinParts, normalizeText } from '@/utils/text';

import type { CheckIn } from '../checkIns/checkIn';
import { FLOW_DESCRIPTIONS } from '../checkIns/checkInText';
import { getMonthRecords } from '../records/monthlyCollection';
import { getMonthKey } from '../time/localDate';

import type { EntrySources } from './entrySources';
import { formatTags } from './tags';
import type { TimelineEvent } from './timelineEvent';

interface SearchDocument {
  event: TimelineEvent;
  /** The normalised text of the event and its check-in. */
  text: string;
  /** The id of the medication or appointment whose text also matches. */
  referenceId: string | null;
}

interface MonthIndex {
  checkIns: readonly CheckIn[];
  documents: SearchDocument[];
}

const indexesByMonth = new WeakMap<readonly TimelineEvent[], MonthIndex>();

/** Omits the rating labels, or "sleep" would match every daily check-in. */
function listCheckInTexts(checkIn: CheckIn): string[] {
  return [
    checkIn.note,
    checkIn.flow === 'none' ? '' : FLOW_DESCRIPTIONS[checkIn.flow],
    ...checkIn.symptoms.map(({ name }) => name),
    ...checkIn.sideEffects,
  ];
}

function createDocument(event: TimelineEvent, checkIn: CheckIn | undefined): SearchDocument {
  const texts = [
    event.title,
    event.body,
    formatTags(event.tags),
    ...(checkIn ? listCheckInTexts(checkIn) : []),
  ];
  return {
    event,
    text: normalizeSearchText(joinParts(texts, ' ')),
    referenceId: checkIn ? checkIn.medicationId : event.refId,
  };
}

/** The iOS keyboard types a curly apostrophe where others type a straight one. */
function normalizeSearchText(text: string): string {
  return normalizeText(text).replace(/’/g, "'");
}

/** Caches the documents of one month until its `events` or `checkIns` change. */
function getMonthDocuments(
  events: readonly TimelineEvent[],
  checkIns: readonly CheckIn[]
): SearchDocument[] {
  const cachedIndex = indexesByMonth.get(events);
  if (cachedIndex?.checkIns === checkIns) return cachedIndex.documents;

  const checkInsById = new Map<string | null, CheckIn>(
    checkIns.map(checkIn => [checkIn.id, checkIn])
  );
  const documents = events.map(event => createDocument(event, checkInsById.get(event.refId)));
  indexesByMonth.set(events, { checkIns, documents });
  return documents;
}

/** Kept outside the month indexes, so that editing a medication invalidates none of them. */
function indexReferenceTexts(sources: EntrySources): Map<string | null, string> {
  const textsById = new Map<string | null, string>();
  for (const { id, name } of sources.medications) textsById.set(id, normalizeSearchText(name));
  for (const { id, location, outcome } of sources.appointments)
    textsById.set(id, normalizeSearchText(`${location} ${outcome}`));
  return textsById;
}

/** Returns a function that keeps the events of one month that contain every word of `query`. */
export function createMonthSearch(
  query: string,
  sources: EntrySources
): (monthEvents: readonly TimelineEvent[]) => readonly TimelineEvent[] {
  const terms = normalizeSearchText(query).match(/\S+/g);
  if (!terms) return monthEvents => monthEvents;

  const referenceTexts = indexReferenceTexts(sources);
  const isMatch = ({ text, referenceId }: SearchDocument) =>
    terms.every(term => text.includes(term) || referenceTexts.get(referenceId)?.includes(term));

  return monthEvents => {
    const [firstEvent] = monthEvents;
    if (!firstEvent) return [];
    const checkIns = getMonthRecords(sources.checkIns, getMonthKey(firstEvent.localDate));
    return getMonthDocuments(monthEvents, checkIns)
      .filter(isMatch)
      .map(({ event }) => event);
  };
}
