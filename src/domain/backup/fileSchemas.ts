import { z } from 'zod';

import { appointmentSchema } from '../appointments/appointment';
import { checkInSchema } from '../checkIns/checkIn';
import { doseLogSchema } from '../doses/doseLog';
import { experimentSchema } from '../experiments/experiment';
import type { CollectionName, RecordTypes } from '../records/records';
import { getDatingBound, healthSampleSchema } from '../samples/healthSample';
import { DEFAULT_SETTINGS, settingsSchema } from '../settings/settings';
import {
  MAXIMUM_DATE,
  MINIMUM_DATE,
  toLocalDate,
  toLocalTime,
  type Instant,
  type LocalDate,
} from '../time/localDate';
import { instantSchema, localDateSchema } from '../time/timeSchemas';
import { timelineEventSchema } from '../timeline/timelineEvent';

import { createMedicationFileSchema } from './medicationFileSchema';

// Each schema here is a record schema whose optional fields take the defaults listed in
// docs/backup-format.md.

type RecordFileSchemas = { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> };

export const settingsFileSchema = settingsSchema
  .partial({ showsNamesInReminders: true, checkInReminderTime: true, autoImportTypes: true })
  .transform(settings => ({ ...DEFAULT_SETTINGS, ...settings }));

/** `z.array` would visit every record in one blocking call. */
const unparsedRecordsSchema = z.custom<unknown[]>(Array.isArray, {
  params: { problem: 'is missing or is not a list' },
});

export const envelopeSchema = z.object({
  schemaVersion: z.int(),
  exportedAt: instantSchema.refine(instant => instant > MINIMUM_DATE && instant < MAXIMUM_DATE),
  settings: settingsFileSchema,
  checkIns: unparsedRecordsSchema,
  medications: unparsedRecordsSchema,
  doseLogs: unparsedRecordsSchema,
  events: unparsedRecordsSchema,
  appointments: unparsedRecordsSchema,
  samples: unparsedRecordsSchema,
  experiments: unparsedRecordsSchema,
});

/** Returns the day of `instant` in the device's time zone, and reports one that is out of range. */
function deriveLocalDate(instant: Instant, context: z.RefinementCtx): LocalDate {
  const date = toLocalDate(new Date(instant));
  if (!localDateSchema.safeParse(date).success)
    context.addIssue({ code: 'custom', path: ['date'] });
  return date;
}

export function createRecordFileSchemas(exportedAt: Instant): RecordFileSchemas {
  return {
    checkIns: checkInSchema
      .partial({ updatedAt: true, painScore: true, isActivityLimited: true })
      .transform(checkIn => ({
        ...checkIn,
        updatedAt: checkIn.updatedAt ?? checkIn.createdAt,
        painScore: checkIn.painScore ?? null,
        isActivityLimited: checkIn.isActivityLimited ?? false,
      })),
    medications: createMedicationFileSchema(exportedAt),
    doseLogs: doseLogSchema
      .partial({ updatedAt: true, date: true, time: true })
      .transform((log, context) => ({
        ...log,
        updatedAt: log.updatedAt ?? log.actionAt,
        date: log.date ?? deriveLocalDate(log.scheduledAt ?? log.actionAt, context),
        time: log.time ?? toLocalTime(new Date(log.scheduledAt ?? log.actionAt)),
      })),
    events: timelineEventSchema
      .partial({ updatedAt: true, localDate: true, datePrecision: true, startsLifeStage: true })
      .transform((event, context) => ({
        ...event,
        updatedAt: event.updatedAt ?? exportedAt,
        localDate: event.localDate ?? deriveLocalDate(event.date, context),
        datePrecision: event.datePrecision ?? 'day',
        startsLifeStage: event.startsLifeStage ?? false,
      })),
    appointments: appointmentSchema
      .partial({ updatedAt: true, reminderOn: true })
      .transform(appointment => ({
        ...appointment,
        updatedAt: appointment.updatedAt ?? exportedAt,
        reminderOn: appointment.reminderOn ?? false,
      })),
    samples: healthSampleSchema
      .partial({ updatedAt: true, localDate: true })
      .transform((sample, context) => ({
        ...sample,
        updatedAt: sample.updatedAt ?? exportedAt,
        localDate:
          sample.localDate ??
          deriveLocalDate(getDatingBound(sample.type, sample.start, sample.end), context),
      })),
    experiments: experimentSchema
      .partial({ updatedAt: true, medicationId: true })
      .transform(experiment => ({
        ...experiment,
        updatedAt: experiment.updatedAt ?? exportedAt,
        medicationId: experiment.medicationId ?? null,
      })),
  };
}
