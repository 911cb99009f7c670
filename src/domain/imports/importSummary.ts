import { SIGNAL_TYPES } from '../samples/healthSample';
import { SIGNAL_LABELS } from '../samples/sampleText';
import type { DateRange } from '../time/localDate';

import { ANSWER_FIELDS, isAnswered, type AnswerField } from './checkInImport';
import type { FileImportPlan } from './fileImportPlan';

export interface ImportSummary {
  /** The number of distinct days that gain a value. */
  dayCount: number;
  dateRange: DateRange;
  /** The number of existing check-ins that gain an answer. */
  updatedCheckInCount: number;
  /** One item for each kind of value that is added. */
  categories: { label: string; dayCount: number }[];
}

const ANSWER_LABELS: Record<AnswerField, string> = {
  flow: SIGNAL_LABELS.menstrual_flow,
  mood: 'Mood',
  symptoms: 'Symptoms',
  note: 'Notes',
};

/** Returns null when the plan adds nothing. */
export function summarizeImport({ changes }: FileImportPlan): ImportSummary | null {
  const { checkIns, samples } = changes;
  const checkInDates = checkIns.flatMap(({ after }) => after?.date ?? []);
  const sampleDates = samples.flatMap(({ after }) => after?.localDate ?? []);
  const dates = [...new Set(checkInDates.concat(sampleDates))].sort();
  const [fromDate] = dates;
  const toDate = dates[dates.length - 1];
  if (!fromDate || !toDate) return null;

  const answerCategories = ANSWER_FIELDS.map(field => ({
    label: ANSWER_LABELS[field],
    dayCount: checkIns.filter(
      ({ before, after }) => isAnswered(after, field) && !isAnswered(before, field)
    ).length,
  }));
  const signalCategories = SIGNAL_TYPES.map(type => ({
    label: SIGNAL_LABELS[type],
    dayCount: samples.filter(({ after }) => after?.type === type).length,
  }));
  return {
    dayCount: dates.length,
    dateRange: { fromDate, toDate },
    updatedCheckInCount: checkIns.filter(({ before }) => before).length,
    categories: [...answerCategories, ...signalCategories].filter(({ dayCount }) => dayCount > 0),
  };
}
