import type { CheckIn, Flow, Symptom } from '@/domain/checkIns/checkIn';
import type { Instant, LocalDate } from '@/domain/time/localDate';

export type CheckInRow = [
  id: string,
  type: CheckIn['type'],
  date: LocalDate,
  createdAt: Instant,
  mood: number | null,
  energy: number | null,
  sleep: number | null,
  flow: Flow,
  symptoms: Symptom[],
  painScore: number | null,
  isActivityLimited: boolean,
  medicationId: string | null,
  benefit: number | null,
  sideEffects: string[],
  note: string,
  /** Null when it equals `createdAt`. */
  updatedAt: Instant | null,
];

export function encodeCheckIns(checkIns: readonly CheckIn[]): CheckInRow[] {
  return checkIns.map(checkIn => [
    checkIn.id,
    checkIn.type,
    checkIn.date,
    checkIn.createdAt,
    checkIn.mood,
    checkIn.energy,
    checkIn.sleep,
    checkIn.flow,
    checkIn.symptoms,
    checkIn.painScore,
    checkIn.isActivityLimited,
    checkIn.medicationId,
    checkIn.benefit,
    checkIn.sideEffects,
    checkIn.note,
    checkIn.updatedAt === checkIn.createdAt ? null : checkIn.updatedAt,
  ]);
}

export function decodeCheckIns(rows: readonly CheckInRow[]): CheckIn[] {
  return rows.map(row => ({
    id: row[0],
    type: row[1],
    date: row[2],
    createdAt: row[3],
    mood: row[4],
    energy: row[5],
    sleep: row[6],
    flow: row[7],
    symptoms: row[8],
    painScore: row[9],
    isActivityLimited: row[10],
    medicationId: row[11],
    benefit: row[12],
    sideEffects: row[13],
    note: row[14],
    updatedAt: row[15] ?? row[3],
  }));
}
