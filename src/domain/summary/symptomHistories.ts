import { compareStrings, groupBy } from '@/utils/collections';
import { normalizeText } from '@/utils/text';

import type { LocalDate } from '../time/localDate';

import type { SummaryContext } from './summaryContext';

export const MAXIMUM_SEVERITY = 3;

export interface SymptomHistory {
  name: string;
  /** The highest severity of each day, oldest first. An unrated symptom has severity 1. */
  days: { date: LocalDate; severity: number }[];
}

/** Lists the symptoms in the range, most frequent first. Names are compared normalised. */
export function listSymptomHistories({
  dailyCheckIns,
  mentionsExcludedMedication,
}: SummaryContext): SymptomHistory[] {
  const occurrences = dailyCheckIns.flatMap(({ date, symptoms }) =>
    symptoms.map(({ name, severity }) => ({ date, name, severity: severity ?? 1 }))
  );
  return [...groupBy(occurrences, ({ name }) => normalizeText(name)).values()]
    .map(group => ({
      name: group[0].name,
      days: [...groupBy(group, ({ date }) => date)].map(([date, dayOccurrences]) => ({
        date,
        severity: Math.max(...dayOccurrences.map(({ severity }) => severity)),
      })),
    }))
    .filter(({ name }) => !mentionsExcludedMedication(name))
    .sort(
      (left, right) => right.days.length - left.days.length || compareStrings(left.name, right.name)
    );
}
