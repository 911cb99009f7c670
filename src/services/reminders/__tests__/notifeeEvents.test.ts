import notifee, { EventType } from '@notifee/react-native';

import { DOSE_REMINDER as reminder } from '@tests/support/notifeeNativeModule';

import { createNotifeeScheduler } from '../notifeeScheduler';
import { serializePayload } from '../notificationPayload';
import type { NotificationEvent } from '../ReminderScheduler';

jest.mock('@notifee/react-native', () =>
  jest
    .requireActual<{ loadNotifee: () => unknown }>('@tests/support/notifeeNativeModule')
    .loadNotifee()
);

describe.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('events from %s', methodName => {
  /** Emits one notifee event and returns the events that reach the handler. */
  async function emitEvent(type: EventType, actionId = 'default'): Promise<NotificationEvent[]> {
    const events: NotificationEvent[] = [];
    const registerObserver = jest.spyOn(notifee, methodName);
    createNotifeeScheduler().setEventHandler(event => Promise.resolve(void events.push(event)));

    const notification = { id: reminder.id, data: serializePayload(reminder) };
    await registerObserver.mock.lastCall?.[0]({
      type,
      detail: { notification, pressAction: { id: actionId } },
    });
    return events;
  }

  it.each(['taken', 'skipped', 'snooze'])(
    'passes on the %s action with its reminder',
    async action => {
      expect(await emitEvent(EventType.ACTION_PRESS, action)).toEqual([
        { type: 'actionPressed', reminder, action },
      ]);
    }
  );

  it('forwards a press', async () => {
    expect(await emitEvent(EventType.PRESS)).toEqual([{ type: 'pressed' }]);
  });

  it('forwards a delivery', async () => {
    expect(await emitEvent(EventType.DELIVERED)).toEqual([{ type: 'delivered', reminder }]);
  });

  it('ignores a dismissed notification', async () => {
    expect(await emitEvent(EventType.DISMISSED)).toEqual([]);
  });

  it('ignores the creation of a trigger', async () => {
    expect(await emitEvent(EventType.TRIGGER_NOTIFICATION_CREATED)).toEqual([]);
  });

  it('ignores an unknown action', async () => {
    expect(await emitEvent(EventType.ACTION_PRESS, 'reply')).toEqual([]);
  });
});
