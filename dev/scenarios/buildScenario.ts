import { createEmptyRecords, type RecordArrays } from '@/domain/records/records';

import { buildEndometriosisScenario } from './endometriosis';
import { buildHrtScenario } from './hrt';
import { buildLifetimeScenario } from './lifetime';

export const SCENARIO_NAMES = ['empty', 'hrt', 'endometriosis', 'lifetime-10', 'lifetime-40'];

const DEFAULT_LIFETIME_YEARS = 40;

/** `scenarioName` is one of `SCENARIO_NAMES`, `lifetime`, or `lifetime-<years>`. */
export function buildScenario(scenarioName: string, now: Date): RecordArrays {
  if (scenarioName === 'empty') return createEmptyRecords();
  if (scenarioName === 'hrt') return buildHrtScenario(now);
  if (scenarioName === 'endometriosis') return buildEndometriosisScenario(now);

  const lifetimeMatch = /^lifetime(?:-(\d+))?$/.exec(scenarioName);
  if (!lifetimeMatch)
    throw new Error(`scenarioName "${scenarioName}" is not one of ${SCENARIO_NAMES.join(', ')}`);
  return buildLifetimeScenario(now, Number(lifetimeMatch[1] ?? DEFAULT_LIFETIME_YEARS));
}
