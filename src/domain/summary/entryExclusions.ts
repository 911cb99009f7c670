import type { CheckIn, CheckInAnswers } from '../checkIns/checkIn';
import { getEventSubject, type EventSubject } from '../timeline/eventSubject';
import { createTimelineEntry, type TimelineEntry } from '../timeline/timelineEntry';
import type { TimelineEvent } from '../timeline/timelineEvent';

import type { SectionKey } from './summary';
import type { SummaryContext } from './summaryContext';

/** The section that reports each type of subject as a whole. */
const SECTION_KEYS_BY_SUBJECT_TYPE = new Map<EventSubject['type'], SectionKey>([
  ['lifeStage', 'overview'],
  ['measurement', 'measurements'],
  ['medication', 'changes'],
]);

const SECTION_KEYS_BY_SAMPLE_TYPE = new Map<string, SectionKey>([
  ['body_mass', 'measurements'],
  ['menstrual_flow', 'bleeding'],
]);

/** The check-in fields that each section reports, in their unanswered state. */
const EMPTY_ANSWERS_BY_SECTION_KEY = new Map<SectionKey, Partial<CheckInAnswers>>([
  ['bleeding', { flow: 'na' }],
  [
    'checkIns',
    { mood: null, energy: null, sleep: null, painScore: null, isActivityLimited: false },
  ],
  ['sideEffects', { sideEffects: [] }],
  ['symptoms', { symptoms: [] }],
]);

function redactCheckIn(checkIn: CheckIn, { isSectionIncluded }: SummaryContext): CheckIn {
  let redactedCheckIn = checkIn;
  for (const [sectionKey, emptyAnswers] of EMPTY_ANSWERS_BY_SECTION_KEY) {
    if (!isSectionIncluded(sectionKey)) redactedCheckIn = { ...redactedCheckIn, ...emptyAnswers };
  }
  return redactedCheckIn;
}

/** Removes the data of excluded sections. Returns null when all of `subject` belongs to one. */
function redactSubject(subject: EventSubject, context: SummaryContext): EventSubject | null {
  const isIncluded = (sectionKey: SectionKey | undefined) =>
    sectionKey === undefined || context.isSectionIncluded(sectionKey);

  switch (subject.type) {
    case 'checkIn':
      return { ...subject, checkIn: redactCheckIn(subject.checkIn, context) };
    case 'importedDay': {
      const samples = subject.samples.filter(({ type }) =>
        isIncluded(SECTION_KEYS_BY_SAMPLE_TYPE.get(type))
      );
      return { ...subject, samples };
    }
    default:
      return isIncluded(SECTION_KEYS_BY_SUBJECT_TYPE.get(subject.type)) ? subject : null;
  }
}

function isAboutExcludedMedication(
  { medicationId, title, lines, event }: TimelineEntry,
  { excludedMedicationIds, mentionsExcludedMedication }: SummaryContext
): boolean {
  const isSubjectExcluded =
    medicationId === null
      ? mentionsExcludedMedication(title)
      : excludedMedicationIds.includes(medicationId);
  return isSubjectExcluded || [...lines, ...event.tags].some(mentionsExcludedMedication);
}

/** Resolves `events` without the data of the excluded sections and medications. */
export function listIncludedEntries(
  events: readonly TimelineEvent[],
  context: SummaryContext
): TimelineEntry[] {
  const { sources } = context;
  return events
    .flatMap(event => {
      const subject = redactSubject(getEventSubject(event, sources), context);
      return subject ? createTimelineEntry(event, subject, sources.medications) : [];
    })
    .filter(entry => !isAboutExcludedMedication(entry, context));
}
