import { MANUAL_SOURCE_PREFIX, type HealthSample } from '@/domain/samples/healthSample';
import type { LocalDate } from '@/domain/time/localDate';
import { createTimelineEvent } from '@/domain/timeline/timelineEvent';

import type { Diary } from './diary';

type Quantity = Pick<HealthSample, 'type' | 'value' | 'unit'>;

function createSample(diary: Diary, localDate: LocalDate, quantity: Quantity): HealthSample {
  const { now, createId } = diary.getContext(localDate);
  const start = now.toISOString();
  return {
    id: createId(),
    updatedAt: start,
    sourceId: `${quantity.type}:${localDate}`,
    ...quantity,
    start,
    end: start,
    localDate,
  };
}

/** Adds a day of steps, sleep and resting heart rate, followed by `extraQuantities`. */
export function addImportedDay(
  diary: Diary,
  localDate: LocalDate,
  extraQuantities: readonly Quantity[] = []
): void {
  const { drawInteger } = diary.random;
  const quantities: Quantity[] = [
    { type: 'steps', value: drawInteger(3200, 12400), unit: 'count' },
    { type: 'sleep_duration', value: drawInteger(320, 490), unit: 'min' },
    { type: 'resting_heart_rate', value: drawInteger(59, 68), unit: 'bpm' },
    ...extraQuantities,
  ];
  diary.records.samples.push(
    ...quantities.map(quantity => createSample(diary, localDate, quantity))
  );
  diary.records.events.push(
    createTimelineEvent(
      { kind: 'imported', localDate, title: 'Imported signals' },
      diary.getContext(localDate)
    )
  );
}

export function addMeasurement(
  diary: Diary,
  localDate: LocalDate,
  title: string,
  quantity: Quantity
): void {
  const sample = createSample(diary, localDate, quantity);
  const body = `${quantity.value} ${quantity.unit}`;
  diary.records.samples.push({ ...sample, sourceId: `${MANUAL_SOURCE_PREFIX}${sample.id}` });
  diary.records.events.push(
    createTimelineEvent(
      { kind: 'note', localDate, title, body, refId: sample.id },
      diary.getContext(localDate)
    )
  );
}
