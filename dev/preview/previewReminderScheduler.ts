import type { Clock } from '@/services/clock/Clock';
import type { ReminderScheduler } from '@/services/reminders/ReminderScheduler';

import { createFakeReminderScheduler } from '../reminderScheduler.fake';

import { showMessage, showSystemSettingsMessage } from './previewDialogs';
import { getQueryParameter } from './queryString';

const DELIVERY_INTERVAL_MS = 1000;

/**
 * The `notifications` query parameter selects a restriction: `denied`, `blocked` or `inexact`.
 * Only the test reminder is shown, as a dialog.
 */
export function createPreviewReminderScheduler(clock: Clock): ReminderScheduler {
  const mode = getQueryParameter('notifications');
  const scheduler = createFakeReminderScheduler(clock);
  scheduler.grantsPermission = mode !== 'denied';
  scheduler.access = {
    isAuthorized: mode !== 'denied',
    isChannelBlocked: mode === 'blocked',
    canScheduleExactAlarms: mode !== 'inexact',
    isBatteryOptimized: mode === 'inexact',
  };

  async function deliverNotifications(): Promise<void> {
    for (const { reminder, title, body } of await scheduler.deliverDueNotifications()) {
      if (reminder.kind === 'test') await showMessage(title, body);
    }
  }
  setInterval(() => void deliverNotifications(), DELIVERY_INTERVAL_MS);

  return {
    ...scheduler,
    openSystemSettings: showSystemSettingsMessage,
  };
}
