import type React from 'react';

import { AppText, Button, EmptyState, ListRow, Screen, SectionHeader } from '@/components/common';
import { ReminderProblemBanner } from '@/components/reminders/ReminderProblemBanner';
import { ReminderSwitches } from '@/components/reminders/ReminderSwitches';
import { UpcomingReminders } from '@/components/reminders/UpcomingReminders';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { selectIsBatteryOptimized } from '@/store/selectors/reminderSelectors';
import { selectSettings } from '@/store/selectors/settingsSelectors';
import { sendTestReminder } from '@/store/thunks/reminderThunks';

const ReminderSettingsScreen: React.FC = () => {
  const dispatch = useAppDispatch();
  const { reminderScheduler } = useServices();
  const { remindersEnabled } = useAppSelector(selectSettings);
  const isBatteryOptimized = useAppSelector(selectIsBatteryOptimized);
  const [handleSendTest, isSendingTest] = useAsyncAction(() => dispatch(sendTestReminder()));

  return (
    <Screen title="Reminders">
      {remindersEnabled && <ReminderProblemBanner />}
      <ReminderSwitches />
      {remindersEnabled ? (
        <>
          <Button
            variant="secondary"
            icon="notifications-outline"
            label="Send a test reminder"
            isBusy={isSendingTest}
            onPress={handleSendTest}
          />
          {isBatteryOptimized && (
            <ListRow
              icon="battery-half-outline"
              title="Battery settings"
              subtitle="If reminders go missing, turn off battery optimisation for Perennial."
              onPress={() => void reminderScheduler.openSystemSettings('battery')}
            />
          )}
          <SectionHeader title="Coming up next" />
          <UpcomingReminders />
          <AppText variant="caption">
            Your phone can delay or silence a reminder, for example in Do Not Disturb or to save
            battery. After travelling, open Perennial once so that reminders follow the local time.
          </AppText>
        </>
      ) : (
        <EmptyState
          icon="notifications-off-outline"
          title="All reminders are off"
          hint="Your doses still appear on Today, and tracking works as usual."
        />
      )}
    </Screen>
  );
};

export default ReminderSettingsScreen;
