import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/Services';
import { startRuntime, type Runtime } from '@/store/startRuntime';

import App from './App';

/** Starts the app on `services`. Each entry file calls it once, at module scope. */
export function registerApp(services: Services): Runtime {
  void preventAutoHideAsync();
  const runtime = startRuntime(services);
  registerRootComponent(() => <App {...runtime} />);
  return runtime;
}
