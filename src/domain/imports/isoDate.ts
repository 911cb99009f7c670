import type { LocalDate } from '../time/localDate';
import { localDateSchema } from '../time/timeSchemas';

/** Returns the `YYYY-MM-DD` that `value` starts with. Any time and zone after it are ignored. */
export function parseIsoDatePrefix(value: unknown): LocalDate | null {
  if (typeof value !== 'string') return null;
  return localDateSchema.safeParse(value.trim().slice(0, 10)).data ?? null;
}
