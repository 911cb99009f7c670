import { z } from 'zod';

import { formatInteger } from '@/utils/text';

export const NAME_MAX_LENGTH = 80;
export const NOTE_MAX_LENGTH = 2000;

/** Counts code points, so that an emoji counts once. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

/**
 * Trimmed text of at most `maxLength` characters. A merge or an import can store a longer
 * `savedText`, which raises the limit so that its record stays editable.
 */
export function createTextSchema(maxLength: number, savedText = '') {
  const limit = Math.max(maxLength, countCharacters(savedText));
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= limit,
      `Use ${formatInteger(limit)} characters or fewer.`
    );
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string) {
  return createTextSchema(maxLength).min(1, requiredMessage);
}
