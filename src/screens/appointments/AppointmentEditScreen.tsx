import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AppointmentFields } from '@/components/appointments/AppointmentFields';
import { QuestionFields } from '@/components/appointments/QuestionFields';
import { FormScreen } from '@/components/common';
import type { AppointmentDetails } from '@/domain/appointments/appointmentChanges';
import {
  appointmentFormSchema,
  getAppointmentFormValues,
} from '@/domain/appointments/appointmentForms';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useRouteAppointment } from '@/hooks/useRouteAppointment';
import { useServices } from '@/hooks/useServices';
import type { AppScreenProps } from '@/navigation/types';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { createAppointment, updateAppointment } from '@/store/thunks/appointmentThunks';

const AppointmentEditScreen: React.FC<AppScreenProps<'AppointmentEdit'>> = ({
  navigation,
  route,
}) => {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const today = useAppSelector(selectToday);
  const appointment = useRouteAppointment(route.params?.appointmentId);
  const [appointmentId] = useState(() => appointment?.id ?? createId());
  const eventIds = route.params?.bringUpEventId ? [route.params.bringUpEventId] : [];
  const form = useForm({
    resolver: zodResolver(appointmentFormSchema),
    defaultValues: getAppointmentFormValues(appointment, today),
  });

  const handleSubmit = (details: AppointmentDetails) =>
    dispatch(
      appointment
        ? updateAppointment(appointmentId, details, 'Appointment saved')
        : createAppointment({ ...details, id: appointmentId, eventIds })
    );
  const handleCreated = () => navigation.replace('AppointmentDetail', { appointmentId });

  return (
    <FormScreen
      title={appointment ? 'Edit appointment' : 'New appointment'}
      form={form}
      onSubmit={handleSubmit}
      onSaved={appointment ? undefined : handleCreated}
    >
      <FormProvider {...form}>
        <AppointmentFields />
        <QuestionFields />
      </FormProvider>
    </FormScreen>
  );
};

export default AppointmentEditScreen;
