import type { Clock } from '@/services/clock/Clock';
import type { ReminderScheduler } from '@/services/reminders/ReminderScheduler';

import { createFakeReminderScheduler } from '../reminderScheduler.fake';

export function createPreviewReminderScheduler(clock: Clock): ReminderScheduler {
  return createFakeReminderScheduler(clock);
}
