import type { DoseLog } from '@/domain/doses/doseLog';
import type { HealthSample } from '@/domain/samples/healthSample';
import type { TimelineEvent } from '@/domain/timeline/timelineEvent';

import { decodeDoseLogs, encodeDoseLogs, type DoseLogTable } from './doseLogRows';
import { decodeEvents, encodeEvents, type EventRow } from './eventRows';
import { parsePartitionName } from './partitions';
import { decodeSamples, encodeSamples, type SampleRow } from './sampleRows';
import { StorageError } from './StorageError';

// Dose logs, events and samples are nine tenths of all records, so they are stored as rows without
// field names. Rows are decoded before migrations run: a later version may only append columns.

export function encodePartition(partitionName: string, value: unknown): unknown {
  const [sliceName] = parsePartitionName(partitionName);
  if (sliceName === 'doseLogs') return encodeDoseLogs(value as DoseLog[]);
  if (sliceName === 'events') return encodeEvents(value as TimelineEvent[]);
  if (sliceName === 'samples') return encodeSamples(value as HealthSample[]);
  return value;
}

export function decodePartition(partitionName: string, storedValue: unknown): unknown {
  const [sliceName] = parsePartitionName(partitionName);
  try {
    if (sliceName === 'doseLogs') return decodeDoseLogs(storedValue as DoseLogTable);
    if (sliceName === 'events') return decodeEvents(storedValue as EventRow[]);
    if (sliceName === 'samples') return decodeSamples(storedValue as SampleRow[]);
  } catch {
    throw new StorageError('damaged', `partition ${partitionName} has invalid rows`);
  }
  return storedValue;
}
