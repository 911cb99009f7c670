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
  return rows.map(row => {
    const medicationId = medicationIds[row[1]];
    if (medicationId === undefined)
      throw new RangeError(`medicationIndex ${row[1]} is outside medicationIds`);
    return {
      id: row[0],
      medicationId,
      date: row[2],
      time: row[3],
      scheduledAt: row[4],
      actionAt: row[5],
      status: row[6],
      amount: row[7],
      updatedAt: row[8] ?? row[5],
    };
  });
}
