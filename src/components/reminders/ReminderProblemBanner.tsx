import type React from 'react';

import { Banner } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import type { SystemSettingsPage } from '@/services/reminders/ReminderScheduler';
import { selectReminderProblem } from '@/store/selectors/reminderSelectors';
import { reconcileReminders } from '@/store/thunks/reconciliationThunks';

/** Shows the current reminder problem with the action that resolves it. */
export const ReminderProblemBanner: React.FC = () => {
  const dispatch = useAppDispatch();
  const { reminderScheduler } = useServices();
  const problem = useAppSelector(selectReminderProblem);

  const createSettingsAction = (page: SystemSettingsPage) => ({
    label: 'Open settings',
    onPress: () => void reminderScheduler.openSystemSettings(page),
  });

  switch (problem) {
    case null:
      return null;
    case 'permissionDenied':
      return (
        <Banner
          variant="warning"
          icon="notifications-off-outline"
          title="Notifications are off"
          message="Allow notifications for Perennial to get reminders. Tracking still works without them."
          action={createSettingsAction('notifications')}
        />
      );
    case 'channelBlocked':
      return (
        <Banner
          variant="warning"
          icon="notifications-off-outline"
          title="Reminders are blocked"
          message="Turn on “Reminders” in your phone’s notification settings. Tracking still works without them."
          action={createSettingsAction('channel')}
        />
      );
    case 'inexactAlarms':
      return (
        <Banner
          variant="warning"
          icon="alarm-outline"
          title="Reminders may be late"
          message="Your phone can delay them by an hour or more. Allow “Alarms & reminders” to get them on time."
          action={createSettingsAction('exactAlarms')}
        />
      );
    case 'schedulingFailed':
      return (
        <Banner
          variant="warning"
          title="Some reminders could not be set"
          message="Your records are not affected."
          action={{ label: 'Try again', onPress: () => void dispatch(reconcileReminders()) }}
        />
      );
  }
};
