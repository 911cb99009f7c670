import { useState } from 'react';

import type { BillingOutcome } from '@/store/thunks/entitlementThunks';
import type { AppThunk } from '@/store/types';

import { useAppDispatch } from './storeHooks';
import { useAsyncAction } from './useAsyncAction';

/** Runs one purchase or restore at a time, and holds the outcome of the latest. */
export function useBillingRequest() {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const [runRequest, isRunning] = useAsyncAction(
    async (request: AppThunk<Promise<BillingOutcome>>) => {
      setOutcome(null);
      setOutcome(await dispatch(request));
    }
  );
  return { runRequest, isRunning, outcome };
}
