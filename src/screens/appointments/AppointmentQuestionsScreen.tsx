import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { QuestionFields } from '@/components/appointments/QuestionFields';
import { FormScreen } from '@/components/common';
import {
  getQuestionsFormValues,
  questionsFormSchema,
} from '@/domain/appointments/appointmentForms';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useRouteAppointment } from '@/hooks/useRouteAppointment';
import type { AppScreenProps } from '@/navigation/types';
import { updateAppointment } from '@/store/thunks/appointmentThunks';

const AppointmentQuestionsScreen: React.FC<AppScreenProps<'AppointmentQuestions'>> = ({
  route,
}) => {
  const { appointmentId } = route.params;
  const dispatch = useAppDispatch();
  const appointment = useRouteAppointment(appointmentId);
  const form = useForm({
    resolver: zodResolver(questionsFormSchema),
    defaultValues: getQuestionsFormValues(appointment?.questions ?? []),
  });

  return (
    <FormScreen
      title="Questions"
      subtitle={appointment?.clinicianType}
      form={form}
      onSubmit={fields => dispatch(updateAppointment(appointmentId, fields, 'Questions saved'))}
    >
      <FormProvider {...form}>
        <QuestionFields />
      </FormProvider>
    </FormScreen>
  );
};

export default AppointmentQuestionsScreen;
