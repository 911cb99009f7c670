import { subDays } from 'date-fns/subDays';

import type { SourceSample } from '@/domain/healthImport/sourceSample';
import type { SignalType } from '@/domain/samples/healthSample';
import { listDates, toLocalDate } from '@/domain/time/localDate';
import type { Clock } from '@/services/clock/Clock';
import type { AccessStatus, HealthSource } from '@/services/health/HealthSource';

import { generateSourceSamples } from './healthSamples';

const DELAY_MS = 20_000;
const PAGE_SIZE = 1000;
const LIMITED_HISTORY_DAYS = 30;

export const HEALTH_MODES = [
  'granted',
  'denied',
  'steps-only',
  'hidden-refusal',
  'limited-history',
  'late-watch',
  'delay',
  'error',
  'second-page-error',
  'unavailable',
] as const;
type HealthMode = (typeof HEALTH_MODES)[number];

export interface FakeHealthSource extends HealthSource {
  promptCount: number;
  /** Setting `denied` after a grant revokes it; `error` is also how a locked iPhone responds. */
  setMode: (mode: HealthMode) => void;
  /** Replaces the generated samples. */
  setSamples: (samples: SourceSample[]) => void;
}

export function createFakeHealthSource(clock: Clock): FakeHealthSource {
  let mode: HealthMode = 'granted';
  let fixedSamples: SourceSample[] | null = null;
  const requestedTypes = new Set<SignalType>();

  function getAccessStatus(type: SignalType): AccessStatus {
    if (mode === 'hidden-refusal') return 'unknown';
    if (mode === 'steps-only') return type === 'steps' ? 'granted' : 'denied';
    return mode === 'denied' || mode === 'unavailable' ? 'denied' : 'granted';
  }

  function getHistoryStart(): Date | null {
    return mode === 'limited-history' ? subDays(clock.getNow(), LIMITED_HISTORY_DAYS) : null;
  }

  function isReadable({ start, end, origin }: SourceSample): boolean {
    const historyStart = getHistoryStart();
    if (historyStart && new Date(start) < historyStart) return false;
    if (mode === 'late-watch' && origin === 'watch') return false;
    return new Date(end) <= clock.getNow();
  }

  function listSamples(type: SignalType, from: Date, to: Date): SourceSample[] {
    const dates = listDates(toLocalDate(from), toLocalDate(to));
    return (fixedSamples ?? dates.flatMap(date => generateSourceSamples(type, date)))
      .filter(sample => sample.type === type && isReadable(sample))
      .filter(({ start }) => new Date(start) >= from && new Date(start) < to);
  }

  const source: FakeHealthSource = {
    promptCount: 0,
    setMode(nextMode) {
      mode = nextMode;
    },
    setSamples(samples) {
      fixedSamples = samples;
    },
    isAvailable: () => Promise.resolve(mode !== 'unavailable'),
    requestAccess(types) {
      source.promptCount += 1;
      for (const type of types) requestedTypes.add(type);
      return Promise.resolve(new Map(types.map(type => [type, getAccessStatus(type)])));
    },
    getHistoryStart: () => Promise.resolve(getHistoryStart()),
    async read(type, from, to) {
      if (mode === 'error') throw new Error('health store is unreadable in mode "error"');
      if (mode === 'delay') await new Promise<void>(resolve => clock.startTimer(resolve, DELAY_MS));
      if (!requestedTypes.has(type) || getAccessStatus(type) !== 'granted') return [];
      const samples = listSamples(type, from, to);
      if (mode === 'second-page-error' && samples.length > PAGE_SIZE) {
        throw new Error(`read of type ${type} failed after ${PAGE_SIZE} samples`);
      }
      return samples;
    },
  };
  return source;
}
