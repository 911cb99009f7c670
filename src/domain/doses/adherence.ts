import type { DoseLog } from './doseLog';

interface Adherence {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** Rounded to a whole number; null without scheduled logs. */
  percent: number | null;
}

/** Calculates taken ÷ (taken + skipped + missed). As-needed logs are excluded. */
export function calculateAdherence(doseLogs: readonly DoseLog[]): Adherence {
  const counts = { taken: 0, skipped: 0, missed: 0 };
  for (const log of doseLogs) {
    if (log.scheduledAt !== null) counts[log.status] += 1;
  }
  const totalCount = counts.taken + counts.skipped + counts.missed;
  return {
    takenCount: counts.taken,
    skippedCount: counts.skipped,
    missedCount: counts.missed,
    percent: totalCount === 0 ? null : Math.round((counts.taken / totalCount) * 100),
  };
}
