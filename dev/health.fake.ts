import type { Clock } from '@/services/clock/Clock';
import type { HealthSource } from '@/services/health/HealthSource';

export const createFakeHealthSource: (clock: Clock) => HealthSource = () => ({
  isAvailable: () => Promise.resolve(false),
});
