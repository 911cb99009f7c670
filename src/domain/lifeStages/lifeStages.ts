import { compareStrings } from '@/utils/collections';

import { createMonthlyQuery } from '../records/monthlyQuery';
import type { DatePrecision } from '../time/dateFormatter';
import type { LocalDate } from '../time/localDate';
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
  /** One of `LIFE_STAGE_NAMES`, or her own name. */
  name: string;
  startDate: LocalDate;
  datePrecision: DatePrecision;
}

/** Lists her life stages, oldest first. */
export const listLifeStages = createMonthlyQuery<TimelineEvent, LifeStage>(events =>
  events
    .filter(event => event.startsLifeStage)
    .sort((left, right) => compareStrings(left.localDate + left.date, right.localDate + right.date))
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
