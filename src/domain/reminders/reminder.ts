import { z } from 'zod';

import { compareStrings } from '@/utils/collections';

import type { DoseSlot } from '../doses/unansweredDoses';
import { idSchema } from '../records/baseRecord';
import { toLocalDate, toLocalTime, type Instant } from '../time/localDate';
import { instantSchema, localDateSchema, localTimeSchema } from '../time/timeSchemas';

/** Shared by all kinds of reminder. iOS holds 64 pending notifications. */
export const MAX_PENDING_REMINDERS = 60;

/** How long after its time an inexact Android alarm may still arrive. */
export const MAX_DELIVERY_DELAY_HOURS = 2;

/** A reminder is serialised into its notification's payload, and validated when it is parsed. */
export const reminderSchema = z.object({
  id: idSchema,
  kind: z.enum(['dose', 'snooze', 'checkIn', 'appointment', 'experiment', 'openApp', 'test']),
  /** The first occurrence, when `repeatsDaily` is true. */
  fireAt: instantSchema,
  repeatsDaily: z.boolean(),
  /** `date` and `time` are those of the dose, appointment or prompt, which `fireAt` need not be. */
  date: localDateSchema,
  time: localTimeSchema,
  /** The ids of the medications, appointment or experiment, according to `kind`. */
  recordIds: z.array(idSchema),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderKind = Reminder['kind'];
export type DoseAction = 'taken' | 'skipped' | 'snooze';

export function hasDoseActions({ kind }: Reminder): boolean {
  return kind === 'dose' || kind === 'snooze';
}

export function getDoseSlot({ recordIds, date, time }: Reminder): DoseSlot {
  return { medicationIds: recordIds, date, time };
}

/** iOS fires on the whole second. A later `fireAt` would be scheduled again after its delivery. */
export function toFireAt(date: Date): Instant {
  return new Date(date.getTime() - date.getUTCMilliseconds()).toISOString();
}

export function sortByFireAt<Item extends { fireAt: Instant }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => compareStrings(left.fireAt, right.fireAt));
}

/** Creates a reminder that refers to no record. At most one of each `kind` is pending. */
export function createStandaloneReminder(kind: 'openApp' | 'test', fireAt: Instant): Reminder {
  const date = toLocalDate(new Date(fireAt));
  const time = toLocalTime(new Date(fireAt));
  return { id: kind, kind, fireAt, repeatsDaily: false, date, time, recordIds: [] };
}
