import type { SystemNotification } from '@/domain/reminders/reconciliation';
import type { DoseAction, Reminder } from '@/domain/reminders/reminder';
import type { NotificationText } from '@/domain/reminders/reminderText';

export interface ReminderNotification extends NotificationText {
  reminder: Reminder;
}

export interface NotificationAccess {
  /** Also false before the first permission request. */
  isAuthorized: boolean;
  isChannelBlocked: boolean;
  canScheduleExactAlarms: boolean;
  isBatteryOptimized: boolean;
}

export type SystemSettingsPage = 'notifications' | 'channel' | 'exactAlarms' | 'battery';

export type NotificationEvent =
  | { type: 'pressed' }
  | { type: 'delivered'; reminder: Reminder }
  | { type: 'actionPressed'; reminder: Reminder; action: DoseAction };

export interface ReminderScheduler {
  /** True where triggers are calendar fields (iOS), false where they are instants (Android). */
  followsWallClock: boolean;
  /** Whether Taken, Skipped and Snooze bring the app to the foreground. */
  opensAppOnAction: boolean;
  /** Registers the Android channel and the iOS actions. Idempotent; call it before scheduling. */
  configureNotifications: () => Promise<void>;
  getAccess: () => Promise<NotificationAccess>;
  requestPermission: () => Promise<void>;
  openSystemSettings: (page: SystemSettingsPage) => Promise<void>;
  /** On Android this includes triggers whose alarms the system has removed. */
  listPendingNotifications: () => Promise<SystemNotification[]>;
  listDisplayedNotifications: () => Promise<SystemNotification[]>;
  /**
   * Replaces any trigger with the same id, and rejects when `fireAt` is not in the future. Without
   * `canScheduleExactAlarms`, a trigger with `isExact` is listed as pending but never fires.
   */
  scheduleNotification: (
    notification: ReminderNotification,
    options: { isExact: boolean }
  ) => Promise<void>;
  displayNotification: (text: NotificationText) => Promise<void>;
  cancelPendingNotification: (id: string) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  /** Cancels every pending and displayed notification. */
  cancelAllNotifications: () => Promise<void>;
  /** Sets the handler of foreground and background events. Call it once per process. */
  setEventHandler: (handleEvent: (event: NotificationEvent) => Promise<void>) => void;
}
