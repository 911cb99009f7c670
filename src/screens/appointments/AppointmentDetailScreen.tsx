import type React from 'react';

import { AppointmentOverview } from '@/components/appointments/AppointmentOverview';
import { BringUpCard } from '@/components/appointments/BringUpCard';
import { QuestionList } from '@/components/appointments/QuestionList';
import { AppText, Card, ConfirmButton, IconButton, LinkRow, Screen } from '@/components/common';
import { SummaryLink } from '@/components/summary/SummaryLink';
import { isAppointmentUpcoming } from '@/domain/appointments/appointmentLists';
import { getAppointmentTitle } from '@/domain/appointments/appointmentText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useRouteAppointment } from '@/hooks/useRouteAppointment';
import type { AppScreenProps } from '@/navigation/types';
import { selectNow } from '@/store/selectors/sessionSelectors';
import { deleteAppointment } from '@/store/thunks/appointmentThunks';

const AppointmentDetailScreen: React.FC<AppScreenProps<'AppointmentDetail'>> = ({
  navigation,
  route,
}) => {
  const { appointmentId } = route.params;
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const appointment = useRouteAppointment(appointmentId);
  if (!appointment) return null;

  const { outcome, questions } = appointment;
  const hasOutcome = outcome !== '';
  return (
    <Screen
      title={getAppointmentTitle(appointment)}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate('AppointmentEdit', { appointmentId })}
        />
      }
    >
      <AppointmentOverview appointment={appointment} />
      <SummaryLink appointmentId={appointmentId} />
      {(hasOutcome || !isAppointmentUpcoming(appointment, now)) && (
        <Card title="Outcome">
          {hasOutcome && <AppText>{outcome}</AppText>}
          <LinkRow
            label={hasOutcome ? 'Edit outcome notes' : 'Add outcome notes'}
            onPress={() => navigation.navigate('AppointmentOutcome', { appointmentId })}
          />
        </Card>
      )}
      <Card title="Questions">
        {questions.length === 0 && (
          <AppText variant="caption">Note what you want to ask as it comes to mind.</AppText>
        )}
        <QuestionList questions={questions} />
        <LinkRow
          label={questions.length > 0 ? 'Edit questions' : 'Add questions'}
          onPress={() => navigation.navigate('AppointmentQuestions', { appointmentId })}
        />
      </Card>
      <BringUpCard appointment={appointment} />
      <ConfirmButton
        label="Delete"
        title="Delete this appointment?"
        message="Its questions and outcome notes are deleted too. The entries you chose to bring up stay on your timeline."
        confirmLabel="Delete"
        onConfirm={() => dispatch(deleteAppointment(appointmentId))}
      />
    </Screen>
  );
};

export default AppointmentDetailScreen;
