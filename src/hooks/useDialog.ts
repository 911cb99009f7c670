import { useContext, useEffect, useRef } from 'react';

import { CoverContext } from '@/components/common/Coverable';
import type { Dialogs } from '@/services/dialogs/Dialogs';

import { useServices } from './useServices';

/**
 * Returns a `showDialog` that resolves to null when it is answered while the app is locked,
 * because a native alert stays interactive above the lock cover.
 */
export function useDialog(): Dialogs['showDialog'] {
  const { dialogs } = useServices();
  const isCovered = useContext(CoverContext) !== null;
  const isCoveredRef = useRef(isCovered);
  useEffect(() => {
    isCoveredRef.current = isCovered;
  }, [isCovered]);

  return async request => {
    const answer = await dialogs.showDialog(request);
    return isCoveredRef.current ? null : answer;
  };
}
