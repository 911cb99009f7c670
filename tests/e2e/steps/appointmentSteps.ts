import type { Preview } from '../../support/preview';

import { saveForm } from './appSteps';

interface AppointmentFields {
  clinician: string;
  date: string;
  question: string;
}

/** Ends on the new appointment's detail screen. */
export async function addAppointment(
  preview: Preview,
  { clinician, date, question }: AppointmentFields
): Promise<void> {
  await preview.openTab('Appointments');
  await preview.pressButton('Add appointment');
  await preview.pressRadio(clinician);
  await preview.pickValue(/^Date,/, date);
  await preview.pressButton('Add a question');
  await preview.enterText('Question 1', question);
  await saveForm(preview);
}
