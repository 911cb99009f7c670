import { toUpdate, type RecordChanges } from '../records/recordChanges';
import type { RecordCollections } from '../records/records';
import type { DateRange } from '../time/localDate';

import type { DoseLog } from './doseLog';
import { findDoseLog } from './unansweredDoses';

/** Consecutive missed logs of one medication. */
export interface MissedDoseRun extends DateRange {
  logs: DoseLog[];
}

const MINIMUM_RUN_LENGTH = 3;

/** Indexes the runs in `logs`, which is sorted newest first, by the id of each run's newest log. */
export function indexMissedDoseRuns(logs: readonly DoseLog[]): Map<string, MissedDoseRun> {
  const entries: [string, MissedDoseRun][] = [];
  let currentRun: MissedDoseRun | null = null;
  for (const log of logs) {
    if (log.status !== 'missed' || log.scheduledAt === null) {
      currentRun = null;
    } else if (currentRun) {
      currentRun.logs.push(log);
      currentRun.fromDate = log.date;
    } else {
      currentRun = { logs: [log], fromDate: log.date, toDate: log.date };
      entries.push([log.id, currentRun]);
    }
  }
  return new Map(entries.filter(([, run]) => run.logs.length >= MINIMUM_RUN_LENGTH));
}

/** Sets each log of `run` that is still missed to taken at `scheduledAt`, or at `now` if earlier. */
export function planMissedRunCorrection(
  doseLogs: RecordCollections['doseLogs'],
  run: MissedDoseRun,
  now: Date
): RecordChanges {
  const nowInstant = now.toISOString();
  return {
    doseLogs: run.logs.flatMap(dose => {
      const log = findDoseLog(doseLogs, dose);
      if (log?.status !== 'missed' || log.scheduledAt === null) return [];
      const actionAt = log.scheduledAt < nowInstant ? log.scheduledAt : nowInstant;
      return toUpdate(log, { status: 'taken', actionAt }, now);
    }),
  };
}
