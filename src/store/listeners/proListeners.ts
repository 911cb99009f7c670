import { appOpened, recordsChanged } from '../actions';
import { refreshEntitlement } from '../thunks/entitlementThunks';
import { refreshExperiments } from '../thunks/experimentThunks';
import type { StartListening } from '../types';

export function registerProListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appOpened,
    effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
  });
  startListening({
    predicate: action =>
      appOpened.match(action) ||
      (recordsChanged.match(action) && action.payload.checkIns !== undefined),
    effect: (_action, { dispatch }) => dispatch(refreshExperiments()),
  });
}
