import type { Services } from '@/services/Services';

import { registerNotificationHandler } from './notificationHandler';
import { createStoreLoader, type StoreLoader } from './storeLoader';

export interface Runtime {
  services: Services;
  loadStore: StoreLoader;
}

/** Starts what must work without a mounted UI, as when a notification action wakes the process. */
export function startRuntime(services: Services): Runtime {
  const loadStore = createStoreLoader(services);
  registerNotificationHandler(services, loadStore);
  return { services, loadStore };
}
