import { addSeconds } from 'date-fns/addSeconds';

import type { ScheduledDose } from '@/domain/doses/schedule';
import { toFireAt } from '@/domain/reminders/reminder';
import { addSnoozes, SNOOZE_MINUTES } from '@/domain/reminders/snoozes';

import { selectReminderProblem } from '../selectors/reminderSelectors';
import { permissionPromptOpened, snoozesUpdated } from '../slices/remindersSlice';
import { permissionPromptClosed, testReminderRequested } from '../slices/reminderStatusSlice';
import { toastShown } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

import { reconcileReminders } from './reconciliationThunks';
import { commitState, type SaveThunk } from './saveThunks';

const TEST_REMINDER_DELAY_SECONDS = 5;

/** Shows the system's permission prompt, unless it has been shown on this device before. */
export function requestPermissionOnce(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminderScheduler }) => {
    if (getState().reminders.wasNotificationPromptShown) return;
    dispatch(permissionPromptOpened());
    // A failed request leaves the permission denied, which the reconciliation reports.
    await reminderScheduler.requestPermission().catch(() => undefined);
    await dispatch(reconcileReminders());
    dispatch(permissionPromptClosed());
  };
}

/** Snoozes `doses`, from Today or from a notification. */
export function snoozeDoses(doses: readonly ScheduledDose[]): SaveThunk {
  return async (dispatch, getState, { clock }) => {
    if (doses.length === 0) return true;
    dispatch(snoozesUpdated(addSnoozes(getState().reminders.snoozes, doses, clock.getNow())));
    const isSaved = await dispatch(commitState());
    if (isSaved) dispatch(toastShown({ message: `Snoozed for ${SNOOZE_MINUTES} minutes` }));
    return isSaved;
  };
}

/** Schedules a real trigger, so that the test takes the same path as any other reminder. */
export function sendTestReminder(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    await dispatch(requestPermissionOnce());
    await dispatch(commitState());
    const fireAt = toFireAt(addSeconds(clock.getNow(), TEST_REMINDER_DELAY_SECONDS));
    dispatch(testReminderRequested(fireAt));
    await dispatch(reconcileReminders());

    const problem = selectReminderProblem(getState());
    const isSent = problem === null || problem === 'inexactAlarms';
    const message = isSent
      ? 'A test reminder is on its way'
      : 'The test reminder could not be sent';
    dispatch(toastShown({ message }));
  };
}
