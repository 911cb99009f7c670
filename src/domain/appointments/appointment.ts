import { z } from 'zod';

import { baseRecordSchema, idSchema } from '../records/baseRecord';
import { toLocalDate, type LocalDate } from '../time/localDate';
import { instantSchema } from '../time/timeSchemas';

export const appointmentSchema = baseRecordSchema.extend({
  at: instantSchema,
  clinicianType: z.string(),
  location: z.string(),
  questions: z.array(z.string()),
  /** The timeline events to bring up. */
  eventIds: z.array(idSchema),
  outcome: z.string(),
  status: z.enum(['planned', 'done', 'cancelled']),
  /** Whether a reminder fires on the day before `at`. */
  reminderOn: z.boolean(),
});

export type Appointment = z.infer<typeof appointmentSchema>;

/** Returns the calendar day of `at` in the device's time zone. */
export function getAppointmentDate({ at }: Pick<Appointment, 'at'>): LocalDate {
  return toLocalDate(new Date(at));
}
