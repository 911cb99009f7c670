import type React from 'react';

import { Card, RowContent, SegmentedControl } from '@/components/common';
import { ReminderPermissionBanner } from '@/components/reminders/ReminderPermissionBanner';
import {
  appointmentSchema,
  getAppointmentDate,
  type Appointment,
} from '@/domain/appointments/appointment';
import { isAppointmentUpcoming } from '@/domain/appointments/appointmentLists';
import { STATUS_LABELS } from '@/domain/appointments/appointmentText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectNow } from '@/store/selectors/sessionSelectors';
import { updateAppointment } from '@/store/thunks/appointmentThunks';
import { COLORS } from '@/theme';
import { joinParts } from '@/utils/text';

interface AppointmentOverviewProps {
  appointment: Appointment;
}

const STATUS_OPTIONS = appointmentSchema.shape.status.options.map(value => ({
  value,
  label: STATUS_LABELS[value],
}));

export const AppointmentOverview: React.FC<AppointmentOverviewProps> = ({ appointment }) => {
  const dispatch = useAppDispatch();
  const formatter = useDateFormatter();
  const isUpcoming = useAppSelector(state => isAppointmentUpcoming(appointment, selectNow(state)));
  const { id, at, location, reminderOn, status } = appointment;
  const hasReminder = reminderOn && isUpcoming && status === 'planned';

  return (
    <>
      <Card>
        <RowContent
          icon="calendar-outline"
          iconColor={COLORS.amber}
          title={formatter.formatFullDate(getAppointmentDate(appointment))}
          subtitle={joinParts([
            formatter.formatInstantTime(at),
            hasReminder && 'reminder the day before',
          ])}
        />
        {location !== '' && <RowContent icon="location-outline" title={location} />}
      </Card>
      {hasReminder && <ReminderPermissionBanner />}
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={value => void dispatch(updateAppointment(id, { status: value }))}
      />
    </>
  );
};
