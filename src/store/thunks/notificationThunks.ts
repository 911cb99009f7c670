import { listUnansweredDoses } from '@/domain/doses/unansweredDoses';
import { getLatestOccurrence } from '@/domain/reminders/occurrences';
import { getDoseSlot } from '@/domain/reminders/reminder';
import type { NotificationEvent } from '@/services/reminders/ReminderScheduler';

import {
  deferredResponsesCleared,
  responseDeferred,
  type NotificationResponse,
} from '../slices/remindersSlice';
import { notificationDelivered, notificationPressed } from '../slices/reminderStatusSlice';
import { toastDismissed } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

import { recordDose } from './doseThunks';
import { snoozeDoses } from './reminderThunks';
import { commitState, type SaveThunk } from './saveThunks';
import { detectStaleTimeZone } from './timeZoneThunks';

function applyResponse(response: NotificationResponse): SaveThunk {
  return (dispatch, getState, { reminderScheduler: { followsWallClock } }) => {
    const { reminder, action, respondedAt } = response;
    // The dose's date then comes from the local time, which a stale zone would put on another day.
    if (reminder.repeatsDaily && followsWallClock && dispatch(detectStaleTimeZone())) {
      dispatch(responseDeferred(response));
      return dispatch(commitState());
    }

    const occurrence = getLatestOccurrence(reminder, new Date(respondedAt), followsWallClock);
    const slot = getDoseSlot(occurrence);
    return dispatch(
      action === 'snooze'
        ? snoozeDoses(listUnansweredDoses(slot, getState()))
        : recordDose(slot, action)
    );
  };
}

export function applyDeferredResponses(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { deferredResponses } = getState().reminders;
    if (deferredResponses.length === 0) return;
    dispatch(deferredResponsesCleared());
    await Promise.all(deferredResponses.map(response => dispatch(applyResponse(response))));
  };
}

/** Resolves to false when `event` carries an answer that could not be stored. */
export function applyNotificationEvent(event: NotificationEvent): SaveThunk {
  return async (dispatch, _getState, { clock, reminderScheduler }) => {
    const now = clock.getNow().toISOString();
    switch (event.type) {
      case 'pressed':
        dispatch(notificationPressed());
        return true;
      case 'delivered':
        dispatch(notificationDelivered({ id: event.reminder.id, deliveredAt: now }));
        return true;
      case 'actionPressed': {
        const { reminder, action } = event;
        const isSaved = await dispatch(applyResponse({ reminder, action, respondedAt: now }));
        // Shown at the next open, hours later, the toast would seem to be about another dose.
        if (!reminderScheduler.opensAppOnAction) dispatch(toastDismissed());
        return isSaved;
      }
    }
  };
}
