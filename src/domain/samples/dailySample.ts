import type { LocalDate } from '../time/localDate';

import type { HealthSample, SignalType } from './healthSample';

/** The one value of a signal for one day, before it is stored. */
export type DailySample = Omit<HealthSample, 'id' | 'updatedAt'>;

/** One raw record of a health store or of its export file. */
export interface SignalReading {
  type: SignalType;
  /** The device or app that recorded it. */
  origin: string;
  /** Ignored for sleep, which is measured from `startMs` to `endMs`. */
  value: number;
  unit: string;
  startMs: number;
  endMs: number;
  /** The day of `startMs`; for sleep, the day of `endMs`. */
  localDate: LocalDate;
}

/** Whether the daily value of `type` is the sum of its readings. */
export function isTotalType(type: string): boolean {
  return type === 'steps' || type === 'sleep_duration';
}

export function getDailySourceId({
  type,
  localDate,
}: Pick<DailySample, 'type' | 'localDate'>): string {
  return `${type}:${localDate}`;
}

export function toDailySample(total: Omit<SignalReading, 'origin'>): DailySample {
  const { type, value, unit, startMs, endMs, localDate } = total;
  return {
    sourceId: getDailySourceId(total),
    type,
    value,
    unit,
    start: new Date(startMs).toISOString(),
    end: new Date(endMs).toISOString(),
    localDate,
  };
}
