import type { RootState } from '../rootReducer';

export const selectSettings = (state: RootState) => state.settings;
export const selectHasAcceptedDisclaimer = (state: RootState) =>
  state.settings.disclaimerAcceptedAt !== null;
