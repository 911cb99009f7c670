import type { HealthSample } from '@/domain/samples/healthSample';
import type { Instant, LocalDate } from '@/domain/time/localDate';

/** A null instant repeats the previous row's: neighbours often share a day and an import. */
export type SampleRow = [
  id: string,
  sourceId: string,
  type: string,
  value: number,
  unit: string,
  localDate: LocalDate,
  start: Instant | null,
  end: Instant | null,
  updatedAt: Instant | null,
];

export function encodeSamples(samples: readonly HealthSample[]): SampleRow[] {
  return samples.map(
    ({ id, sourceId, type, value, unit, localDate, start, end, updatedAt }, index) => {
      const previous = samples[index - 1];
      return [
        id,
        sourceId,
        type,
        value,
        unit,
        localDate,
        start === previous?.start ? null : start,
        end === previous?.end ? null : end,
        updatedAt === previous?.updatedAt ? null : updatedAt,
      ];
    }
  );
}

export function decodeSamples(rows: readonly SampleRow[]): HealthSample[] {
  let previous = { start: '', end: '', updatedAt: '' };
  return rows.map(([id, sourceId, type, value, unit, localDate, start, end, updatedAt]) => {
    const sample = {
      id,
      updatedAt: updatedAt ?? previous.updatedAt,
      sourceId,
      type,
      value,
      unit,
      start: start ?? previous.start,
      end: end ?? previous.end,
      localDate,
    };
    previous = sample;
    return sample;
  });
}
