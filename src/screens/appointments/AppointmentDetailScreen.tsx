import type React from 'react';

import { AppointmentOverview } from '@/components/appointments/AppointmentOverview';
import { BringUpCard } from '@/components/appointments/BringUpCard';
import { QuestionList } from '@/components/appointments/QuestionList';
import { AppText, Button, Card, IconButton, LinkRow, Screen } from '@/components/common';
import { SummaryLink } from '@/components/summary/SummaryLink';
import { isAppointmentUpcoming } from '@/domain/appointments/appointmentLists';
import { getAppointmentTitle } from '@/domain/appointments/appointmentText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppointment } from '@/hooks/useAppointment';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { AppScreenProps } from '@/navigation/types';
import { selectNow } from '@/store/selectors/sessionSelectors';
import { deleteAppointment } from '@/store/thunks/appointmentThunks';

const DELETE_CONFIRMATION = {
  title: 'Delete this appointment?',
  message:
    'Its questions and outcome notes are deleted too. The entries you chose to bring up stay on your timeline.',
  confirmLabel: 'Delete',
};

const AppointmentDetailScreen: React.FC<AppScreenProps<'AppointmentDetail'>> = ({
  navigation,
  route,
}) => {
  const { appointmentId } = route.params;
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const now = useAppSelector(selectNow);
  const appointment = useAppointment(appointmentId);
  const [handleDelete] = useAsyncAction(async () => {
    if (await requestConfirmation(DELETE_CONFIRMATION))
      await dispatch(deleteAppointment(appointmentId));
  });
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
      <Button variant="destructive" label="Delete" onPress={handleDelete} />
    </Screen>
  );
};

export default AppointmentDetailScreen;
