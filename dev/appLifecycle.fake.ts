import type { AppLifecycle, AppStatus } from '@/services/appLifecycle/AppLifecycle';

interface FakeAppLifecycle extends AppLifecycle {
  reloadCount: number;
  setStatus: (status: AppStatus) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(status: AppStatus) => void>();
  const appLifecycle: FakeAppLifecycle = {
    reloadCount: 0,
    setStatus: status => [...listeners].forEach(listener => listener(status)),
    getVersion: () => '1.0.0',
    subscribeToStatus(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    hideSplashScreen: () => undefined,
    reloadApp() {
      appLifecycle.reloadCount += 1;
      return Promise.resolve();
    },
  };
  return appLifecycle;
}
