import { isAnyOf } from '@reduxjs/toolkit';

import { entitlementChecked, entitlementCheckFailed } from '../slices/entitlementSlice';
import { runAutomaticImport } from '../thunks/healthImportThunks';
import type { StartListening } from '../types';

export function registerHealthListeners(startListening: StartListening): void {
  startListening({
    // Every `appOpened` starts an entitlement check, and the import depends on its result.
    matcher: isAnyOf(entitlementChecked, entitlementCheckFailed),
    effect: async (_action, listenerApi) => {
      // Unsubscribing prevents overlapping runs.
      listenerApi.unsubscribe();
      await listenerApi.dispatch(runAutomaticImport());
      listenerApi.subscribe();
    },
  });
}
