import type { CheckIn, Flow } from '@/domain/checkIns/checkIn';
import { MANUAL_SOURCE_PREFIX, type HealthSample } from '@/domain/samples/healthSample';
import { addLocalDays, listDates, type LocalDate } from '@/domain/time/localDate';

import { buildCheckIn, buildSample } from './builders';

export function buildFlowCheckIns(dates: readonly LocalDate[], flow: Flow = 'medium'): CheckIn[] {
  return dates.map(date => buildCheckIn({ date, flow }));
}

/** One check-in with `answers` on each day from `fromDate` to `toDate`. */
export function buildDailyCheckIns(
  fromDate: LocalDate,
  toDate: LocalDate,
  answers: Partial<CheckIn>
): CheckIn[] {
  return listDates(fromDate, toDate).map(date => buildCheckIn({ ...answers, date }));
}

/** A typed weight of 68.4 kg. */
export function buildManualSample(overrides: Partial<HealthSample> = {}): HealthSample {
  const sample = buildSample({ type: 'body_mass', value: 68.4, unit: 'kg', ...overrides });
  return { ...sample, sourceId: `${MANUAL_SOURCE_PREFIX}${sample.id}` };
}

/** Builds one daily check-in per sleep rating, on consecutive days from `firstDate`. */
export function buildSleepCheckIns(firstDate: LocalDate, ratings: (number | null)[]): CheckIn[] {
  return ratings.map((sleep, index) =>
    buildCheckIn({ date: addLocalDays(firstDate, index), sleep })
  );
}
