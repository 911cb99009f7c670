import { groupBy } from '@/utils/collections';

import type { LocalDate } from '../time/localDate';
import { getYear } from '../timeline/approximateDate';

import { findContainingStage, type LifeStage } from './lifeStages';
import type { DateSpan } from './medicationCourses';
import type { Milestone } from './milestones';

export interface LifeSection {
  /** Null for the time before the first stage. A stage's `endDate` is the next one's start. */
  stage: (LifeStage & DateSpan) | null;
  title: string;
  milestones: readonly Milestone[];
}

/** Groups `milestones` by stage, newest stage first. A course is in the stage in which it began. */
export function buildLifeSections(
  stages: readonly LifeStage[],
  milestones: readonly Milestone[]
): LifeSection[] {
  const milestonesByStage = groupBy(milestones, milestone =>
    findContainingStage(stages, milestone)
  );
  const sections = stages.map((stage, index): LifeSection => ({
    stage: { ...stage, endDate: stages[index + 1]?.startDate ?? null },
    title: stage.name,
    milestones: milestonesByStage.get(stage) ?? [],
  }));

  const earlierMilestones = milestonesByStage.get(undefined);
  if (earlierMilestones) {
    const title = stages.length > 0 ? 'Earlier' : 'Your life so far';
    sections.unshift({ stage: null, title, milestones: earlierMilestones });
  }
  return sections.reverse();
}

/** "1997 – 2007", "2014", "2024 – now", or "From 2028" for a span that has not started. */
export function formatYearSpan({ startDate, endDate }: DateSpan, today: LocalDate): string {
  const startYear = getYear(startDate);
  if (startDate > today) return `From ${startYear}`;
  if (endDate === null || endDate > today) return `${startYear} – now`;
  return getYear(endDate) === startYear ? startYear : `${startYear} – ${getYear(endDate)}`;
}
