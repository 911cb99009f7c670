import type React from 'react';

import { Button } from '@/components/common';
import type { ScheduledDose } from '@/domain/doses/schedule';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectSnoozedUntil } from '@/store/selectors/reminderSelectors';
import { selectSettings } from '@/store/selectors/settingsSelectors';
import { snoozeDoses } from '@/store/thunks/reminderThunks';

interface SnoozeButtonProps {
  dose: ScheduledDose;
  doseLabel: string;
}

/** A press on a snoozed dose restarts its snooze. Hidden while all reminders are switched off. */
export const SnoozeButton: React.FC<SnoozeButtonProps> = ({ dose, doseLabel }) => {
  const dispatch = useAppDispatch();
  const { formatInstantTime } = useDateFormatter();
  const areRemindersEnabled = useAppSelector(state => selectSettings(state).remindersEnabled);
  const snoozedUntil = useAppSelector(state => selectSnoozedUntil(state, dose));

  if (!areRemindersEnabled) return null;
  const label = snoozedUntil ? `Snoozed until ${formatInstantTime(snoozedUntil)}` : 'Snooze';
  return (
    <Button
      variant="secondary"
      label={label}
      accessibilityLabel={`${label}: ${doseLabel}`}
      onPress={() => void dispatch(snoozeDoses([dose]))}
    />
  );
};
