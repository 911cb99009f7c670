import type { SourceSample } from '@/domain/healthImport/sourceSample';
import type { SignalType } from '@/domain/samples/healthSample';

/** HealthKit always reports `unknown`, because it hides whether a read was refused. */
export type AccessStatus = 'granted' | 'denied' | 'unknown';

/** The device's health store. Only `requestAccess` may show a prompt. */
export interface HealthSource {
  isAvailable: () => Promise<boolean>;
  /** Resolves to a status for each of `types`. */
  requestAccess: (types: readonly SignalType[]) => Promise<Map<SignalType, AccessStatus>>;
  /** Resolves to the earliest instant that the app may read, or null when no limit is known. */
  getHistoryStart: () => Promise<Date | null>;
  /**
   * Resolves to every sample with `from` ≤ `start` < `to`, or to none without access. It rejects
   * rather than return a partial list. Sleep samples cover only the time asleep.
   */
  read: (type: SignalType, from: Date, to: Date) => Promise<SourceSample[]>;
}
