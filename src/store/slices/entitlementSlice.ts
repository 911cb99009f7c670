import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FREE_ENTITLEMENT, type CachedEntitlement } from '@/domain/entitlement/entitlement';

export interface EntitlementState extends CachedEntitlement {
  /** True when the latest check did not reach the app store. */
  hasCheckFailed: boolean;
}

const initialState: EntitlementState = {
  ...FREE_ENTITLEMENT,
  checkedAt: null,
  hasCheckFailed: false,
};

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChecked(_state, action: PayloadAction<CachedEntitlement>) {
      return { ...action.payload, hasCheckFailed: false };
    },
    entitlementCheckFailed(state) {
      state.hasCheckFailed = true;
    },
  },
});

export const { entitlementChecked, entitlementCheckFailed } = entitlementSlice.actions;
export default entitlementSlice.reducer;
