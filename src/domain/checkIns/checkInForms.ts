import type { z } from 'zod';

import { createTextSchema, NOTE_MAX_LENGTH } from '../forms/fieldSchemas';
import type { LocalDate } from '../time/localDate';

import { checkInSchema, EMPTY_ANSWERS, type CheckInAnswers } from './checkIn';
import { describeCheckIn } from './checkInText';

function hasAnyAnswer(answers: Partial<CheckInAnswers>): boolean {
  return describeCheckIn({ ...EMPTY_ANSWERS, ...answers }).length > 0;
}

function createCommonFields(maximumDate: LocalDate) {
  return {
    date: checkInSchema.shape.date.refine(
      date => date <= maximumDate,
      'Choose today or an earlier day.'
    ),
    note: createTextSchema(NOTE_MAX_LENGTH),
  };
}

/** After westward travel a saved check-in can be dated after `today`; it stays editable. */
export function getMaximumCheckInDate(
  today: LocalDate,
  savedDate: LocalDate | undefined
): LocalDate {
  return savedDate !== undefined && savedDate > today ? savedDate : today;
}

export function createDailyCheckInFormSchema(maximumDate: LocalDate) {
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
    .extend(createCommonFields(maximumDate))
    .refine(hasAnyAnswer, {
      path: ['date'],
      error: 'Answer at least one question before saving.',
    });
}

export type DailyCheckInValues = z.infer<ReturnType<typeof createDailyCheckInFormSchema>>;

export function createProductCheckInFormSchema(maximumDate: LocalDate, isProductRequired: boolean) {
  return checkInSchema
    .pick({ medicationId: true, benefit: true, sideEffects: true })
    .extend(createCommonFields(maximumDate))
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
