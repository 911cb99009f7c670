import type { DoseLog, DoseStatus } from '@/domain/doses/doseLog';
import type { Instant, LocalDate, LocalTime } from '@/domain/time/localDate';

type DoseLogRow = [
  id: string,
  medicationIndex: number,
  date: LocalDate,
  time: LocalTime,
  scheduledAt: Instant | null,
  actionAt: Instant,
  status: DoseStatus,
  amount: number,
  /** Null when it equals `actionAt`. */
  updatedAt: Instant | null,
];

export interface DoseLogTable {
  medicationIds: string[];
  rows: DoseLogRow[];
}

export function encodeDoseLogs(doseLogs: readonly DoseLog[]): DoseLogTable {
  const medicationIds: string[] = [];
  const rows = doseLogs.map((log): DoseLogRow => {
    let medicationIndex = medicationIds.indexOf(log.medicationId);
    if (medicationIndex < 0) medicationIndex = medicationIds.push(log.medicationId) - 1;
    return [
      log.id,
      medicationIndex,
      log.date,
      log.time,
      log.scheduledAt,
      log.actionAt,
      log.status,
      log.amount,
      log.updatedAt === log.actionAt ? null : log.updatedAt,
    ];
  });
  return { medicationIds, rows };
}

export function decodeDoseLogs({ medicationIds, rows }: DoseLogTable): DoseLog[] {
  return rows.map(
    ([id, medicationIndex, date, time, scheduledAt, actionAt, status, amount, updatedAt]) => {
      const medicationId = medicationIds[medicationIndex];
      if (medicationId === undefined)
        throw new RangeError(`medicationIndex ${medicationIndex} is outside medicationIds`);
      return {
        id,
        updatedAt: updatedAt ?? actionAt,
        medicationId,
        date,
        time,
        scheduledAt,
        actionAt,
        status,
        amount,
      };
    }
  );
}
