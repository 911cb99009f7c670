import type { LifeStage } from '../lifeStages/lifeStages';
import { addLocalDays, getTrailingRange, type DateRange, type LocalDate } from '../time/localDate';

import { calculateCycleFigures, createCycle, type Cycle, type CycleFigures } from './cycles';
import { groupIntoEpisodes, MAX_GAP_DAYS, type Episode } from './episodes';
import {
  isBleedingDay,
  listBleedingDates,
  listFlowDays,
  type FlowDay,
  type FlowSources,
} from './flowDays';
import { getExclusionOnDate, listPregnancies, type Exclusion } from './pregnancies';

export interface BleedingEpisode extends Episode {
  exclusion: Exclusion | null;
  /** The cycle that this episode starts; null for the latest episode. */
  cycle: Cycle | null;
}

/** Both lists are ordered oldest first. */
export interface BleedingHistory {
  episodes: BleedingEpisode[];
  spottingEpisodes: Episode[];
  cycleFigures: CycleFigures | null;
}

/** Derives episodes and cycles from `flowDays`, given oldest first. */
export function buildBleedingHistory(
  flowDays: readonly FlowDay[],
  stages: readonly LifeStage[]
): BleedingHistory {
  const pregnancies = listPregnancies(stages);
  const episodes = groupIntoEpisodes(flowDays.filter(isBleedingDay)).map(
    (episode, index, allEpisodes): BleedingEpisode => {
      const nextEpisode = allEpisodes[index + 1];
      return {
        ...episode,
        exclusion: getExclusionOnDate(pregnancies, episode.startDate),
        cycle: nextEpisode
          ? createCycle(episode.startDate, nextEpisode.startDate, pregnancies)
          : null,
      };
    }
  );
  return {
    episodes,
    spottingEpisodes: groupIntoEpisodes(flowDays.filter(day => !isBleedingDay(day))),
    cycleFigures: calculateCycleFigures(episodes.flatMap(({ cycle }) => cycle ?? [])),
  };
}

/** Scans backwards from `bleedingDate` to the first day of its episode. */
function findEpisodeStartDate(sources: FlowSources, bleedingDate: LocalDate): LocalDate {
  let startDate = bleedingDate;
  let earlierDate: LocalDate | undefined = bleedingDate;
  while (earlierDate !== undefined) {
    startDate = earlierDate;
    const precedingRange = getTrailingRange(addLocalDays(startDate, -1), MAX_GAP_DAYS + 1);
    earlierDate = listBleedingDates(sources, precedingRange)[0];
  }
  return startDate;
}

/**
 * Builds the history of `range` from its months alone. An episode under way on `range.fromDate`
 * is included from its real first day, so that the range does not shorten a cycle.
 */
export function buildBleedingHistoryInRange(
  sources: FlowSources,
  stages: readonly LifeStage[],
  range: DateRange
): BleedingHistory {
  const flowDays = listFlowDays(sources, range);
  const firstBleedingDay = flowDays.find(isBleedingDay);
  const precedingDays = firstBleedingDay
    ? listFlowDays(sources, {
        fromDate: findEpisodeStartDate(sources, firstBleedingDay.date),
        toDate: addLocalDays(range.fromDate, -1),
      })
    : [];
  return buildBleedingHistory([...precedingDays.filter(isBleedingDay), ...flowDays], stages);
}
