import { countDaysBetween, type LocalDate } from '../time/localDate';

import type { FlowDay } from './flowDays';

/** Up to this many days without flow do not split an episode. */
export const MAX_GAP_DAYS = 2;

export interface Episode {
  startDate: LocalDate;
  /** The last recorded day. */
  endDate: LocalDate;
  recordedDayCount: number;
  heavyDayCount: number;
}

/** Groups `flowDays`, given oldest first, into episodes. */
export function groupIntoEpisodes(flowDays: readonly FlowDay[]): Episode[] {
  const episodes: Episode[] = [];
  let episode: Episode | undefined;
  for (const { date, flow } of flowDays) {
    if (!episode || countDaysBetween(episode.endDate, date) - 1 > MAX_GAP_DAYS) {
      episode = { startDate: date, endDate: date, recordedDayCount: 0, heavyDayCount: 0 };
      episodes.push(episode);
    }
    episode.endDate = date;
    episode.recordedDayCount += 1;
    if (flow === 'heavy') episode.heavyDayCount += 1;
  }
  return episodes;
}
