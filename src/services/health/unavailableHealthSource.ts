import type { HealthSource } from './HealthSource';

/** The source of a build without a health store binding, which hides Health import. */
export function createUnavailableHealthSource(): HealthSource {
  return {
    isAvailable: () => Promise.resolve(false),
    requestAccess: types => Promise.resolve(new Map(types.map(type => [type, 'denied']))),
    getHistoryStart: () => Promise.resolve(null),
    read: () => Promise.resolve([]),
  };
}
