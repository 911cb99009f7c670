import type { ChangeContext } from '@/domain/records/changeContext';
import { createEmptyRecords } from '@/domain/records/records';
import {
  addLocalDays,
  combineDateAndTime,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from '@/domain/time/localDate';

import { createRandom } from './random';

/** Holds the records of a scenario while it is being written. Equal seeds give equal records. */
export function createScenarioDraft(now: Date, seed: number) {
  const random = createRandom(seed);
  const today = toLocalDate(now);
  return {
    now,
    today,
    random,
    records: createEmptyRecords(),
    getPastDate: (dayCount: number) => addLocalDays(today, -dayCount),
    /** Returns the context of an entry made on `date` at `time`, or at `now` if that is earlier. */
    getContext(date: LocalDate, time: LocalTime = '12:00'): ChangeContext {
      const enteredAt = combineDateAndTime(date, time);
      return { now: enteredAt < now ? enteredAt : now, createId: random.drawUuid };
    },
  };
}

export type ScenarioDraft = ReturnType<typeof createScenarioDraft>;
