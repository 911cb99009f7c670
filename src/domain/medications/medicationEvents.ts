import type { ChangeContext } from '../records/changeContext';
import { toInsert, toUpdate, type RecordChanges } from '../records/recordChanges';
import type { RecordCollections } from '../records/records';
import type { DateFormatter } from '../time/dateFormatter';
import { toLocalDate } from '../time/localDate';
import { getCoveredRange } from '../timeline/approximateDate';
import { planEventDeletion } from '../timeline/eventDeletion';
import { listMedicationEvents } from '../timeline/eventQueries';
import {
  createTimelineEvent,
  getEventInstant,
  type TimelineEvent,
} from '../timeline/timelineEvent';

import { toCourseDate } from './courseDates';
import type { Medication } from './medication';
import { listRegimenChanges, type RegimenChange } from './regimenChanges';

/** Event bodies contain times and weekdays, so their rules also need the formatter. */
export interface EventContext extends ChangeContext {
  formatter: DateFormatter;
}

export function createMedicationEvent(
  medication: Medication,
  { date, description }: Pick<RegimenChange, 'date' | 'description'>,
  context: ChangeContext
): TimelineEvent {
  const { id, name } = medication;
  return createTimelineEvent(
    {
      kind: 'medication_change',
      ...toCourseDate(medication, date),
      title: name,
      body: description,
      refId: id,
    },
    context
  );
}

/** One date holds at most one stop and one start, change or resume. */
function isEventOfChange(event: TimelineEvent, { date, kind }: RegimenChange): boolean {
  const isStop = kind === 'stopped';
  const { fromDate, toDate } = getCoveredRange(event);
  return (isStop ? toDate : fromDate) === date && event.body.startsWith('Stopped') === isStop;
}

/** A next-day resume at another amount derives as a dose change; the stop reason must be kept. */
function isPastStopWithReason(event: TimelineEvent, medication: Medication, now: Date): boolean {
  return (
    event.body.startsWith('Stopped: ') &&
    event.localDate <= toLocalDate(now) &&
    medication.regimens.some(({ endDate }) => endDate === getCoveredRange(event).toDate)
  );
}

/** Maps each old change to the new one of its kind on the same date, else to one that moved. */
function matchChanges(
  oldChanges: readonly RegimenChange[],
  newChanges: readonly RegimenChange[]
): Map<RegimenChange, RegimenChange> {
  const matches = new Map<RegimenChange, RegimenChange>();
  const unmatchedChanges = new Set(newChanges);
  for (const requiresSameDate of [true, false]) {
    for (const oldChange of oldChanges.filter(change => !matches.has(change))) {
      const match = [...unmatchedChanges].find(
        ({ kind, date }) =>
          kind === oldChange.kind && (!requiresSameDate || date === oldChange.date)
      );
      if (!match) continue;
      matches.set(oldChange, match);
      unmatchedChanges.delete(match);
    }
  }
  return matches;
}

/**
 * Keeps the timeline consistent with a medication that changes from `before` (null for a new
 * one) to `after`. A corrected event keeps its id, and so its flag and its appointments.
 */
export function planMedicationEvents(
  records: RecordCollections,
  before: Medication | null,
  after: Medication,
  context: EventContext
): RecordChanges {
  const { formatter, now } = context;
  const oldChanges = before ? listRegimenChanges(before, formatter) : [];
  const newChanges = listRegimenChanges(after, formatter);
  const matches = matchChanges(oldChanges, newChanges);
  const matchedChanges = new Set(matches.values());
  const eventChanges = newChanges
    .filter(change => !matchedChanges.has(change))
    .map(change => toInsert(createMedicationEvent(after, change, context)));

  const obsoleteEvents: TimelineEvent[] = [];
  for (const event of before ? listMedicationEvents(records.events, before.id) : []) {
    const oldChange = oldChanges.find(change => isEventOfChange(event, change));
    const newChange = oldChange && matches.get(oldChange);
    if (oldChange && !newChange && !isPastStopWithReason(event, after, now)) {
      obsoleteEvents.push(event);
      continue;
    }
    // After a resume, the event is the only record of the reason for the earlier stop.
    const isEarlierStop =
      newChange?.kind === 'stopped' && newChange !== newChanges[newChanges.length - 1];
    const isDescriptionChanged = newChange && newChange.description !== oldChange.description;
    const body = isDescriptionChanged && !isEarlierStop ? newChange.description : event.body;
    const { localDate, datePrecision } = newChange ? toCourseDate(after, newChange.date) : event;
    const isDateChanged = localDate !== event.localDate || datePrecision !== event.datePrecision;
    const date = isDateChanged ? getEventInstant(localDate, now) : event.date;
    // A restored event can have a title of its own.
    const title = event.title === before?.name ? after.name : event.title;
    if (title !== event.title || body !== event.body || isDateChanged) {
      eventChanges.push(toUpdate(event, { title, body, localDate, datePrecision, date }, now));
    }
  }

  const deletion = planEventDeletion(obsoleteEvents, records.appointments, now);
  return { ...deletion, events: [...deletion.events, ...eventChanges] };
}
