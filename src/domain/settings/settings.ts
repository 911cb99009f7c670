import { z } from 'zod';

import { SIGNAL_TYPES } from '../samples/healthSample';
import { instantSchema, localTimeSchema } from '../time/timeSchemas';

/** The format version of stored data and of backup files. */
export const SCHEMA_VERSION = 1;

export const settingsSchema = z.object({
  schemaVersion: z.int().positive(),
  disclaimerAcceptedAt: instantSchema.nullable(),
  remindersEnabled: z.boolean(),
  showsNamesInReminders: z.boolean(),
  /** Null while the daily check-in reminder is off. */
  checkInReminderTime: localTimeSchema.nullable(),
  autoImport: z.boolean(),
  autoImportTypes: z.array(z.enum(SIGNAL_TYPES)),
  lastImportAt: instantSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: SCHEMA_VERSION,
  disclaimerAcceptedAt: null,
  remindersEnabled: true,
  showsNamesInReminders: false,
  checkInReminderTime: null,
  autoImport: false,
  autoImportTypes: [...SIGNAL_TYPES],
  lastImportAt: null,
};
