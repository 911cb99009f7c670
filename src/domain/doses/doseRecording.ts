import { toInsert, type ChangeContext, type RecordChanges } from '../records/recordChanges';
import { toLocalDate, toLocalTime } from '../time/localDate';

import {
  getDoseKey,
  indexScheduledLogs,
  isDoseAnswered,
  type DoseLog,
  type DoseStatus,
} from './doseLog';
import type { ScheduledDose } from './schedule';

export type DoseAnswer = Exclude<DoseStatus, 'missed'>;

const DOUBLE_TAP_INTERVAL_MS = 1000;

export function createDoseLog(
  dose: Pick<DoseLog, keyof ScheduledDose>,
  status: DoseStatus,
  { now, createId }: ChangeContext
): DoseLog {
  const actionAt = now.toISOString();
  return { id: createId(), updatedAt: actionAt, ...dose, actionAt, status };
}

/** Records `status` for each of `doses` that she has not answered yet. Idempotent. */
export function planDoseAnswers(
  doses: readonly ScheduledDose[],
  status: DoseAnswer,
  doseLogs: readonly DoseLog[],
  context: ChangeContext
): RecordChanges {
  const logsByKey = indexScheduledLogs(doseLogs);
  return {
    doseLogs: doses.flatMap(dose => {
      const existingLog = logsByKey.get(getDoseKey(dose));
      if (isDoseAnswered(existingLog)) return [];
      const log = createDoseLog(dose, status, context);
      return existingLog
        ? { before: existingLog, after: { ...log, id: existingLog.id } }
        : toInsert(log);
    }),
  };
}

/** Records an as-needed dose taken now, unless `doseLogs` shows that this is a double tap. */
export function planAsNeededDose(
  medicationId: string,
  amount: number,
  doseLogs: readonly DoseLog[],
  context: ChangeContext
): RecordChanges {
  const isDoubleTap = doseLogs.some(
    log =>
      log.medicationId === medicationId &&
      Math.abs(context.now.getTime() - Date.parse(log.actionAt)) < DOUBLE_TAP_INTERVAL_MS
  );
  if (isDoubleTap) return {};

  const date = toLocalDate(context.now);
  const time = toLocalTime(context.now);
  const dose = { medicationId, date, time, amount, scheduledAt: null };
  return { doseLogs: [toInsert(createDoseLog(dose, 'taken', context))] };
}
