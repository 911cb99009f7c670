import { z } from 'zod';

import { MAXIMUM_DATE, MINIMUM_DATE } from './localDate';

export const localDateSchema = z.iso
  .date()
  .refine(date => date >= MINIMUM_DATE && date <= MAXIMUM_DATE);

export const localTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

const UTC_INSTANT_LENGTH = '2027-01-08T09:00:00.000Z'.length;

function isUtcInstant(text: string): boolean {
  return text.length === UTC_INSTANT_LENGTH && text[10] === 'T' && text.endsWith('Z');
}

/** Rewrites the other common spellings of ISO 8601: a space for "T", and "+0100" for "+01:00". */
function normalizeSpelling(text: string): string {
  return isUtcInstant(text)
    ? text
    : text.replace(' ', 'T').replace(/ ?([+-]\d\d):?(\d\d)$/, '$1:$2');
}

/** Accepts any UTC offset and normalises to UTC, so that instants compare as strings. */
export const instantSchema = z
  .string()
  .overwrite(normalizeSpelling)
  .check(z.iso.datetime({ offset: true, abort: true }))
  .overwrite(text => (isUtcInstant(text) ? text : new Date(text).toISOString()));
