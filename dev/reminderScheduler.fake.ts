import type { Clock } from '@/services/clock/Clock';
import type { ReminderScheduler } from '@/services/reminders/ReminderScheduler';

export const createFakeReminderScheduler: (clock: Clock) => ReminderScheduler = () => ({
  requestPermission: () => Promise.resolve(),
  cancelAllNotifications: () => Promise.resolve(),
});
