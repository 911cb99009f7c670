import { z } from 'zod';

import { baseRecordSchema, idSchema } from '../records/baseRecord';
import { instantSchema, localDateSchema, localTimeSchema } from '../time/timeSchemas';

/** An as-needed dose has a null `scheduledAt`; its `date` and `time` are when it was taken. */
export const doseLogSchema = baseRecordSchema.extend({
  medicationId: idSchema,
  date: localDateSchema,
  time: localTimeSchema,
  scheduledAt: instantSchema.nullable(),
  actionAt: instantSchema,
  status: z.enum(['taken', 'skipped', 'missed']),
  amount: z.number().nonnegative(),
});

export type DoseLog = z.infer<typeof doseLogSchema>;
export type DoseStatus = DoseLog['status'];

/** A scheduled dose is identified by its wall-clock slot, so travel cannot duplicate it. */
export function getDoseKey(dose: Pick<DoseLog, 'medicationId' | 'date' | 'time'>): string {
  return `${dose.date} ${dose.time} ${dose.medicationId}`;
}

/** Indexes the logs of scheduled doses by `getDoseKey`. As-needed logs are left out. */
export function indexScheduledLogs(doseLogs: readonly DoseLog[]): Map<string, DoseLog> {
  return new Map(
    doseLogs.filter(log => log.scheduledAt !== null).map(log => [getDoseKey(log), log])
  );
}

/** The app writes missed logs, so the user can still answer a missed dose. */
export function isDoseAnswered(log: DoseLog | undefined): boolean {
  return log !== undefined && log.status !== 'missed';
}
