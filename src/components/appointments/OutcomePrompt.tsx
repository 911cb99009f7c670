import type React from 'react';

import { Button, ButtonRow, Card, Icon, RowContent, Touchable } from '@/components/common';
import type { Appointment } from '@/domain/appointments/appointment';
import { formatAppointmentTime, getAppointmentTitle } from '@/domain/appointments/appointmentText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { saveAppointmentOutcome } from '@/store/thunks/appointmentThunks';
import { COLORS } from '@/theme';
import { joinParts } from '@/utils/text';

interface OutcomePromptProps {
  appointment: Appointment;
}

const TITLE = 'How did it go?';

/** The heading opens the appointment, whose questions are still needed after a late start. */
export const OutcomePrompt: React.FC<OutcomePromptProps> = ({ appointment }) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const appointmentId = appointment.id;
  const subtitle = joinParts([
    getAppointmentTitle(appointment),
    formatAppointmentTime(appointment, today, formatter),
  ]);

  return (
    <Card>
      <Touchable
        label={`${TITLE} ${subtitle}`}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
      >
        <RowContent
          icon="chatbubble-ellipses-outline"
          iconColor={COLORS.amber}
          title={TITLE}
          subtitle={subtitle}
          trailing={<Icon name="chevron-forward" size={18} />}
        />
      </Touchable>
      <ButtonRow>
        <Button
          label="Add notes"
          accessibilityLabel="Add notes on the outcome"
          onPress={() => navigation.navigate('AppointmentOutcome', { appointmentId })}
        />
        <Button
          variant="secondary"
          label="Nothing to add"
          onPress={() => void dispatch(saveAppointmentOutcome(appointmentId, ''))}
        />
      </ButtonRow>
    </Card>
  );
};
