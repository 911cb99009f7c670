import { z } from 'zod';

import { MAXIMUM_DATE, MINIMUM_DATE } from './localDate';

export const localDateSchema = z.iso
  .date()
  .refine(date => date >= MINIMUM_DATE && date <= MAXIMUM_DATE);

export const localTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

/** Accepts any UTC offset and normalises to UTC, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString());
