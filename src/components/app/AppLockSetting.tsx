import type React from 'react';
import { useState } from 'react';

import { Card, FieldError, SwitchRow } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { selectIsAppLockEnabled } from '@/store/selectors/appLockSelectors';
import { disableAppLock, enableAppLock, type AppLockFailure } from '@/store/thunks/appLockThunks';

const FAILURE_MESSAGES: Record<AppLockFailure, string> = {
  no_device_lock: 'Set a screen lock in your phone’s settings first.',
  not_authenticated: 'App lock is still off, because your phone could not confirm it was you.',
};

export const AppLockSetting: React.FC = () => {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);
  const [failure, setFailure] = useState<AppLockFailure | null>(null);

  const [handleChange] = useAsyncAction(async (shouldEnable: boolean) => {
    if (shouldEnable) {
      setFailure(await dispatch(enableAppLock()));
    } else {
      await dispatch(disableAppLock());
    }
  });

  return (
    <Card>
      <SwitchRow
        label="App lock"
        hint="Ask for your face, fingerprint or passcode, and hide Perennial in the app switcher."
        value={isEnabled}
        onChange={handleChange}
      />
      <FieldError message={failure ? FAILURE_MESSAGES[failure] : undefined} />
    </Card>
  );
};
