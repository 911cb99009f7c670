import {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
} from '@notifee/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { Reminder } from '@/domain/reminders/reminder';
import { DOSE_REMINDER, notifeeNativeModule as native } from '@tests/support/notifeeNativeModule';

import { createNotifeeScheduler } from '../notifeeScheduler';

jest.mock('@notifee/react-native', () =>
  jest
    .requireActual<{ loadNotifee: () => unknown }>('@tests/support/notifeeNativeModule')
    .loadNotifee()
);
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const scheduler = createNotifeeScheduler();
const isAndroid = Platform.OS === 'android';

/** Returns the arguments that reach the native module, after notifee's own validation. */
async function scheduleReminder(
  overrides: Partial<Reminder> = {},
  { isExact = true, body = 'Body' } = {}
) {
  const reminder = { ...DOSE_REMINDER, ...overrides };
  await scheduler.scheduleNotification({ reminder, title: 'Title', body }, { isExact });
  const [notification, trigger] = native.createTriggerNotification.mock.lastCall ?? [];
  return { notification, trigger };
}

beforeEach(() => jest.clearAllMocks());

describe('configureNotifications', () => {
  it('creates an audible channel on Android only', async () => {
    await scheduler.configureNotifications();

    expect(native.createChannel.mock.calls).toMatchObject(
      isAndroid
        ? [[{ id: 'reminders-v1', sound: 'default', importance: AndroidImportance.HIGH }]]
        : []
    );
  });

  it('registers foreground actions on iOS only', async () => {
    const actions = ['taken', 'skipped', 'snooze'].map(id => ({ id, foreground: true }));

    await scheduler.configureNotifications();

    expect(native.setNotificationCategories.mock.calls).toMatchObject(
      isAndroid ? [] : [[[{ id: 'dose', actions }]]]
    );
  });
});

describe('scheduleNotification', () => {
  it('creates an audible notification with the dose actions', async () => {
    const android = {
      channelId: 'reminders-v1',
      smallIcon: 'notification_icon',
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: [{ title: 'Taken' }, { title: 'Skipped' }, { title: 'Snooze' }],
    };
    const ios = { sound: 'default', categoryId: 'dose' };

    const { notification } = await scheduleReminder();

    expect(notification).toMatchObject(isAndroid ? { android } : { ios });
  });

  it('gives a check-in reminder no actions', async () => {
    const { notification } = await scheduleReminder({ kind: 'checkIn' });

    expect(notification).not.toHaveProperty(isAndroid ? 'android.actions' : 'ios.categoryId');
  });

  it('escapes the body where it is parsed as HTML', async () => {
    const { notification } = await scheduleReminder({}, { body: 'Iron <b> & C' });

    expect(notification).toHaveProperty('body', isAndroid ? 'Iron &lt;b> &amp; C' : 'Iron <b> & C');
  });

  it.each([
    [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('uses an alarm type that fires in Doze when isExact is %s', async (isExact, type) => {
    const { trigger } = await scheduleReminder({}, { isExact });

    expect(trigger).toMatchObject({ alarmManager: { type } });
  });

  it.each([
    [true, RepeatFrequency.DAILY],
    [false, RepeatFrequency.NONE],
  ])(
    'sets the timestamp and frequency when repeatsDaily is %s',
    async (repeatsDaily, repeatFrequency) => {
      const { trigger } = await scheduleReminder({ repeatsDaily });

      expect(trigger).toMatchObject({ timestamp: Date.UTC(2127, 0, 8, 8), repeatFrequency });
    }
  );

  it('rejects a past fireAt instead of throwing synchronously', async () => {
    const reminder = { ...DOSE_REMINDER, fireAt: '2020-01-01T08:00:00.000Z' };

    const result = scheduler.scheduleNotification(
      { reminder, title: '', body: '' },
      { isExact: true }
    );

    await expect(result).rejects.toThrow('must be in the future');
  });
});

describe('listPendingNotifications', () => {
  it('returns the reminder that was scheduled', async () => {
    native.getTriggerNotifications.mockResolvedValueOnce([await scheduleReminder()]);

    expect(await scheduler.listPendingNotifications()).toEqual([
      { id: 'dose/08:00', reminder: DOSE_REMINDER },
    ]);
  });

  it('returns a null reminder for an invalid payload', async () => {
    native.getTriggerNotifications.mockResolvedValueOnce([
      { notification: { id: 'other', data: { reminder: '{' } } },
    ]);

    expect(await scheduler.listPendingNotifications()).toEqual([{ id: 'other', reminder: null }]);
  });
});

describe('getAccess', () => {
  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ] as const)('maps status %s to isAuthorized %s', async (statusName, isAuthorized) => {
    native.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[statusName],
      android: { alarm: AndroidNotificationSetting.ENABLED },
    });

    expect(await scheduler.getAccess()).toMatchObject({ isAuthorized });
  });

  it('reports channel, alarm and battery restrictions on Android only', async () => {
    native.getNotificationSettings.mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting.DISABLED },
    });
    native.isChannelBlocked.mockResolvedValueOnce(true);
    native.isBatteryOptimizationEnabled.mockResolvedValueOnce(true);

    expect(await scheduler.getAccess()).toMatchObject({
      isChannelBlocked: isAndroid,
      canScheduleExactAlarms: !isAndroid,
      isBatteryOptimized: isAndroid,
    });
  });
});

describe('openSystemSettings', () => {
  it.each([
    ['notifications', 'openNotificationSettings', [null]],
    ['channel', 'openNotificationSettings', ['reminders-v1']],
    ['exactAlarms', 'openAlarmPermissionSettings', []],
    ['battery', 'openBatteryOptimizationSettings', []],
  ] as const)(
    'opens the %s page on Android and the app settings on iOS',
    async (page, methodName, args) => {
      await scheduler.openSystemSettings(page);

      expect(native[methodName].mock.calls).toEqual(isAndroid ? [args] : []);
      expect(openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
    }
  );
});
