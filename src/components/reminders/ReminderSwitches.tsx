import type React from 'react';

import { Card, CardRows, SwitchRow, TimeField } from '@/components/common';
import type { Settings } from '@/domain/settings/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectSettings } from '@/store/selectors/settingsSelectors';
import { updateSettings } from '@/store/thunks/settingsThunks';

const DEFAULT_CHECK_IN_TIME = '20:00';

export const ReminderSwitches: React.FC = () => {
  const dispatch = useAppDispatch();
  const { remindersEnabled, showsNamesInReminders, checkInReminderTime } =
    useAppSelector(selectSettings);

  const handleChange = (settings: Partial<Settings>) => void dispatch(updateSettings(settings));

  return (
    <Card>
      <CardRows>
        <SwitchRow
          label="Allow reminders"
          hint="For doses, check-ins, appointments and experiments."
          value={remindersEnabled}
          onChange={isOn => handleChange({ remindersEnabled: isOn })}
        />
        {remindersEnabled && (
          <SwitchRow
            label="Show medication names"
            hint="Clinicians and experiments are named too. Names may show on your lock screen."
            value={showsNamesInReminders}
            onChange={isOn => handleChange({ showsNamesInReminders: isOn })}
          />
        )}
        {remindersEnabled && (
          <SwitchRow
            label="Daily check-in reminder"
            hint="Only on days when you have not checked in yet."
            value={checkInReminderTime !== null}
            onChange={isOn =>
              handleChange({ checkInReminderTime: isOn ? DEFAULT_CHECK_IN_TIME : null })
            }
          />
        )}
      </CardRows>
      {remindersEnabled && checkInReminderTime !== null && (
        <TimeField
          label="Check-in time"
          value={checkInReminderTime}
          onChange={time => handleChange({ checkInReminderTime: time })}
        />
      )}
    </Card>
  );
};
