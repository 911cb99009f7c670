import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getDoseKey } from '@/domain/doses/doseLog';
import type { ScheduledDose } from '@/domain/doses/schedule';
import {
  hasRemindersOn,
  planReminders,
  type ReminderSources,
} from '@/domain/reminders/reminderPlan';

import type { RootState } from '../rootReducer';

import { selectIsPro } from './entitlementSelectors';
import { selectNow } from './sessionSelectors';

type ReminderProblem = 'permissionDenied' | 'channelBlocked' | 'schedulingFailed' | 'inexactAlarms';

/** Returns the previous object while all of its fields are unchanged. */
const reuseEqualSources = lruMemoize((sources: ReminderSources) => sources, shallowEqual);

export const selectReminderSources = (state: RootState) =>
  reuseEqualSources({
    medications: state.medications,
    doseLogs: state.doseLogs,
    checkIns: state.checkIns,
    appointments: state.appointments,
    experiments: state.experiments,
    remindersEnabled: state.settings.remindersEnabled,
    showsNamesInReminders: state.settings.showsNamesInReminders,
    checkInReminderTime: state.settings.checkInReminderTime,
    snoozes: state.reminders.snoozes,
    testReminderAt: state.reminderStatus.testReminderAt,
    isPro: selectIsPro(state),
  });

/** Every reminder that is to be pending, soonest first. */
export const selectReminderPlan = createSelector(
  [selectReminderSources, selectNow],
  (sources, now) => planReminders(sources, new Date(now))
);

export const selectHasRemindersOn = createSelector(
  [selectReminderSources, selectNow],
  hasRemindersOn
);

/** Returns the most severe reason why reminders may not arrive on time, or null. */
export function selectReminderProblem(state: RootState): ReminderProblem | null {
  const { access, isPermissionPromptOpen, hasSchedulingFailed } = state.reminderStatus;
  if (!access || isPermissionPromptOpen || !state.reminders.wasNotificationPromptShown) return null;
  if (!access.isAuthorized) return 'permissionDenied';
  if (access.isChannelBlocked) return 'channelBlocked';
  if (hasSchedulingFailed) return 'schedulingFailed';
  return access.canScheduleExactAlarms ? null : 'inexactAlarms';
}

export const selectIsBatteryOptimized = (state: RootState) =>
  state.reminderStatus.access?.isBatteryOptimized ?? false;

export const selectHasUnhandledPress = (state: RootState) => state.reminderStatus.hasUnhandledPress;

export const selectIsTimeZoneNoticeVisible = (state: RootState) =>
  state.reminders.isTimeZoneNoticeVisible;

export const selectSnoozedUntil = (state: RootState, dose: ScheduledDose) =>
  state.reminders.snoozes.find(
    snooze => snooze.fireAt > selectNow(state) && getDoseKey(snooze) === getDoseKey(dose)
  )?.fireAt;
