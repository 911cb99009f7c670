import type React from 'react';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { EmptyState, Screen } from '@/components/common';
import { useServices } from '@/hooks/useServices';
import type { StoreLoader } from '@/store/storeLoader';
import type { AppStore } from '@/store/types';

interface StoreGateProps extends React.PropsWithChildren {
  loadStore: StoreLoader;
}

type LoadResult = { store: AppStore } | { error: unknown };

/** Keeps the splash screen up until the stored data is read, then provides the store. */
export const StoreGate: React.FC<StoreGateProps> = ({ loadStore, children }) => {
  const { appLifecycle } = useServices();
  const [result, setResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    if (result) {
      appLifecycle.hideSplashScreen();
    } else {
      loadStore().then(
        store => setResult({ store }),
        (error: unknown) => setResult({ error })
      );
    }
  }, [appLifecycle, loadStore, result]);

  if (!result) return null;
  if ('store' in result) return <Provider store={result.store}>{children}</Provider>;
  return (
    <Screen variant="root" title="Perennial">
      <EmptyState
        icon="warning-outline"
        title="Your records could not be opened"
        hint="Nothing has been changed."
        action={{ label: 'Try again', onPress: () => setResult(null) }}
      />
    </Screen>
  );
};
