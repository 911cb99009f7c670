import type { HealthSource } from './HealthSource';

export function createUnavailableHealthSource(): HealthSource {
  return { isAvailable: () => Promise.resolve(false) };
}
