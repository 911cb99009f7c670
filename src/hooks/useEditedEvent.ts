import { getMaximumEntryDate } from '@/domain/forms/pastDate';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { selectEventById } from '@/store/selectors/timelineSelectors';

import { useAppSelector } from './storeHooks';
import { useCloseWhenMissing } from './useCloseWhenMissing';

/** Returns the event that a form edits, if any, and the latest date that the form accepts. */
export function useEditedEvent(eventId: string | undefined) {
  const today = useAppSelector(selectToday);
  const event = useAppSelector(state => selectEventById(state, eventId));
  useCloseWhenMissing(eventId !== undefined && !event);
  return { event, today, maximumDate: getMaximumEntryDate(today, event?.localDate) };
}
