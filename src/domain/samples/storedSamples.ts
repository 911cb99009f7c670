import { getMonthRecords } from '../records/monthlyCollection';
import type { RecordCollections } from '../records/records';
import { getMonthKey } from '../time/localDate';

import { getDailySourceId, isTotalType, type DailySample } from './dailySample';
import { isManualSample, type HealthSample } from './healthSample';

/**
 * Indexes by `sourceId` the imported samples in the months of `incomingSamples`. A restored sample
 * can have any `sourceId`, so it is also indexed under the one that an import gives its day.
 */
export function indexStoredSamples(
  samples: RecordCollections['samples'],
  incomingSamples: readonly DailySample[]
): Map<string, HealthSample> {
  const samplesBySourceId = new Map<string, HealthSample>();
  for (const monthKey of new Set(incomingSamples.map(({ localDate }) => getMonthKey(localDate)))) {
    const importedSamples = getMonthRecords(samples, monthKey).filter(
      sample => !isManualSample(sample)
    );
    for (const sample of importedSamples) {
      const dailySourceId = getDailySourceId(sample);
      if (!samplesBySourceId.has(dailySourceId)) samplesBySourceId.set(dailySourceId, sample);
      samplesBySourceId.set(sample.sourceId, sample);
    }
  }
  return samplesBySourceId;
}

/** A source can hold only part of a day, so only a larger total replaces a stored one. */
export function isLargerTotal(sample: DailySample, storedSample: DailySample): boolean {
  return (
    isTotalType(sample.type) &&
    sample.sourceId === storedSample.sourceId &&
    sample.unit === storedSample.unit &&
    sample.value > storedSample.value
  );
}
