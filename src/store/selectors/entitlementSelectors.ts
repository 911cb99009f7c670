import { isProActive } from '@/domain/entitlement/entitlement';

import type { RootState } from '../rootReducer';

import { selectNow } from './sessionSelectors';

export const selectEntitlement = (state: RootState) => state.entitlement;

/** The only selector that decides whether Pro features are available. */
export const selectIsPro = (state: RootState) =>
  isProActive(selectEntitlement(state), selectNow(state));
