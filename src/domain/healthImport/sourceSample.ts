import { createDailyAggregator } from '../samples/dailyAggregator';
import type { DailySample } from '../samples/dailySample';
import { getDatingBound, type SignalType } from '../samples/healthSample';
import { toLocalDate, type DateRange, type Instant } from '../time/localDate';

/** One raw record, as the device's health store returns it. */
export interface SourceSample {
  sourceId: string;
  type: SignalType;
  value: number;
  unit: string;
  start: Instant;
  end: Instant;
  /** The device or app that recorded it. */
  origin: string;
}

/** Reduces `samples` to one value per signal for each day of `range`, in the device's time zone. */
export function aggregateSourceSamples(
  samples: readonly SourceSample[],
  { fromDate, toDate }: DateRange
): DailySample[] {
  const aggregator = createDailyAggregator();
  for (const { type, origin, value, unit, start, end } of samples) {
    const startMs = Date.parse(start);
    const endMs = Date.parse(end);
    const localDate = toLocalDate(new Date(getDatingBound(type, startMs, endMs)));
    aggregator.addReading({ type, origin, value, unit, startMs, endMs, localDate });
  }
  return aggregator
    .listDailySamples()
    .filter(({ localDate }) => localDate >= fromDate && localDate <= toDate);
}
