import type React from 'react';

import { Button, Card, SwitchRow } from '@/components/common';
import { describeCountdown } from '@/domain/appointments/appointmentText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectNextAppointment } from '@/store/selectors/appointmentSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { selectEventById } from '@/store/selectors/timelineSelectors';
import { toggleAppointmentEvent } from '@/store/thunks/appointmentThunks';

interface BringUpButtonProps {
  eventId: string;
}

const LABEL = 'Bring up at my next appointment';

/** Without a planned appointment it opens the form for a new one that includes `eventId`. */
export const BringUpButton: React.FC<BringUpButtonProps> = ({ eventId }) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const event = useAppSelector(state => selectEventById(state, eventId));
  const appointment = useAppSelector(selectNextAppointment);

  if (!appointment) {
    return (
      <Button
        variant="secondary"
        label={LABEL}
        onPress={() => navigation.navigate('AppointmentEdit', { bringUpEventId: eventId })}
      />
    );
  }
  if (event?.refId === appointment.id) return null;
  return (
    <Card>
      <SwitchRow
        label={LABEL}
        hint={describeCountdown(appointment, today)}
        value={appointment.eventIds.includes(eventId)}
        onChange={() => void dispatch(toggleAppointmentEvent(appointment.id, eventId))}
      />
    </Card>
  );
};
