import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import { slicesReplaced } from './actions';
import appLockReducer from './slices/appLockSlice';
import backupStatusReducer from './slices/backupStatusSlice';
import deviceReducer from './slices/deviceSlice';
import entitlementReducer from './slices/entitlementSlice';
import recordReducers from './slices/recordSlices';
import remindersReducer from './slices/remindersSlice';
import reminderStatusReducer from './slices/reminderStatusSlice';
import sessionReducer from './slices/sessionSlice';
import settingsReducer from './slices/settingsSlice';

const combinedReducer = combineReducers({
  ...recordReducers,
  settings: settingsReducer,
  device: deviceReducer,
  reminders: remindersReducer,
  entitlement: entitlementReducer,
  backupStatus: backupStatusReducer,
  session: sessionReducer,
  reminderStatus: reminderStatusReducer,
  appLock: appLockReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function getInitialState(): RootState {
  return combinedReducer(undefined, { type: 'store/initialized' });
}

const rootReducer: Reducer<RootState> = (state, action) => {
  const nextState = combinedReducer(state, action);
  return slicesReplaced.match(action) ? { ...nextState, ...action.payload } : nextState;
};

export default rootReducer;
