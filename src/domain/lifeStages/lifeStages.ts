import { createMonthlyQuery } from '../records/monthlyQuery';
import type { DatePrecision } from '../time/dateFormatter';
import type { LocalDate } from '../time/localDate';
import { getCoveredRange } from '../timeline/approximateDate';
import { compareEvents } from '../timeline/eventOrder';
import type { TimelineEvent } from '../timeline/timelineEvent';

export const LIFE_STAGE_NAMES = [
  'Periods',
  'Trying to conceive',
  'Pregnancy',
  'After pregnancy',
  'Perimenopause',
  'Menopause',
  'After menopause',
] as const;

export type LifeStageName = (typeof LIFE_STAGE_NAMES)[number];

/** A stage lasts from `startDate` until the next one starts. */
export interface LifeStage {
  eventId: string;
  /** One of `LIFE_STAGE_NAMES`, or a custom name. */
  name: string;
  startDate: LocalDate;
  datePrecision: DatePrecision;
}

/** Lists the life stages, oldest first. */
export const listLifeStages = createMonthlyQuery<TimelineEvent, LifeStage>(events =>
  events
    .filter(event => event.startsLifeStage)
    .sort(compareEvents)
    .flatMap(({ id, lifeStage, localDate, datePrecision }) =>
      lifeStage ? { eventId: id, name: lifeStage, startDate: localDate, datePrecision } : []
    )
);

export function getLifeStageOnDate(
  stages: readonly LifeStage[],
  date: LocalDate
): LifeStage | undefined {
  return stages.filter(stage => stage.startDate <= date).pop();
}

/** An approximate date, with an optional explicit `lifeStage`. */
export type StagedDate = Pick<TimelineEvent, 'localDate' | 'datePrecision' | 'lifeStage'>;

/** `event.lifeStage` takes precedence over the stage on `event.localDate`. */
export function getEventStageName(
  stages: readonly LifeStage[],
  event: StagedDate
): string | undefined {
  return event.lifeStage ?? getLifeStageOnDate(stages, event.localDate)?.name;
}

/**
 * A month or year can span several stages. Returns the one that `date.lifeStage` names, or else
 * the stage on the first day.
 */
export function findContainingStage(
  stages: readonly LifeStage[],
  date: StagedDate
): LifeStage | undefined {
  const { fromDate, toDate } = getCoveredRange(date);
  const namedStage = stages.find(
    ({ name, startDate }) => name === date.lifeStage && startDate >= fromDate && startDate <= toDate
  );
  return namedStage ?? getLifeStageOnDate(stages, fromDate);
}

/** Lists the standard names, then the custom ones, including an unsaved `selectedName`. */
export function listLifeStageNames(
  stages: readonly LifeStage[],
  selectedName: string | null
): string[] {
  const names = new Set([...LIFE_STAGE_NAMES, ...stages.map(({ name }) => name)]);
  if (selectedName) names.add(selectedName);
  return [...names];
}
