import type React from 'react';

import { useAppSelector } from '@/hooks/storeHooks';
import {
  selectAppointmentAwaitingOutcome,
  selectNextAppointment,
} from '@/store/selectors/appointmentSelectors';

import { AppointmentRow } from './AppointmentRow';
import { OutcomePrompt } from './OutcomePrompt';

export const TodayAppointments: React.FC = () => {
  const appointmentAwaitingOutcome = useAppSelector(selectAppointmentAwaitingOutcome);
  const nextAppointment = useAppSelector(selectNextAppointment);
  return (
    <>
      {appointmentAwaitingOutcome && <OutcomePrompt appointment={appointmentAwaitingOutcome} />}
      {nextAppointment && <AppointmentRow appointment={nextAppointment} />}
    </>
  );
};
