import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  NAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
} from '../forms/fieldSchemas';
import { addLocalDays, combineDateAndTime, toLocalTime, type LocalDate } from '../time/localDate';
import { localDateSchema, localTimeSchema } from '../time/timeSchemas';

import { getAppointmentDate, type Appointment } from './appointment';
import type { AppointmentDetails } from './appointmentChanges';

const LOCATION_MAX_LENGTH = 200;
const QUESTION_MAX_LENGTH = 500;
const DEFAULT_TIME = '09:00';

/** Each question is an object because field arrays require it. Blank questions are dropped. */
export const questionsFormSchema = z.object({
  questions: z
    .array(z.object({ text: createTextSchema(QUESTION_MAX_LENGTH) }))
    .transform(questions => questions.map(({ text }) => text).filter(text => text !== '')),
});

export const appointmentFormSchema = questionsFormSchema
  .extend({
    clinicianType: createRequiredTextSchema(NAME_MAX_LENGTH, 'Enter who the appointment is with.'),
    date: localDateSchema,
    time: localTimeSchema,
    location: createTextSchema(LOCATION_MAX_LENGTH),
    reminderOn: z.boolean(),
  })
  .transform(({ date, time, ...fields }): AppointmentDetails => ({
    ...fields,
    at: combineDateAndTime(date, time).toISOString(),
  }));

export const outcomeFormSchema = z.object({ outcome: createTextSchema(NOTE_MAX_LENGTH) });

export type QuestionsFormValues = z.input<typeof questionsFormSchema>;
export type AppointmentFormValues = z.input<typeof appointmentFormSchema>;

/** Empty `questions` give one blank field. */
export function getQuestionsFormValues(questions: readonly string[]): QuestionsFormValues {
  return { questions: questions.length > 0 ? questions.map(text => ({ text })) : [{ text: '' }] };
}

export function getAppointmentFormValues(
  appointment: Appointment | undefined,
  today: LocalDate
): AppointmentFormValues {
  if (!appointment) {
    return {
      clinicianType: '',
      date: addLocalDays(today, 1),
      time: DEFAULT_TIME,
      location: '',
      reminderOn: false,
      ...getQuestionsFormValues([]),
    };
  }
  return {
    clinicianType: appointment.clinicianType,
    date: getAppointmentDate(appointment),
    time: toLocalTime(new Date(appointment.at)),
    location: appointment.location,
    reminderOn: appointment.reminderOn,
    ...getQuestionsFormValues(appointment.questions),
  };
}
