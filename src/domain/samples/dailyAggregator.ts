import { groupBy } from '@/utils/collections';

import type { Flow } from '../checkIns/checkIn';
import type { LocalDate } from '../time/localDate';

import { toDailySample, type DailySample, type SignalReading } from './dailySample';
import { getSampleFlow } from './healthSample';
import { listSleepTotals, mergeSleepIntervals, type SleepInterval } from './sleepTotals';

interface DailyAggregator {
  /** Accepts readings in any order. */
  addReading: (reading: SignalReading) => void;
  listDailySamples: () => DailySample[];
}

const FLOWS_BY_AMOUNT: readonly Flow[] = [
  'none',
  'spotting',
  'unspecified',
  'light',
  'medium',
  'heavy',
];

/** A day keeps its largest step total, its heaviest flow and its latest other reading. */
function getPriority(reading: SignalReading): number {
  switch (reading.type) {
    case 'steps':
      return reading.value;
    case 'menstrual_flow':
      return FLOWS_BY_AMOUNT.indexOf(getSampleFlow(reading));
    default:
      return reading.startMs;
  }
}

function pickReading(left: SignalReading, right: SignalReading): SignalReading {
  return getPriority(right) >= getPriority(left) ? right : left;
}

function sumReadings(left: SignalReading, right: SignalReading): SignalReading {
  return {
    ...left,
    value: left.value + right.value,
    startMs: Math.min(left.startMs, right.startMs),
    endMs: Math.max(left.endMs, right.endMs),
  };
}

/**
 * Reduces raw readings to one value per signal and day, in memory proportional to the number of
 * days. A phone and a watch count the same steps, so steps are summed only within one `origin`.
 */
export function createDailyAggregator(): DailyAggregator {
  const originTotals = new Map<string, SignalReading>();
  const sleepIntervalsByDate = new Map<LocalDate, SleepInterval[]>();

  return {
    addReading(reading) {
      const { type, localDate, origin } = reading;
      if (type === 'sleep_duration') {
        const intervals = sleepIntervalsByDate.get(localDate) ?? [];
        sleepIntervalsByDate.set(localDate, mergeSleepIntervals([...intervals, reading]));
        return;
      }
      const key = `${type}:${localDate}:${origin}`;
      const total = originTotals.get(key);
      const combineReadings = type === 'steps' ? sumReadings : pickReading;
      originTotals.set(key, total ? combineReadings(total, reading) : reading);
    },

    listDailySamples() {
      const totalsByDay = groupBy(
        originTotals.values(),
        total => `${total.type}:${total.localDate}`
      );
      return Array.from(totalsByDay.values(), totals =>
        toDailySample(totals.reduce(pickReading))
      ).concat(listSleepTotals(Array.from(sleepIntervalsByDate.values()).flat()));
    },
  };
}
