import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { appOpened } from '../actions';
import { selectHasRemindersOn, selectReminderSources } from '../selectors/reminderSelectors';
import { unsavedFormClosed } from '../slices/sessionSlice';
import { settingsUpdated } from '../slices/settingsSlice';
import { reloadIfTimeZoneChanged } from '../thunks/lifecycleThunks';
import { reconcileReminders } from '../thunks/reconciliationThunks';
import { requestPermissionOnce } from '../thunks/reminderThunks';
import type { StartListening } from '../types';

export function registerReminderListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state) => {
      if (state.reminders.wasNotificationPromptShown) return false;
      const isSwitchedOn =
        settingsUpdated.match(action) && action.payload.remindersEnabled === true;
      return isSwitchedOn || selectHasRemindersOn(state);
    },
    effect: (_action, { dispatch }) => dispatch(requestPermissionOnce()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      appOpened.match(action) ||
      selectReminderSources(previousState) !== selectReminderSources(state),
    effect: async (_action, { dispatch }) => {
      // The state change is rendered and its write is started before planning takes the thread.
      await yieldToEventLoop();
      await dispatch(reconcileReminders());
    },
  });

  startListening({
    actionCreator: unsavedFormClosed,
    effect: (_action, { dispatch }) => dispatch(reloadIfTimeZoneChanged()),
  });
}
