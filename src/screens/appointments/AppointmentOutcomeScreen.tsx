import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useForm } from 'react-hook-form';

import { QuestionList } from '@/components/appointments/QuestionList';
import { Card, FormScreen, FormTextField } from '@/components/common';
import { outcomeFormSchema } from '@/domain/appointments/appointmentForms';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useRouteAppointment } from '@/hooks/useRouteAppointment';
import type { AppScreenProps } from '@/navigation/types';
import { saveAppointmentOutcome } from '@/store/thunks/appointmentThunks';

const AppointmentOutcomeScreen: React.FC<AppScreenProps<'AppointmentOutcome'>> = ({ route }) => {
  const { appointmentId } = route.params;
  const dispatch = useAppDispatch();
  const appointment = useRouteAppointment(appointmentId);
  const form = useForm({
    resolver: zodResolver(outcomeFormSchema),
    defaultValues: { outcome: appointment?.outcome ?? '' },
  });

  return (
    <FormScreen
      title="How did it go?"
      subtitle={appointment?.clinicianType}
      form={form}
      onSubmit={({ outcome }) => dispatch(saveAppointmentOutcome(appointmentId, outcome))}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="outcome"
          label="Outcome notes"
          hint="What you were told, what was decided and what happens next."
          multiline
          autoFocus
        />
      </Card>
      {appointment && appointment.questions.length > 0 && (
        <Card title="Your questions">
          <QuestionList questions={appointment.questions} />
        </Card>
      )}
    </FormScreen>
  );
};

export default AppointmentOutcomeScreen;
