import type { ReminderScheduler } from './ReminderScheduler';

export function createNotifeeScheduler(): ReminderScheduler {
  return {
    requestPermission: () => Promise.resolve(),
    cancelAllNotifications: () => Promise.resolve(),
  };
}
