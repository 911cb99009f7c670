import { compareStrings, groupBy } from '@/utils/collections';
import { calculateExtent } from '@/utils/statistics';
import { normalizeText } from '@/utils/text';

import type { CheckIn, Symptom } from '../checkIns/checkIn';
import type { LocalDate } from '../time/localDate';

export const MAXIMUM_SEVERITY = 3;

export interface SymptomHistory {
  /** The normalised name. */
  key: string;
  name: string;
  /** Oldest first. `severity` is null on a day that was imported without one. */
  days: { date: LocalDate; severity: number | null }[];
}

function getHighestSeverity(symptoms: readonly Symptom[]): number | null {
  return calculateExtent(symptoms.flatMap(({ severity }) => severity ?? []))?.maximum ?? null;
}

/** Lists the symptoms of `dailyCheckIns`, most frequent first, for both Trends and the summary. */
export function listSymptomHistories(dailyCheckIns: readonly CheckIn[]): SymptomHistory[] {
  const occurrences = dailyCheckIns.flatMap(({ date, symptoms }) =>
    symptoms.map(symptom => ({ date, ...symptom }))
  );
  return [...groupBy(occurrences, ({ name }) => normalizeText(name))]
    .map(([key, group]) => ({
      key,
      name: group[0].name,
      days: [...groupBy(group, ({ date }) => date)].map(([date, dayOccurrences]) => ({
        date,
        severity: getHighestSeverity(dayOccurrences),
      })),
    }))
    .sort(
      (left, right) => right.days.length - left.days.length || compareStrings(left.key, right.key)
    );
}
