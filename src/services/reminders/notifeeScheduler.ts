import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { hasDoseActions, type DoseAction, type Reminder } from '@/domain/reminders/reminder';
import type { NotificationText } from '@/domain/reminders/reminderText';

import { parseNotification, serializePayload } from './notificationPayload';
import type {
  NotificationAccess,
  NotificationEvent,
  ReminderScheduler,
  SystemSettingsPage,
} from './ReminderScheduler';

/** Versioned, because the app cannot change the sound or importance of an existing channel. */
const CHANNEL_ID = 'reminders-v1';
const DOSE_CATEGORY_ID = 'dose';

const DOSE_ACTIONS: readonly { id: DoseAction; title: string }[] = [
  { id: 'taken', title: 'Taken' },
  { id: 'skipped', title: 'Skipped' },
  { id: 'snooze', title: 'Snooze' },
];

async function configureNotifications(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Under the iOS scene lifecycle, a background action on a terminated app may start no JavaScript.
  const actions = DOSE_ACTIONS.map(action => ({ ...action, foreground: true }));
  await notifee.setNotificationCategories([{ id: DOSE_CATEGORY_ID, actions }]);
}

async function getAccess(): Promise<NotificationAccess> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    isAuthorized: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    isChannelBlocked: await notifee.isChannelBlocked(CHANNEL_ID),
    canScheduleExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
  };
}

function openSystemSettings(page: SystemSettingsPage): Promise<void> {
  if (Platform.OS === 'ios') return openSettings();
  switch (page) {
    case 'notifications':
      return notifee.openNotificationSettings();
    case 'channel':
      return notifee.openNotificationSettings(CHANNEL_ID);
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'battery':
      return notifee.openBatteryOptimizationSettings();
  }
}

function buildNotification({ title, body }: NotificationText, hasActions: boolean): Notification {
  const actions = DOSE_ACTIONS.map(action => ({
    title: action.title,
    pressAction: { id: action.id },
  }));
  return {
    title,
    // On Android, notifee parses the text as HTML, and `body` can contain user input.
    body: Platform.OS === 'android' ? body.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      ...(hasActions && { actions }),
    },
    ios: { sound: 'default', ...(hasActions && { categoryId: DOSE_CATEGORY_ID }) },
  };
}

function buildTrigger({ fireAt, repeatsDaily }: Reminder, isExact: boolean): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.parse(fireAt),
    repeatFrequency: repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
    alarmManager: {
      type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}

/** Returns null for other events, such as the one that creating a trigger emits. */
function toNotificationEvent({ type, detail }: Event): NotificationEvent | null {
  if (type === EventType.PRESS) return { type: 'pressed' };
  if (type !== EventType.DELIVERED && type !== EventType.ACTION_PRESS) return null;

  const { reminder } = parseNotification(detail.notification ?? {});
  if (!reminder) return null;
  if (type === EventType.DELIVERED) return { type: 'delivered', reminder };
  const action = DOSE_ACTIONS.find(({ id }) => id === detail.pressAction?.id);
  return action ? { type: 'actionPressed', reminder, action: action.id } : null;
}

export function createNotifeeScheduler(): ReminderScheduler {
  return {
    followsWallClock: Platform.OS === 'ios',
    opensAppOnAction: Platform.OS === 'ios',
    configureNotifications,
    getAccess,
    openSystemSettings,
    requestPermission: async () => {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    },
    listPendingNotifications: async () =>
      (await notifee.getTriggerNotifications()).map(entry => parseNotification(entry.notification)),
    listDisplayedNotifications: async () =>
      (await notifee.getDisplayedNotifications()).map(entry =>
        parseNotification(entry.notification)
      ),
    // `async` turns notifee's synchronous validation errors into rejections.
    scheduleNotification: async ({ reminder, ...text }, { isExact }) => {
      await notifee.createTriggerNotification(
        {
          ...buildNotification(text, hasDoseActions(reminder)),
          id: reminder.id,
          data: serializePayload(reminder),
        },
        buildTrigger(reminder, isExact)
      );
    },
    displayNotification: async text => {
      await notifee.displayNotification(buildNotification(text, false));
    },
    cancelPendingNotification: id => notifee.cancelTriggerNotification(id),
    dismissNotification: id => notifee.cancelDisplayedNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    setEventHandler: handleEvent => {
      const handleNotifeeEvent = async (notifeeEvent: Event) => {
        const event = toNotificationEvent(notifeeEvent);
        if (event) await handleEvent(event);
      };
      notifee.onBackgroundEvent(handleNotifeeEvent);
      notifee.onForegroundEvent(notifeeEvent => void handleNotifeeEvent(notifeeEvent));
    },
  };
}
