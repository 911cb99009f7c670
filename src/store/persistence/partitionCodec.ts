import type { CheckIn } from '@/domain/checkIns/checkIn';
import type { DoseLog } from '@/domain/doses/doseLog';
import type { HealthSample } from '@/domain/samples/healthSample';
import type { TimelineEvent } from '@/domain/timeline/timelineEvent';

import { parsePartitionName } from './partitions';
import { decodeCheckIns, encodeCheckIns, type CheckInRow } from './rows/checkInRows';
import { decodeDoseLogs, encodeDoseLogs, type DoseLogTable } from './rows/doseLogRows';
import { decodeEvents, encodeEvents, type EventRow } from './rows/eventRows';
import { decodeSamples, encodeSamples, type SampleRow } from './rows/sampleRows';
import { StorageError } from './StorageError';

// Monthly slices are stored as rows without field names, which shortens the cold load.
// Rows are decoded before migrations run, so a later version may only append columns. The decoders
// index each row because array destructuring is slow on Hermes.

export function encodePartition(partitionName: string, value: unknown): unknown {
  const [sliceName] = parsePartitionName(partitionName);
  if (sliceName === 'checkIns') return encodeCheckIns(value as CheckIn[]);
  if (sliceName === 'doseLogs') return encodeDoseLogs(value as DoseLog[]);
  if (sliceName === 'events') return encodeEvents(value as TimelineEvent[]);
  if (sliceName === 'samples') return encodeSamples(value as HealthSample[]);
  return value;
}

export function decodePartition(partitionName: string, storedValue: unknown): unknown {
  const [sliceName] = parsePartitionName(partitionName);
  try {
    if (sliceName === 'checkIns') return decodeCheckIns(storedValue as CheckInRow[]);
    if (sliceName === 'doseLogs') return decodeDoseLogs(storedValue as DoseLogTable);
    if (sliceName === 'events') return decodeEvents(storedValue as EventRow[]);
    if (sliceName === 'samples') return decodeSamples(storedValue as SampleRow[]);
  } catch {
    throw new StorageError('damaged', `partition ${partitionName} has invalid rows`);
  }
  return storedValue;
}
