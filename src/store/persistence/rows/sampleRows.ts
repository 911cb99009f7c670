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
  return rows.map(row => {
    const sample = {
      id: row[0],
      sourceId: row[1],
      type: row[2],
      value: row[3],
      unit: row[4],
      localDate: row[5],
      start: row[6] ?? previous.start,
      end: row[7] ?? previous.end,
      updatedAt: row[8] ?? previous.updatedAt,
    };
    previous = sample;
    return sample;
  });
}
