import { useContext, useEffect, useRef } from 'react';

import { CoverContext } from '@/components/common/Coverable';

import { useServices } from './useServices';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive action and resolves to her answer. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { dialogs } = useServices();
  const isCovered = useContext(CoverContext) !== null;
  const isCoveredRef = useRef(isCovered);
  useEffect(() => {
    isCoveredRef.current = isCovered;
  }, [isCovered]);

  return async ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) => {
    const actions = [{ label: confirmLabel, isDestructive: true }];
    const answer = await dialogs.showDialog({ title, message, cancelLabel, actions });
    // A native alert stays above the app lock, where anyone could answer it.
    return answer !== null && !isCoveredRef.current;
  };
}
