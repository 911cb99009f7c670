import { normalizeText } from '@/utils/text';

import type { LifeStage } from '../lifeStages/lifeStages';
import { addLocalDays, MAXIMUM_DATE, type LocalDate } from '../time/localDate';
import { getCoveredRange } from '../timeline/approximateDate';

const POSTPARTUM_DAYS = 42;

/** While no later stage exists, `endDate` and `postpartumEndDate` are `MAXIMUM_DATE`. */
export interface Pregnancy {
  startDate: LocalDate;
  /** The first day of the next stage. */
  endDate: LocalDate;
  /** The last day of the six weeks after the pregnancy. */
  postpartumEndDate: LocalDate;
}

/** Why an episode or a cycle is left out of the cycle figures. */
export type Exclusion = 'pregnancy' | 'postpartum';

/** A stage dated by month or year began on any day up to the last of that month or year. */
function getLatestStartDate({ startDate, datePrecision }: LifeStage): LocalDate {
  return getCoveredRange({ localDate: startDate, datePrecision }).toDate;
}

/**
 * Lists the pregnancies in `stages`. An approximate start, and the six weeks after an approximate
 * end, count from the latest possible day, so earlier periods of that month or year stay periods.
 */
export function listPregnancies(stages: readonly LifeStage[]): Pregnancy[] {
  return stages.flatMap((stage, index) => {
    if (normalizeText(stage.name) !== 'pregnancy') return [];
    const nextStage = stages[index + 1];
    const endDate = nextStage?.startDate ?? MAXIMUM_DATE;
    const latestStartDate = getLatestStartDate(stage);
    return {
      startDate: latestStartDate < endDate ? latestStartDate : stage.startDate,
      endDate,
      postpartumEndDate: nextStage
        ? addLocalDays(getLatestStartDate(nextStage), POSTPARTUM_DAYS)
        : MAXIMUM_DATE,
    };
  });
}

/** A pregnancy is often dated from the first day of the last period, so that day is not excluded. */
export function getExclusionOnDate(
  pregnancies: readonly Pregnancy[],
  date: LocalDate
): Exclusion | null {
  if (hasPregnancyBetween(pregnancies, date, date)) return 'pregnancy';
  const isPostpartum = pregnancies.some(
    ({ endDate, postpartumEndDate }) => date >= endDate && date <= postpartumEndDate
  );
  return isPostpartum ? 'postpartum' : null;
}

export function hasPregnancyBetween(
  pregnancies: readonly Pregnancy[],
  fromDate: LocalDate,
  toDate: LocalDate
): boolean {
  return pregnancies.some(({ startDate, endDate }) => startDate < toDate && endDate > fromDate);
}
