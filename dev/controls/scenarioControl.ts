import type { StoreLoader } from '@/store/storeLoader';

import { buildScenario, SCENARIO_NAMES } from '../scenarios/buildScenario';
import { loadRecords } from '../scenarios/loadRecords';

import type { DevControl } from './DevControl';

export function createScenarioControl(loadStore: StoreLoader): DevControl {
  return {
    name: 'scenario',
    values: SCENARIO_NAMES,
    async applyValue(scenarioName) {
      const store = await loadStore();
      await store.dispatch(loadRecords(buildScenario(scenarioName, new Date())));
    },
  };
}
