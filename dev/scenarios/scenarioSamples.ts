import { MANUAL_SOURCE_PREFIX, type HealthSample } from '@/domain/samples/healthSample';
import type { LocalDate } from '@/domain/time/localDate';
import { createTimelineEvent } from '@/domain/timeline/timelineEvent';

import type { ScenarioDraft } from './scenarioDraft';

type Quantity = Pick<HealthSample, 'type' | 'value' | 'unit'>;

function createSample(
  draft: ScenarioDraft,
  localDate: LocalDate,
  quantity: Quantity
): HealthSample {
  const { now, createId } = draft.getContext(localDate);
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
  draft: ScenarioDraft,
  localDate: LocalDate,
  extraQuantities: readonly Quantity[] = []
): void {
  const { drawInteger } = draft.random;
  const quantities: Quantity[] = [
    { type: 'steps', value: drawInteger(3200, 12400), unit: 'count' },
    { type: 'sleep_duration', value: drawInteger(320, 490), unit: 'min' },
    { type: 'resting_heart_rate', value: drawInteger(59, 68), unit: 'bpm' },
    ...extraQuantities,
  ];
  draft.records.samples.push(
    ...quantities.map(quantity => createSample(draft, localDate, quantity))
  );
  draft.records.events.push(
    createTimelineEvent(
      { kind: 'imported', localDate, title: 'Imported signals' },
      draft.getContext(localDate)
    )
  );
}

export function addMeasurement(
  draft: ScenarioDraft,
  localDate: LocalDate,
  title: string,
  quantity: Quantity
): void {
  const sample = createSample(draft, localDate, quantity);
  const body = `${quantity.value} ${quantity.unit}`;
  draft.records.samples.push({ ...sample, sourceId: `${MANUAL_SOURCE_PREFIX}${sample.id}` });
  draft.records.events.push(
    createTimelineEvent(
      { kind: 'note', localDate, title, body, refId: sample.id },
      draft.getContext(localDate)
    )
  );
}
