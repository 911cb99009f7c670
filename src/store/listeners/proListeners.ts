import { appOpened, recordsChanged } from '../actions';
import { refreshEntitlement } from '../thunks/entitlementThunks';
import { refreshExperiments } from '../thunks/experimentThunks';
import type { StartListening } from '../types';

export function registerProListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appOpened,
    effect: async (_action, { dispatch }) => {
      await Promise.all([dispatch(refreshEntitlement()), dispatch(refreshExperiments())]);
    },
  });
  startListening({
    actionCreator: recordsChanged,
    effect: async ({ payload: { checkIns = [] } }, { dispatch }) => {
      const changedCheckIns = checkIns.flatMap(({ before, after }) => [before, after]);
      const [earliestDate] = changedCheckIns.flatMap(checkIn => checkIn?.date ?? []).sort();
      if (earliestDate) await dispatch(refreshExperiments(earliestDate));
    },
  });
}
