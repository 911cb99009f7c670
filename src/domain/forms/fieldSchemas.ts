import { z } from 'zod';

import { formatInteger } from '@/utils/text';

export const NAME_MAX_LENGTH = 80;
export const NOTE_MAX_LENGTH = 2000;

/** Trimmed text of at most `maxLength` code points, so that an emoji counts once. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      text => Array.from(text).length <= maxLength,
      `Use ${formatInteger(maxLength)} characters or fewer.`
    );
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string) {
  return createTextSchema(maxLength).min(1, requiredMessage);
}
