import type { ChangeContext } from '../records/changeContext';
import { toDelete, toInsert, toUpdate, type RecordChanges } from '../records/recordChanges';
import { checkInsAdapter, type RecordCollections } from '../records/records';
import type { LocalDate } from '../time/localDate';
import { planEventDeletion } from '../timeline/eventDeletion';
import { listReferringEvents } from '../timeline/eventQueries';
import {
  createTimelineEvent,
  getEventInstant,
  type TimelineEvent,
} from '../timeline/timelineEvent';

import { EMPTY_ANSWERS, type CheckIn, type CheckInAnswers } from './checkIn';

export type CheckInFields = Pick<CheckIn, 'type' | 'date'> & Partial<CheckInAnswers>;

export function findDailyCheckIn(
  checkIns: RecordCollections['checkIns'],
  date: LocalDate
): CheckIn | undefined {
  return checkInsAdapter.listOnDate(checkIns, date).find(checkIn => checkIn.type === 'daily');
}

export function createCheckIn(fields: CheckInFields, { now, createId }: ChangeContext): CheckIn {
  const createdAt = now.toISOString();
  return { id: createId(), createdAt, updatedAt: createdAt, ...EMPTY_ANSWERS, ...fields };
}

/** The event holds no answers: the timeline reads them from the check-in through `refId`. */
export function createCheckInEvent(checkIn: CheckIn, context: ChangeContext): TimelineEvent {
  const title = checkIn.type === 'daily' ? 'Daily check-in' : 'Product check-in';
  return createTimelineEvent(
    { kind: 'checkin', localDate: checkIn.date, title, refId: checkIn.id },
    context
  );
}

/** Inserts a check-in with its event, or updates `existingCheckIn` and the date of its event. */
export function planCheckInSave(
  records: RecordCollections,
  existingCheckIn: CheckIn | undefined,
  fields: CheckInFields,
  context: ChangeContext
): RecordChanges {
  if (!existingCheckIn) {
    const checkIn = createCheckIn(fields, context);
    return {
      checkIns: [toInsert(checkIn)],
      events: [toInsert(createCheckInEvent(checkIn, context))],
    };
  }
  const { now } = context;
  const eventDates = { localDate: fields.date, date: getEventInstant(fields.date, now) };
  const movedEvents =
    fields.date === existingCheckIn.date
      ? []
      : listReferringEvents(records.events, existingCheckIn.id, existingCheckIn.date);
  return {
    checkIns: [toUpdate(existingCheckIn, fields, now)],
    events: movedEvents.map(event => toUpdate(event, eventDates, now)),
  };
}

export function planCheckInDeletion(
  records: RecordCollections,
  checkIn: CheckIn,
  now: Date
): RecordChanges {
  const events = listReferringEvents(records.events, checkIn.id, checkIn.date);
  return { checkIns: [toDelete(checkIn)], ...planEventDeletion(events, records.appointments, now) };
}
