import { useState } from 'react';

import { useAppDispatch } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { BillingOutcome } from '@/store/thunks/entitlementThunks';
import type { AppThunk } from '@/store/types';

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
