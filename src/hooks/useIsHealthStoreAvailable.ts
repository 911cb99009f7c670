import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsHealthStoreAvailable(): boolean {
  const { health } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    health.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [health]);
  return isAvailable;
}
