import { planReconciliation, restrictToSnoozes } from '@/domain/reminders/reconciliation';
import { getNotificationText } from '@/domain/reminders/reminderText';
import { createDateFormatter } from '@/domain/time/dateFormatter';
import { createSerialRunner } from '@/utils/createSerialRunner';

import { selectReminderSources } from '../selectors/reminderSelectors';
import { accessRead, reconciliationSettled } from '../slices/reminderStatusSlice';
import type { AppThunk, ThunkExtra } from '../types';

import { detectStaleTimeZone } from './timeZoneThunks';

/** Resolves to whether every operation succeeded. One failure does not stop the others. */
function runReconciliation(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { clock, reminderScheduler: scheduler, systemSettings }) => {
    await scheduler.configureNotifications();
    const [access, pending, displayed] = await Promise.all([
      scheduler.getAccess(),
      scheduler.listPendingNotifications(),
      scheduler.listDisplayedNotifications(),
    ]);
    dispatch(accessRead(access));

    const sources = selectReminderSources(getState());
    const { deliveredAtById } = getState().reminderStatus;
    const { followsWallClock } = scheduler;
    const snapshot = { pending, displayed, deliveredAtById, followsWallClock };
    const reconciliation = planReconciliation(sources, snapshot, clock.getNow());
    const isTimeZoneStale = dispatch(detectStaleTimeZone());
    const operations = isTimeZoneStale ? restrictToSnoozes(reconciliation) : reconciliation;

    // Cancelling first keeps the pending count within the limit throughout.
    const removalResults = await Promise.allSettled([
      ...operations.notificationsToCancel.map(({ id }) => scheduler.cancelPendingNotification(id)),
      ...operations.notificationsToDismiss.map(({ id }) => scheduler.dismissNotification(id)),
    ]);
    const formatter = createDateFormatter(systemSettings.getLocalePreferences());
    const schedulingResults = await Promise.allSettled(
      operations.remindersToSchedule.map(reminder =>
        scheduler.scheduleNotification(
          { reminder, ...getNotificationText(reminder, sources, formatter) },
          { isExact: access.canScheduleExactAlarms }
        )
      )
    );
    return [...removalResults, ...schedulingResults].every(({ status }) => status === 'fulfilled');
  };
}

/** Each store has its own extra argument, and so its own runner. */
const runnersByExtra = new WeakMap<ThunkExtra, () => Promise<void>>();

/** Synchronises the scheduler with the state. Runs never overlap, and a failure shows a banner. */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return (dispatch, _getState, extra) => {
    let runSerially = runnersByExtra.get(extra);
    if (!runSerially) {
      runSerially = createSerialRunner(async () => {
        const hasSucceeded = await dispatch(runReconciliation()).catch(() => false);
        dispatch(reconciliationSettled({ hasFailed: !hasSucceeded }));
      });
      runnersByExtra.set(extra, runSerially);
    }
    return runSerially();
  };
}
