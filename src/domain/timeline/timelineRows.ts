import { getEventStageName, getLifeStageOnDate, type LifeStage } from '../lifeStages/lifeStages';
import { getMonthKey } from '../time/localDate';

import { getYear } from './approximateDate';
import type { TimelineEntry } from './timelineEntry';

export interface HeadingRow {
  type: 'month' | 'year';
  /** `YYYY-MM` or `YYYY`. */
  key: string;
  lifeStageName: string | undefined;
}

interface EntryRow {
  type: 'entry';
  key: string;
  entry: TimelineEntry;
  /** Defined only when it differs from the stage in the heading. */
  lifeStageName: string | undefined;
}

export type TimelineRow = HeadingRow | EntryRow;

/** Inserts a heading before each month of `entries`, and before the entries dated only by year. */
export function buildTimelineRows(
  entries: readonly TimelineEntry[],
  stages: readonly LifeStage[]
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let heading: HeadingRow | undefined;

  for (const entry of entries) {
    const { id, localDate, datePrecision, startsLifeStage } = entry.event;
    const type = datePrecision === 'year' ? 'year' : 'month';
    const key = type === 'year' ? getYear(localDate) : getMonthKey(localDate);
    if (heading?.key !== key) {
      heading = { type, key, lifeStageName: getLifeStageOnDate(stages, localDate)?.name };
      rows.push(heading);
    }
    const stageName = getEventStageName(stages, entry.event);
    const isRedundant = startsLifeStage || stageName === heading.lifeStageName;
    rows.push({
      type: 'entry',
      key: id,
      entry,
      lifeStageName: isRedundant ? undefined : stageName,
    });
  }
  return rows;
}
