import type React from 'react';

import { ListRow, type IconName } from '@/components/common';
import type { Appointment } from '@/domain/appointments/appointment';
import { isAppointmentUpcoming } from '@/domain/appointments/appointmentLists';
import {
  describeAppointment,
  describeCountdown,
  getAppointmentTitle,
} from '@/domain/appointments/appointmentText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectNow, selectToday } from '@/store/selectors/sessionSelectors';
import { COLORS } from '@/theme';

interface AppointmentRowProps {
  appointment: Appointment;
}

const STATUS_ICONS: Record<Appointment['status'], IconName> = {
  planned: 'calendar-outline',
  done: 'checkmark',
  cancelled: 'close',
};

export const AppointmentRow: React.FC<AppointmentRowProps> = ({ appointment }) => {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const isUpcoming = useAppSelector(state => isAppointmentUpcoming(appointment, selectNow(state)));
  const hasCountdown = isUpcoming && appointment.status === 'planned';

  return (
    <ListRow
      icon={STATUS_ICONS[appointment.status]}
      iconColor={COLORS.amber}
      title={
        hasCountdown ? describeCountdown(appointment, today) : getAppointmentTitle(appointment)
      }
      subtitle={describeAppointment(appointment, today, formatter)}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    />
  );
};
