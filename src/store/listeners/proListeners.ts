import { appOpened } from '../actions';
import { refreshEntitlement } from '../thunks/entitlementThunks';
import type { StartListening } from '../types';

export function registerProListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appOpened,
    effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
  });
}
