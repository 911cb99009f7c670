import type { DoseLog } from '@/domain/doses/doseLog';
import type { HealthSample } from '@/domain/samples/healthSample';

import { decodeDoseLogs, encodeDoseLogs, type DoseLogTable } from './doseLogRows';
import { parsePartitionName } from './partitions';
import { decodeSamples, encodeSamples, type SampleRow } from './sampleRows';
import { StorageError } from './StorageError';

// Dose logs and samples are four fifths of all records, so they are stored as rows without field
// names. Rows are decoded before migrations run: a later version may only append columns.

export function encodePartition(partitionName: string, value: unknown): unknown {
  const [sliceName] = parsePartitionName(partitionName);
  if (sliceName === 'doseLogs') return encodeDoseLogs(value as DoseLog[]);
  if (sliceName === 'samples') return encodeSamples(value as HealthSample[]);
  return value;
}

export function decodePartition(partitionName: string, storedValue: unknown): unknown {
  const [sliceName] = parsePartitionName(partitionName);
  try {
    if (sliceName === 'doseLogs') return decodeDoseLogs(storedValue as DoseLogTable);
    if (sliceName === 'samples') return decodeSamples(storedValue as SampleRow[]);
  } catch {
    throw new StorageError('damaged', `partition ${partitionName} has invalid rows`);
  }
  return storedValue;
}
