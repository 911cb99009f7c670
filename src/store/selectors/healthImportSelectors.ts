import type { RootState } from '../rootReducer';

import { selectIsPro } from './entitlementSelectors';

export const selectIsAutomaticImportOn = (state: RootState) =>
  state.settings.autoImport && selectIsPro(state);

export const selectHasAutomaticImportFailed = (state: RootState) =>
  state.device.hasAutomaticImportFailed && selectIsAutomaticImportOn(state);
