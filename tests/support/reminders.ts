import type { RecordArrays } from '@/domain/records/records';
import type { ReminderSources } from '@/domain/reminders/reminderPlan';
import { handleAppOpen } from '@/store/thunks/lifecycleThunks';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import type { FakeServices } from '@dev/services.fake';

import { buildCollections } from './builders';
import { openStore, type StoreOptions } from './openStore';

export function buildReminderSources(
  records: Partial<RecordArrays> = {},
  overrides: Partial<ReminderSources> = {}
): ReminderSources {
  return {
    ...buildCollections(records),
    remindersEnabled: true,
    showsNamesInReminders: false,
    checkInReminderTime: null,
    snoozes: [],
    testReminderAt: null,
    isPro: false,
    ...overrides,
  };
}

export function listPendingIds({ reminderScheduler }: FakeServices): string[] {
  return reminderScheduler
    .getPendingNotifications()
    .map(({ reminder }) => reminder.id)
    .sort();
}

/** Moves the clock to `now`, fires the due alarms and returns their notifications' titles. */
export async function deliverNotifications(services: FakeServices, now: string): Promise<string[]> {
  services.clock.setNow(now);
  return (await services.reminderScheduler.deliverDueNotifications()).map(({ title }) => title);
}

/** Opens the store as a launch does, and waits until its reminders are scheduled. */
export async function openStoreWithReminders(options: StoreOptions) {
  const context = await openStore(options);
  await context.store.dispatch(handleAppOpen());
  await yieldToEventLoop();
  return { ...context, scheduler: context.services.reminderScheduler };
}
