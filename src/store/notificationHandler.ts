import type { Services } from '@/services/Services';

import type { StoreLoader } from './storeLoader';

export const registerNotificationHandler: (
  services: Services,
  loadStore: StoreLoader
) => void = () => undefined;
