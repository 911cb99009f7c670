import { isEqualJson } from '@/utils/json';
import { deduplicateNames, joinParts } from '@/utils/text';

import { EMPTY_ANSWERS, type CheckIn } from '../checkIns/checkIn';
import { createCheckIn, createCheckInEvent, findDailyCheckIn } from '../checkIns/checkInChanges';
import type { ChangeContext } from '../records/changeContext';
import { toInsert, toUpdate, type RecordChange } from '../records/recordChanges';
import type { RecordCollections } from '../records/records';
import type { TimelineEvent } from '../timeline/timelineEvent';

import { calculateDayMood, type MoodRatings } from './moodRatings';
import type { OmissionLog } from './omissions';
import type { ImportedDay } from './parsedImport';

export const ANSWER_FIELDS = ['flow', 'mood', 'symptoms', 'note'] as const;
export type AnswerField = (typeof ANSWER_FIELDS)[number];
type ImportedAnswers = Pick<CheckIn, 'date' | AnswerField>;

export function isAnswered(
  answers: ImportedAnswers | null | undefined,
  field: AnswerField
): boolean {
  return !!answers && !isEqualJson(answers[field], EMPTY_ANSWERS[field]);
}

export function toImportedAnswers(day: ImportedDay, moodRatings: MoodRatings): ImportedAnswers {
  const feelings = deduplicateNames(day.feelings).join(', ');
  const symptomNames = deduplicateNames(day.symptomNames).filter(name => name !== '');
  return {
    date: day.date,
    flow: day.flow,
    mood: calculateDayMood(day.moodLabels, moodRatings),
    symptoms: symptomNames.map(name => ({ name, severity: null })),
    note: joinParts([...new Set(day.notes), feelings && `Feeling: ${feelings}`], '\n').trim(),
  };
}

/** Returns the answers that `checkIn` lacks, and reports each of the others. */
function pickNewAnswers(
  answers: ImportedAnswers,
  checkIn: CheckIn,
  addOmission: OmissionLog['addOmission']
): Partial<CheckIn> {
  let newAnswers: Partial<CheckIn> = {};
  for (const field of ANSWER_FIELDS.filter(name => isAnswered(answers, name))) {
    if (!isAnswered(checkIn, field)) newAnswers = { ...newAnswers, [field]: answers[field] };
    else if (isEqualJson(checkIn[field], answers[field])) addOmission('already_imported');
    else addOmission('existing_answer');
  }
  return newAnswers;
}

/** Creates a daily check-in for each new date, and fills only the blanks of an existing one. */
export function planCheckInImport(
  storedCheckIns: RecordCollections['checkIns'],
  importedAnswers: readonly ImportedAnswers[],
  context: ChangeContext,
  addOmission: OmissionLog['addOmission']
) {
  const checkIns: RecordChange<CheckIn>[] = [];
  const events: RecordChange<TimelineEvent>[] = [];
  for (const answers of importedAnswers) {
    const storedCheckIn = findDailyCheckIn(storedCheckIns, answers.date);
    if (storedCheckIn) {
      const newAnswers = pickNewAnswers(answers, storedCheckIn, addOmission);
      if (Object.keys(newAnswers).length > 0) {
        checkIns.push(toUpdate(storedCheckIn, newAnswers, context.now));
      }
    } else {
      const checkIn = createCheckIn({ ...answers, type: 'daily' }, context);
      checkIns.push(toInsert(checkIn));
      events.push(toInsert(createCheckInEvent(checkIn, context)));
    }
  }
  return { checkIns, events };
}
