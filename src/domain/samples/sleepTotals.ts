import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { groupBy } from '@/utils/collections';

import { toDailySample, type DailySample, type SignalReading } from './dailySample';

export type SleepInterval = Pick<SignalReading, 'startMs' | 'endMs' | 'localDate'>;

/** A longer time awake separates two sleep sessions. */
const MAX_SESSION_GAP_MS = 3 * millisecondsInHour;
/** Prevents a day of frequent naps from joining two nights into one session. */
const MAX_SESSION_LENGTH_MS = 16 * millisecondsInHour;

/** Returns the union of `intervals` as disjoint intervals, earliest first. */
export function mergeSleepIntervals(intervals: readonly SleepInterval[]): SleepInterval[] {
  const sortedIntervals = [...intervals].sort((left, right) => left.startMs - right.startMs);
  const mergedIntervals: SleepInterval[] = [];
  for (const { startMs, endMs, localDate } of sortedIntervals) {
    const previous = mergedIntervals[mergedIntervals.length - 1];
    if (!previous || startMs > previous.endMs) {
      mergedIntervals.push({ startMs, endMs, localDate });
    } else if (endMs > previous.endMs) {
      previous.endMs = endMs;
      previous.localDate = localDate;
    }
  }
  return mergedIntervals;
}

/** Gives each of the sorted, disjoint `intervals` the `localDate` on which its session ends. */
function assignWakeDates(intervals: readonly SleepInterval[]): SleepInterval[] {
  const datedIntervals: SleepInterval[] = [];
  let session: SleepInterval | undefined;
  for (const interval of [...intervals].reverse()) {
    if (
      session &&
      session.startMs - interval.endMs <= MAX_SESSION_GAP_MS &&
      session.endMs - interval.startMs <= MAX_SESSION_LENGTH_MS
    ) {
      session.startMs = interval.startMs;
    } else {
      session = { ...interval };
    }
    datedIntervals.push({ ...interval, localDate: session.localDate });
  }
  return datedIntervals.reverse();
}

/** Totals the time asleep for each wake date. Overlapping time counts once. */
export function listSleepTotals(intervals: readonly SleepInterval[]): DailySample[] {
  const datedIntervals = assignWakeDates(mergeSleepIntervals(intervals));
  const intervalsByDate = groupBy(datedIntervals, interval => interval.localDate);
  return Array.from(intervalsByDate, ([localDate, dayIntervals]) => {
    const totalMs = dayIntervals.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
    return toDailySample({
      type: 'sleep_duration',
      value: Math.round(totalMs / millisecondsInMinute),
      unit: 'min',
      startMs: dayIntervals[0].startMs,
      endMs: Math.max(...dayIntervals.map(interval => interval.endMs)),
      localDate,
    });
  });
}
