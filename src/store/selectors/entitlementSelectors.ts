import type { RootState } from '../rootReducer';

export const selectIsPro = (state: RootState) => state.entitlement.pro;
