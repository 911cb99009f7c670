import { createSlice } from '@reduxjs/toolkit';

export interface EntitlementState {
  pro: boolean;
}

const initialState: EntitlementState = { pro: false };

const entitlementSlice = createSlice({ name: 'entitlement', initialState, reducers: {} });

export default entitlementSlice.reducer;
