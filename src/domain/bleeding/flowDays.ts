import { compareStrings } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoizeByReference';

import type { CheckIn, Flow } from '../checkIns/checkIn';
import { getMonthRecords, listMonthKeys } from '../records/monthlyCollection';
import { checkInsAdapter, samplesAdapter, type RecordCollections } from '../records/records';
import { getSampleFlow, type HealthSample } from '../samples/healthSample';
import type { DateRange, LocalDate } from '../time/localDate';

export type FlowSources = Pick<RecordCollections, 'checkIns' | 'samples'>;

/** A day with bleeding or spotting. */
export interface FlowDay {
  date: LocalDate;
  flow: Exclude<Flow, 'none' | 'na'>;
}

export function isBleedingDay({ flow }: FlowDay): boolean {
  return flow !== 'spotting';
}

const BLEEDING_AMOUNTS: readonly Flow[] = ['light', 'medium', 'heavy'];

/** An answer, including `none`, overrides the sample; an imported `unspecified` keeps its amount. */
function resolveFlow(checkInFlow: Flow, sampleFlow: Flow = 'na'): Flow {
  return checkInFlow === 'unspecified' && BLEEDING_AMOUNTS.includes(sampleFlow)
    ? sampleFlow
    : checkInFlow;
}

function mergeFlowDays(checkIns: readonly CheckIn[], samples: readonly HealthSample[]): FlowDay[] {
  const flowsByDate = new Map<LocalDate, Flow>();
  for (const sample of samples) {
    if (sample.type === 'menstrual_flow') flowsByDate.set(sample.localDate, getSampleFlow(sample));
  }
  for (const { type, date, flow } of checkIns) {
    if (type === 'daily' && flow !== 'na') {
      flowsByDate.set(date, resolveFlow(flow, flowsByDate.get(date)));
    }
  }

  const flowDays: FlowDay[] = [];
  flowsByDate.forEach((flow, date) => {
    if (flow !== 'none' && flow !== 'na') flowDays.push({ date, flow });
  });
  return flowDays.sort((left, right) => compareStrings(left.date, right.date));
}

/** Lists the days of bleeding or spotting in `range`, oldest first. */
export function listFlowDays({ checkIns, samples }: FlowSources, range: DateRange): FlowDay[] {
  return mergeFlowDays(
    checkInsAdapter.listInRange(checkIns, range),
    samplesAdapter.listInRange(samples, range)
  );
}

/** Lists the dates in `range` with bleeding other than spotting, oldest first. */
export function listBleedingDates(sources: FlowSources, range: DateRange): LocalDate[] {
  return listFlowDays(sources, range)
    .filter(isBleedingDay)
    .map(({ date }) => date);
}

/** Cached until either the check-ins or the samples of the month change. */
const getMonthFlowDays = memoizeByReference((checkIns: readonly CheckIn[]) =>
  memoizeByReference((samples: readonly HealthSample[]) => mergeFlowDays(checkIns, samples))
);

/** Lists every day of bleeding or spotting, oldest first. */
export function listAllFlowDays({ checkIns, samples }: FlowSources): FlowDay[] {
  const monthKeys = [...new Set([...listMonthKeys(checkIns), ...listMonthKeys(samples)])].sort();
  return monthKeys.flatMap(monthKey =>
    getMonthFlowDays(getMonthRecords(checkIns, monthKey))(getMonthRecords(samples, monthKey))
  );
}
