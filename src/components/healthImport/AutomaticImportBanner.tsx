import type React from 'react';

import { Banner } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { selectHasAutomaticImportFailed } from '@/store/selectors/healthImportSelectors';
import { runAutomaticImport } from '@/store/thunks/healthImportThunks';

export const AutomaticImportBanner: React.FC = () => {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(selectHasAutomaticImportFailed);
  const [handleRetry, isRetrying] = useAsyncAction(() => dispatch(runAutomaticImport()));
  if (!hasFailed || isRetrying) return null;

  return (
    <Banner
      variant="warning"
      title="Automatic import did not finish"
      message="Everything already imported is still here."
      action={{ label: 'Try again', onPress: handleRetry }}
    />
  );
};
