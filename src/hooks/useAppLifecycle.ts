import { useEffect } from 'react';

import { selectToday } from '@/store/selectors/sessionSelectors';
import { clockTicked } from '@/store/slices/sessionSlice';
import { handleAppOpen, reloadIfTimeZoneChanged } from '@/store/thunks/lifecycleThunks';

import { useAppDispatch, useAppSelector } from './storeHooks';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/** Keeps the store's clock current, and runs the open tasks at launch, foreground and midnight. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle, clock } = useServices();
  const today = useAppSelector(selectToday);

  useEffect(() => {
    void dispatch(handleAppOpen());
    return appLifecycle.subscribeToStatus(status => {
      if (status === 'active') void dispatch(handleAppOpen());
    });
  }, [appLifecycle, dispatch, today]);

  useEffect(() => {
    let cancelTimer: () => void;
    const scheduleTick = () => {
      cancelTimer = clock.startTimer(
        () => {
          dispatch(clockTicked(clock.getNow()));
          void dispatch(reloadIfTimeZoneChanged());
          scheduleTick();
        },
        MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS)
      );
    };
    scheduleTick();
    return () => cancelTimer();
  }, [clock, dispatch]);
}
