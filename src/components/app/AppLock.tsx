import type React from 'react';
import { useEffect } from 'react';

import { CoverContext, Coverable } from '@/components/common/Coverable';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import type { TrackedServices } from '@/services/systemFlows';
import { selectIsAppCovered, selectIsAppLockEnabled } from '@/store/selectors/appLockSelectors';
import { watchAppLock } from '@/store/watchAppLock';

import { LockCover } from './LockCover';

interface AppLockProps extends React.PropsWithChildren {
  services: TrackedServices;
}

const LOCK_COVER = <LockCover />;

/** Renders the lock cover over `children` without unmounting them, which preserves form state. */
export const AppLock: React.FC<AppLockProps> = ({ services, children }) => {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);
  const isCovered = useAppSelector(selectIsAppCovered);

  useEffect(() => watchAppLock(services, dispatch), [dispatch, services]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    void services.security.setSwitcherProtection(true);
    return () => void services.security.setSwitcherProtection(false);
  }, [isEnabled, services]);

  return (
    <CoverContext value={isCovered ? LOCK_COVER : null}>
      <Coverable>{children}</Coverable>
    </CoverContext>
  );
};
