import type { z } from 'zod';

import { createTextSchema, NOTE_MAX_LENGTH } from '../forms/fieldSchemas';
import { createPastDateSchema, getMaximumEntryDate } from '../forms/pastDate';
import type { LocalDate } from '../time/localDate';

import { checkInSchema, EMPTY_ANSWERS, type CheckIn, type CheckInAnswers } from './checkIn';
import { describeCheckIn } from './checkInText';

function hasAnyAnswer(answers: Partial<CheckInAnswers>): boolean {
  return describeCheckIn({ ...EMPTY_ANSWERS, ...answers }).length > 0;
}

function createCommonFields(today: LocalDate, savedCheckIn: CheckIn | undefined) {
  return {
    date: createPastDateSchema(getMaximumEntryDate(today, savedCheckIn?.date)),
    note: createTextSchema(NOTE_MAX_LENGTH, savedCheckIn?.note),
  };
}

export function createDailyCheckInFormSchema(today: LocalDate, savedCheckIn?: CheckIn) {
  return checkInSchema
    .pick({
      mood: true,
      energy: true,
      sleep: true,
      symptoms: true,
      flow: true,
      painScore: true,
      isActivityLimited: true,
    })
    .extend(createCommonFields(today, savedCheckIn))
    .refine(hasAnyAnswer, {
      path: ['date'],
      error: 'Answer at least one question before saving.',
    });
}

export type DailyCheckInValues = z.infer<ReturnType<typeof createDailyCheckInFormSchema>>;

export function createProductCheckInFormSchema(today: LocalDate, savedCheckIn?: CheckIn) {
  // A check-in whose medication was deleted stays editable without one.
  const isProductRequired = savedCheckIn?.medicationId !== null;
  return checkInSchema
    .pick({ medicationId: true, benefit: true, sideEffects: true })
    .extend(createCommonFields(today, savedCheckIn))
    .refine(({ medicationId }) => medicationId !== null || !isProductRequired, {
      path: ['medicationId'],
      error: 'Choose or add a product.',
    })
    .refine(hasAnyAnswer, {
      path: ['benefit'],
      error: 'Rate the benefit, tick a side effect or add a note.',
    });
}

export type ProductCheckInValues = z.infer<ReturnType<typeof createProductCheckInFormSchema>>;
