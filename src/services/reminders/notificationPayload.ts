import type { SystemNotification } from '@/domain/reminders/reconciliation';
import { reminderSchema, type Reminder } from '@/domain/reminders/reminder';

interface NativeNotification {
  id?: string;
  data?: Record<string, unknown>;
}

/** Only string values pass through both systems unchanged. */
export function serializePayload(reminder: Reminder): Record<string, string> {
  return { reminder: JSON.stringify(reminder) };
}

export function parseNotification({ id = '', data }: NativeNotification): SystemNotification {
  try {
    return { id, reminder: reminderSchema.parse(JSON.parse(String(data?.reminder))) };
  } catch {
    return { id, reminder: null };
  }
}
