import type React from 'react';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { EmptyState, Screen } from '@/components/common';
import { ScreenNoticesContext } from '@/components/common/Screen';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { selectIsAppLocked } from '@/store/selectors/appLockSelectors';
import { unlockApp } from '@/store/thunks/appLockThunks';

export const LockCover: React.FC = () => {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsAppLocked);
  const [handleUnlock] = useAsyncAction(() => dispatch(unlockApp()));

  // Neither the keyboard nor the back button may reach the screens underneath.
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  // Inside a sheet, the cover would otherwise inherit the toast and its Undo button.
  return (
    <ScreenNoticesContext value={null}>
      <Screen variant="root" title="Perennial">
        {isLocked && (
          <EmptyState
            icon="lock-closed-outline"
            title="Perennial is locked"
            hint="Unlock it the way you unlock your phone."
            action={{ label: 'Unlock', onPress: handleUnlock }}
          />
        )}
      </Screen>
    </ScreenNoticesContext>
  );
};
