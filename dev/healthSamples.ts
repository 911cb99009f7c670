import { addMinutes } from 'date-fns/addMinutes';

import type { SourceSample } from '@/domain/healthImport/sourceSample';
import type { SignalType } from '@/domain/samples/healthSample';
import {
  combineDateAndTime,
  countDaysBetween,
  MINIMUM_DATE,
  type LocalDate,
} from '@/domain/time/localDate';

import { createRandom } from './scenarios/random';

const SIGNAL_UNITS: Record<SignalType, string> = {
  steps: 'count',
  resting_heart_rate: 'bpm',
  sleep_duration: 'min',
  body_mass: 'kg',
  menstrual_flow: 'level',
};

const CYCLE_DAYS = 28;
const FLOW_LEVELS = [2, 3, 2, 1, 1];

/** `startMinute` counts from midnight, and is negative on the evening before. */
interface Recording {
  origin: 'phone' | 'watch';
  startMinute: number;
  minuteCount: number;
  value: number;
}

function listRecordings(type: SignalType, dayIndex: number): Recording[] {
  const { drawInteger } = createRandom(dayIndex);
  const morning = { startMinute: 7 * 60 + 30, minuteCount: 0 };
  switch (type) {
    case 'steps':
      // Both devices record the same steps for every half hour from 07:00 to 21:00.
      return Array.from({ length: 28 }, (_, index): Recording[] => {
        const interval = { startMinute: 7 * 60 + index * 30, minuteCount: 30 };
        const value = drawInteger(40, 500);
        return [
          { ...interval, origin: 'watch', value },
          { ...interval, origin: 'phone', value: value - drawInteger(1, 40) },
        ];
      }).flat();
    case 'sleep_duration':
      return [
        { origin: 'watch' as const, startMinute: -75, minuteCount: 60 },
        { origin: 'watch' as const, startMinute: -15, minuteCount: 195 },
        { origin: 'watch' as const, startMinute: 200, minuteCount: drawInteger(120, 220) },
        { origin: 'phone' as const, startMinute: -60, minuteCount: 230 },
      ].map(stage => ({ ...stage, value: stage.minuteCount }));
    case 'resting_heart_rate':
      return [{ ...morning, origin: 'watch', value: drawInteger(59, 68) }];
    case 'body_mass':
      return dayIndex % 7 === 0
        ? [{ ...morning, origin: 'phone', value: drawInteger(670, 690) / 10 }]
        : [];
    case 'menstrual_flow': {
      const value = FLOW_LEVELS[dayIndex % CYCLE_DAYS];
      return value === undefined ? [] : [{ ...morning, origin: 'phone', value }];
    }
  }
}

/** Generates what a phone and a watch record for `date`. Equal arguments give equal samples. */
export function generateSourceSamples(type: SignalType, date: LocalDate): SourceSample[] {
  const midnight = combineDateAndTime(date, '00:00');
  return listRecordings(type, countDaysBetween(MINIMUM_DATE, date)).map(
    ({ origin, startMinute, minuteCount, value }, index) => ({
      sourceId: `${origin}-${type}-${date}-${index}`,
      type,
      value,
      unit: SIGNAL_UNITS[type],
      start: addMinutes(midnight, startMinute).toISOString(),
      end: addMinutes(midnight, startMinute + minuteCount).toISOString(),
      origin,
    })
  );
}
