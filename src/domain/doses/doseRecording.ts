import type { ChangeContext } from '../records/changeContext';
import { toInsert, type RecordChange, type RecordChanges } from '../records/recordChanges';
import { toLocalDate, toLocalTime } from '../time/localDate';

import type { DoseLog, DoseStatus } from './doseLog';
import type { ScheduledDose } from './schedule';
import {
  findDoseLog,
  listUnansweredDoses,
  type DoseRecords,
  type DoseSlot,
} from './unansweredDoses';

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

/** Records `status` for each unanswered dose of `slot`. Idempotent. */
export function planDoseAnswers(
  records: DoseRecords,
  slot: DoseSlot,
  status: DoseAnswer,
  context: ChangeContext
): RecordChange<DoseLog>[] {
  return listUnansweredDoses(slot, records).map(dose => {
    const log = createDoseLog(dose, status, context);
    const missedLog = findDoseLog(records.doseLogs, dose);
    return missedLog ? { before: missedLog, after: { ...log, id: missedLog.id } } : toInsert(log);
  });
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
