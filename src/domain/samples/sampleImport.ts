import type { ChangeContext } from '../records/changeContext';
import {
  toInsert,
  toUpdate,
  type RecordChange,
  type RecordChanges,
} from '../records/recordChanges';
import type { RecordCollections } from '../records/records';
import { type LocalDate } from '../time/localDate';
import { hasImportedEvent } from '../timeline/eventQueries';
import { createTimelineEvent, type TimelineEvent } from '../timeline/timelineEvent';

import { isTotalType, type DailySample } from './dailySample';
import type { HealthSample } from './healthSample';
import { indexStoredSamples, isLargerTotal } from './storedSamples';

export interface SampleCounts {
  /** Samples that are new or whose value changed. */
  importedCount: number;
  /** Duplicates of a stored or incoming sample. */
  skippedCount: number;
}

function shouldReplace(storedSample: HealthSample, sample: DailySample): boolean {
  if (isTotalType(sample.type)) return isLargerTotal(sample, storedSample);
  const isChanged = storedSample.value !== sample.value || storedSample.unit !== sample.unit;
  return isChanged && storedSample.sourceId === sample.sourceId;
}

function planSampleChanges(
  storedSamples: RecordCollections['samples'],
  incomingSamples: readonly DailySample[],
  { now, createId }: ChangeContext
): RecordChange<HealthSample>[] {
  const storedSamplesBySourceId = indexStoredSamples(storedSamples, incomingSamples);
  const incomingSamplesBySourceId = new Map(
    incomingSamples.map(sample => [sample.sourceId, sample])
  );
  const updatedAt = now.toISOString();
  const changes: RecordChange<HealthSample>[] = [];
  for (const sample of incomingSamplesBySourceId.values()) {
    const storedSample = storedSamplesBySourceId.get(sample.sourceId);
    if (!storedSample) {
      changes.push(toInsert({ ...sample, id: createId(), updatedAt }));
    } else if (shouldReplace(storedSample, sample)) {
      changes.push(toUpdate(storedSample, { ...sample, id: storedSample.id }, now));
    }
  }
  return changes;
}

function planImportedEvents(
  storedEvents: RecordCollections['events'],
  dates: readonly LocalDate[],
  context: ChangeContext
): RecordChange<TimelineEvent>[] {
  return dates
    .filter(date => !hasImportedEvent(storedEvents, date))
    .map(localDate =>
      toInsert(
        createTimelineEvent({ kind: 'imported', localDate, title: 'Imported signals' }, context)
      )
    );
}

/**
 * Upserts `incomingSamples` by `sourceId` and gives each of their days one `imported` event.
 * It reads only the months that the samples fall in.
 */
export function planSampleImport(
  records: Pick<RecordCollections, 'samples' | 'events'>,
  incomingSamples: readonly DailySample[],
  context: ChangeContext
): SampleCounts & { changes: Required<Pick<RecordChanges, 'samples' | 'events'>> } {
  const dates = Array.from(new Set(incomingSamples.map(sample => sample.localDate)));

  const samples = planSampleChanges(records.samples, incomingSamples, context);
  return {
    changes: { samples, events: planImportedEvents(records.events, dates, context) },
    importedCount: samples.length,
    skippedCount: incomingSamples.length - samples.length,
  };
}
