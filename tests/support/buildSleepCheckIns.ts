import type { CheckIn } from '@/domain/checkIns/checkIn';
import { addLocalDays, type LocalDate } from '@/domain/time/localDate';

import { buildCheckIn } from './builders';

/** Builds one daily check-in per sleep rating, on consecutive days from `firstDate`. */
export function buildSleepCheckIns(firstDate: LocalDate, ratings: (number | null)[]): CheckIn[] {
  return ratings.map((sleep, index) =>
    buildCheckIn({ date: addLocalDays(firstDate, index), sleep })
  );
}
