import { UNSAVED_ANSWER_TEXT } from '@/domain/reminders/reminderText';
import type { Services } from '@/services/Services';

import type { StoreLoader } from './storeLoader';
import { applyNotificationEvent } from './thunks/notificationThunks';
import { reconcileReminders } from './thunks/reconciliationThunks';

/**
 * Handles notification events with or without a mounted UI. The system may end the process once the
 * handler resolves, so it awaits both the write and the reconciliation.
 */
export function registerNotificationHandler(
  { reminderScheduler }: Services,
  loadStore: StoreLoader
): void {
  reminderScheduler.setEventHandler(async event => {
    const store = await loadStore().catch(() => null);
    const isSaved = store !== null && (await store.dispatch(applyNotificationEvent(event)));
    if (event.type === 'actionPressed' && !isSaved) {
      await reminderScheduler.displayNotification(UNSAVED_ANSWER_TEXT);
    }
    await store?.dispatch(reconcileReminders());
  });
}
