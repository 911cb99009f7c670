import type { DoseLog } from '@/domain/doses/doseLog';
import type { HealthSample } from '@/domain/samples/healthSample';

// `JSON.parse` allocates every string separately. Assigning an equal string changes no value, and
// lets the copy be collected. Dose logs and samples are four fifths of all records.

function shareDoseLogStrings(doseLogs: readonly DoseLog[]): void {
  const medicationIds: string[] = [];
  for (const log of doseLogs) {
    const sharedId = medicationIds[medicationIds.indexOf(log.medicationId)];
    if (sharedId === undefined) medicationIds.push(log.medicationId);
    else log.medicationId = sharedId;
    if (log.updatedAt === log.actionAt) log.updatedAt = log.actionAt;
  }
}

/** Consecutive samples usually cover the same day and come from the same import. */
function shareSampleStrings(samples: readonly HealthSample[]): void {
  let previous: HealthSample | undefined;
  for (const sample of samples) {
    if (sample.updatedAt === previous?.updatedAt) sample.updatedAt = previous.updatedAt;
    if (sample.start === previous?.start) sample.start = previous.start;
    if (sample.end === previous?.end) sample.end = previous.end;
    previous = sample;
  }
}

/** Reduces the memory of a partition that was just parsed, in place. */
export function shareRepeatedStrings(sliceName: string, value: unknown): void {
  if (!Array.isArray(value)) return;
  if (sliceName === 'doseLogs') shareDoseLogStrings(value as DoseLog[]);
  if (sliceName === 'samples') shareSampleStrings(value as HealthSample[]);
}
