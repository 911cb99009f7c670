export interface ReminderScheduler {
  requestPermission: () => Promise<void>;
  /** Cancels every pending and displayed notification. */
  cancelAllNotifications: () => Promise<void>;
}
