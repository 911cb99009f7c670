import type React from 'react';

import { Card, CardRows, EmptyState, RowContent, type IconName } from '@/components/common';
import { hasDoseActions, type ReminderKind } from '@/domain/reminders/reminder';
import {
  describeFireTime,
  formatReminderNames,
  getReminderTitle,
} from '@/domain/reminders/reminderText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectReminderPlan, selectReminderSources } from '@/store/selectors/reminderSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';

const MAX_ROW_COUNT = 8;

const KIND_ICONS: Record<ReminderKind, IconName> = {
  dose: 'medkit-outline',
  snooze: 'alarm-outline',
  checkIn: 'clipboard-outline',
  appointment: 'calendar-outline',
  experiment: 'flask-outline',
  openApp: 'notifications-outline',
  test: 'notifications-outline',
};

export const UpcomingReminders: React.FC = () => {
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const sources = useAppSelector(selectReminderSources);
  const reminders = useAppSelector(selectReminderPlan).filter(({ kind }) => kind !== 'test');

  return (
    <Card>
      {reminders.length === 0 && (
        <EmptyState
          icon="notifications-outline"
          title="Nothing coming up"
          hint="Turn on a reminder for a medication, an appointment or your daily check-in."
        />
      )}
      <CardRows>
        {reminders.slice(0, MAX_ROW_COUNT).map(reminder => (
          <RowContent
            key={reminder.id}
            icon={KIND_ICONS[reminder.kind]}
            title={
              hasDoseActions(reminder)
                ? formatReminderNames(reminder, sources)
                : getReminderTitle(reminder, formatter)
            }
            subtitle={describeFireTime(reminder, today, formatter)}
          />
        ))}
      </CardRows>
    </Card>
  );
};
