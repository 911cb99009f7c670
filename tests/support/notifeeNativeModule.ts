import { NativeModules } from 'react-native';

import type { Reminder } from '@/domain/reminders/reminder';

/** notifee compares a trigger with the real clock, so this one is a century ahead. */
export const DOSE_REMINDER: Reminder = {
  id: 'dose/08:00',
  kind: 'dose',
  fireAt: '2127-01-08T08:00:00.000Z',
  repeatsDaily: true,
  date: '2127-01-08',
  time: '08:00',
  recordIds: ['medication-1'],
};

const createNativeMethod = () => jest.fn<Promise<unknown>, unknown[]>(() => Promise.resolve());

export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: createNativeMethod(),
  createTriggerNotification: createNativeMethod(),
  getNotificationSettings: createNativeMethod(),
  getTriggerNotifications: createNativeMethod(),
  isBatteryOptimizationEnabled: createNativeMethod(),
  isChannelBlocked: createNativeMethod(),
  openAlarmPermissionSettings: createNativeMethod(),
  openBatteryOptimizationSettings: createNativeMethod(),
  openNotificationSettings: createNativeMethod(),
  setNotificationCategories: createNativeMethod(),
};

/** Loads notifee's real JavaScript, validators included, on top of `notifeeNativeModule`. */
export function loadNotifee(): unknown {
  NativeModules.NotifeeApiModule = notifeeNativeModule;
  return jest.requireActual('@notifee/react-native');
}
