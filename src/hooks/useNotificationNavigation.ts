import { StackActions, TabActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { navigationRef } from '@/navigation/navigationRef';
import { selectHasUnhandledPress } from '@/store/selectors/reminderSelectors';
import { notificationPressHandled } from '@/store/slices/reminderStatusSlice';

import { useAppDispatch, useAppSelector } from './storeHooks';

/** Opens Today after a tap on a notification. */
export function useNotificationNavigation(): void {
  const dispatch = useAppDispatch();
  const hasUnhandledPress = useAppSelector(selectHasUnhandledPress);

  useEffect(() => {
    if (!hasUnhandledPress) return;
    dispatch(notificationPressHandled());
    // A navigator that is still mounting starts on Today.
    if (!navigationRef.isReady()) return;
    // Unlike nested `screen` params, a dispatched action lets a form ask before it is discarded.
    navigationRef.dispatch(TabActions.jumpTo('TodayTab'));
    navigationRef.dispatch(StackActions.popTo('Today'));
  }, [dispatch, hasUnhandledPress]);
}
