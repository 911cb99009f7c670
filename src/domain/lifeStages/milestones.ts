import { compareStrings } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import type { Medication } from '../medications/medication';
import { createMonthlyQuery } from '../records/monthlyQuery';
import { type RecordCollections } from '../records/records';
import type { EntrySources } from '../timeline/entrySources';
import { compareEvents } from '../timeline/eventOrder';
import { listReferringEvents } from '../timeline/eventQueries';
import { resolveTimelineEntry } from '../timeline/timelineEntry';
import type { TimelineEvent } from '../timeline/timelineEvent';

import type { StagedDate } from './lifeStages';
import { listMedicationCourses, type DateSpan } from './medicationCourses';

/** A line of the Life view: a flagged entry, a note or a medication course. */
export interface Milestone extends StagedDate {
  key: string;
  title: string;
  /** Undefined for a course whose start has no event. */
  eventId: string | undefined;
  course: DateSpan | null;
  isFlagged: boolean;
  /** A section that cannot show every milestone shows those with the highest priority. */
  priority: number;
}

/** A note dated by month or year is retrospective, so it ranks above a note dated by day. */
const PRIORITIES = { flaggedNote: 4, approximateNote: 3, course: 2, flaggedEntry: 1, note: 0 };

function isStandaloneNote(event: TimelineEvent): boolean {
  return event.kind === 'note' && event.refId === null;
}

function getEventPriority(event: TimelineEvent): number {
  if (!isStandaloneNote(event)) return PRIORITIES.flaggedEntry;
  if (event.flagged) return PRIORITIES.flaggedNote;
  return event.datePrecision === 'day' ? PRIORITIES.note : PRIORITIES.approximateNote;
}

const listMilestoneEvents = createMonthlyQuery<TimelineEvent, TimelineEvent>(events =>
  events
    .filter(event => !event.startsLifeStage && (event.flagged || isStandaloneNote(event)))
    .sort(compareEvents)
);

/** A title such as "Daily check-in" is generic, so the entry's first line is appended. */
function getMilestoneTitle(event: TimelineEvent, sources: EntrySources): string {
  if (isStandaloneNote(event)) return event.title;
  const { title, lines } = resolveTimelineEntry(event, sources);
  return joinParts([title, lines[0]], ': ');
}

function createEventMilestone(event: TimelineEvent, sources: EntrySources): Milestone {
  return {
    key: event.id,
    title: getMilestoneTitle(event, sources),
    localDate: event.localDate,
    datePrecision: event.datePrecision,
    lifeStage: event.lifeStage,
    eventId: event.id,
    course: null,
    isFlagged: event.flagged,
    priority: getEventPriority(event),
  };
}

function listCourseMilestones(
  medication: Medication,
  events: RecordCollections['events']
): Milestone[] {
  return listMedicationCourses(medication).map(course => {
    const [startEvent] = listReferringEvents(events, medication.id, course.startDate);
    return {
      key: `${medication.id} ${course.startDate}`,
      title: medication.name,
      localDate: course.startDate,
      datePrecision: 'day',
      lifeStage: null,
      eventId: startEvent?.id,
      course,
      isFlagged: startEvent?.flagged ?? false,
      priority: PRIORITIES.course,
    };
  });
}

/** Lists the milestones newest first. A course replaces the event that starts it. */
export function listMilestones(
  events: RecordCollections['events'],
  sources: EntrySources
): Milestone[] {
  const courses = sources.medications.flatMap(medication =>
    listCourseMilestones(medication, events)
  );
  const courseEventIds = new Set(courses.map(({ eventId }) => eventId));
  return listMilestoneEvents(events)
    .filter(({ id }) => !courseEventIds.has(id))
    .map(event => createEventMilestone(event, sources))
    .concat(courses)
    .sort((left, right) => compareStrings(left.localDate, right.localDate))
    .reverse();
}

/** Keeps the `limit` milestones with the highest priority, in their original order. */
export function limitMilestones(milestones: readonly Milestone[], limit: number): Milestone[] {
  const topMilestones = new Set(
    [...milestones].sort((left, right) => right.priority - left.priority).slice(0, limit)
  );
  return milestones.filter(milestone => topMilestones.has(milestone));
}
