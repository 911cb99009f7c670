import type React from 'react';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '@/hooks/useServices';
import NewerVersionScreen from '@/screens/recovery/NewerVersionScreen';
import RecoveryScreen from '@/screens/recovery/RecoveryScreen';
import type { PersistedState } from '@/store/persistedState';
import { isNewerVersionError } from '@/store/persistence/StorageError';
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

  const handleRetry = () => setResult(null);

  const handleRestore = async (restoredState: PersistedState) => {
    const store = await loadStore(restoredState).catch(() => null);
    if (store) setResult({ store });
    return store !== null;
  };

  if (!result) return null;
  if ('store' in result) return <Provider store={result.store}>{children}</Provider>;
  if (isNewerVersionError(result.error)) return <NewerVersionScreen onRetry={handleRetry} />;
  return <RecoveryScreen onRetry={handleRetry} onRestore={handleRestore} />;
};
