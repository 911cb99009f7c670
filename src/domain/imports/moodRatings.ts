import { groupBy } from '@/utils/collections';
import { calculateMean } from '@/utils/statistics';

import type { ParsedImport } from './parsedImport';

/** Maps a custom mood label to a rating from 1 to 5. A null or absent rating omits the mood. */
export type MoodRatings = ReadonlyMap<string, number | null>;

export interface CustomMood {
  label: string;
  entryCount: number;
}

const DAYLIO_DEFAULT_RATINGS: MoodRatings = new Map([
  ['awful', 1],
  ['bad', 2],
  ['meh', 3],
  ['good', 4],
  ['rad', 5],
]);

/** Lists the moods without a default rating, most frequent first. */
export function listCustomMoods({ days }: ParsedImport): CustomMood[] {
  const labels = days.flatMap(day => day.moodLabels);
  const customLabels = labels.filter(label => !DAYLIO_DEFAULT_RATINGS.has(label));
  return Array.from(
    groupBy(customLabels, label => label),
    ([label, entries]) => ({ label, entryCount: entries.length })
  ).sort((left, right) => right.entryCount - left.entryCount);
}

export function getMoodRating(label: string, moodRatings: MoodRatings): number | null {
  return moodRatings.get(label) ?? DAYLIO_DEFAULT_RATINGS.get(label) ?? null;
}

/** Returns the rounded mean of the `labels` that have a rating, or null when none has. */
export function calculateDayMood(
  labels: readonly string[],
  moodRatings: MoodRatings
): number | null {
  const mean = calculateMean(labels.flatMap(label => getMoodRating(label, moodRatings) ?? []));
  return mean === null ? null : Math.round(mean);
}
