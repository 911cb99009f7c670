import type { Services } from '@/services/Services';
import { trackSystemFlows, type TrackedServices } from '@/services/systemFlows';

import { registerNotificationHandler } from './notificationHandler';
import { createStoreLoader, type StoreLoader } from './storeLoader';

export interface Runtime {
  services: TrackedServices;
  loadStore: StoreLoader;
}

/** Starts what must work without a mounted UI, as when a notification action wakes the process. */
export function startRuntime(entryServices: Services): Runtime {
  const services = trackSystemFlows(entryServices);
  const loadStore = createStoreLoader(services);
  registerNotificationHandler(services, loadStore);
  return { services, loadStore };
}
