import { addHours } from 'date-fns/addHours';

import { getNextOccurrenceDate } from '@/domain/reminders/occurrences';
import type { DoseAction } from '@/domain/reminders/reminder';
import type { NotificationText } from '@/domain/reminders/reminderText';
import { combineDateAndTime, toLocalDate, toLocalTime } from '@/domain/time/localDate';
import type { Clock } from '@/services/clock/Clock';
import type {
  NotificationAccess,
  NotificationEvent,
  ReminderNotification,
  ReminderScheduler,
  SystemSettingsPage,
} from '@/services/reminders/ReminderScheduler';

/** iOS keeps the requests that were added last. */
const MAX_SYSTEM_TRIGGERS = 64;

interface Alarm {
  getDueDate: () => Date;
  advanceOneDay: () => void;
}

interface Trigger {
  notification: ReminderNotification;
  /** Null when the trigger is listed as pending but will never fire. */
  alarm: Alarm | null;
}

interface FakeReminderScheduler extends ReminderScheduler {
  access: NotificationAccess;
  /** The result of the permission prompt. */
  grantsPermission: boolean;
  isSchedulingFailing: boolean;
  permissionRequestCount: number;
  openedSettingsPages: SystemSettingsPage[];
  /** The texts passed to `displayNotification`. */
  immediateNotifications: NotificationText[];
  getPendingNotifications: () => ReminderNotification[];
  getDisplayedNotifications: () => ReminderNotification[];
  /** Fires the due alarms. Nothing fires without this call, which models a late alarm. */
  deliverDueNotifications: () => Promise<ReminderNotification[]>;
  /** Presses the displayed notification with `title`, or its `action` button. */
  pressNotification: (title: string, action?: DoseAction) => Promise<void>;
  /** Removes the alarms and leaves their triggers listed, as Android does. */
  forceStopApp: () => void;
}

function createAbsoluteAlarm(fireDate: Date): Alarm {
  let dueDate = fireDate;
  return { getDueDate: () => dueDate, advanceOneDay: () => void (dueDate = addHours(dueDate, 24)) };
}

/** A repeating calendar trigger ignores the date of `fireDate`. */
function createWallClockAlarm(fireDate: Date, repeatsDaily: boolean, clock: Clock): Alarm {
  const time = toLocalTime(fireDate);
  let date = repeatsDaily ? getNextOccurrenceDate(time, clock.getNow()) : toLocalDate(fireDate);
  return {
    getDueDate: () => combineDateAndTime(date, time),
    advanceOneDay: () => void (date = getNextOccurrenceDate(time, clock.getNow())),
  };
}

/** Models notifee on Android. Set `followsWallClock` to model iOS. */
export function createFakeReminderScheduler(clock: Clock): FakeReminderScheduler {
  const triggers = new Map<string, Trigger>();
  const displayed = new Map<string, ReminderNotification>();
  let handleEvent: ((event: NotificationEvent) => Promise<void>) | undefined;

  const runAsync = <Result>(operation: () => Result) => Promise.resolve().then(operation);
  const toSystemNotification = ({ reminder }: ReminderNotification) => ({
    id: reminder.id,
    reminder,
  });
  const isDue = (alarm: Alarm | null) => alarm !== null && alarm.getDueDate() <= clock.getNow();

  function addTrigger(notification: ReminderNotification, isExact: boolean): void {
    const { id, fireAt, repeatsDaily } = notification.reminder;
    const fireDate = new Date(fireAt);
    if (scheduler.isSchedulingFailing) throw new Error(`scheduling trigger ${id} failed`);
    if (fireDate <= clock.getNow()) throw new Error(`fireAt ${fireAt} must be in the future`);

    const alarm = scheduler.followsWallClock
      ? createWallClockAlarm(fireDate, repeatsDaily, clock)
      : createAbsoluteAlarm(fireDate);
    const isDropped = isExact && !scheduler.access.canScheduleExactAlarms;
    triggers.delete(id);
    triggers.set(id, { notification, alarm: isDropped ? null : alarm });
    for (const evictedId of [...triggers.keys()].slice(0, -MAX_SYSTEM_TRIGGERS)) {
      triggers.delete(evictedId);
    }
  }

  function fireTrigger({ notification, alarm }: Trigger): ReminderNotification {
    const { id, repeatsDaily } = notification.reminder;
    while (isDue(alarm)) alarm?.advanceOneDay();
    if (!repeatsDaily) triggers.delete(id);
    const { isAuthorized, isChannelBlocked } = scheduler.access;
    if (isAuthorized && !isChannelBlocked) displayed.set(id, notification);
    return notification;
  }

  const scheduler: FakeReminderScheduler = {
    followsWallClock: false,
    opensAppOnAction: false,
    access: {
      isAuthorized: false,
      isChannelBlocked: false,
      canScheduleExactAlarms: true,
      isBatteryOptimized: false,
    },
    grantsPermission: true,
    isSchedulingFailing: false,
    permissionRequestCount: 0,
    openedSettingsPages: [],
    immediateNotifications: [],

    configureNotifications: () => Promise.resolve(),
    getAccess: () => runAsync(() => ({ ...scheduler.access })),
    requestPermission: () =>
      runAsync(() => {
        scheduler.permissionRequestCount += 1;
        scheduler.access.isAuthorized ||= scheduler.grantsPermission;
      }),
    openSystemSettings: page => runAsync(() => void scheduler.openedSettingsPages.push(page)),
    listPendingNotifications: () =>
      runAsync(() => scheduler.getPendingNotifications().map(toSystemNotification)),
    listDisplayedNotifications: () =>
      runAsync(() => scheduler.getDisplayedNotifications().map(toSystemNotification)),
    scheduleNotification: (notification, { isExact }) =>
      runAsync(() => addTrigger(notification, isExact)),
    displayNotification: text => runAsync(() => void scheduler.immediateNotifications.push(text)),
    cancelPendingNotification: id => runAsync(() => void triggers.delete(id)),
    dismissNotification: id => runAsync(() => void displayed.delete(id)),
    cancelAllNotifications: () =>
      runAsync(() => {
        triggers.clear();
        displayed.clear();
      }),
    setEventHandler: handler => void (handleEvent = handler),

    getPendingNotifications: () => [...triggers.values()].map(({ notification }) => notification),
    getDisplayedNotifications: () => [...displayed.values()],
    deliverDueNotifications: async () => {
      const notifications = [...triggers.values()]
        .filter(({ alarm }) => isDue(alarm))
        .map(fireTrigger);
      for (const { reminder } of notifications)
        await handleEvent?.({ type: 'delivered', reminder });
      return notifications;
    },
    pressNotification: async (title, action) => {
      const reminder = [...displayed.values()].find(other => other.title === title)?.reminder;
      if (!reminder) throw new Error(`no displayed notification has title "${title}"`);
      displayed.delete(reminder.id);
      await handleEvent?.(
        action ? { type: 'actionPressed', reminder, action } : { type: 'pressed' }
      );
    },
    forceStopApp: () => triggers.forEach(trigger => void (trigger.alarm = null)),
  };
  return scheduler;
}
