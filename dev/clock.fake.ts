import type { Clock } from '@/services/clock/Clock';

interface FakeClock extends Clock {
  /** Sets the time to `now` and fires the timers that are due by then. */
  setNow: (now: Date | string) => void;
  advanceTime: (durationMs: number) => void;
}

export function createFakeClock(initialNow: Date | string): FakeClock {
  let nowMs = new Date(initialNow).getTime();
  const timers = new Set<{ dueMs: number; callback: () => void }>();

  function setNow(now: Date | string): void {
    nowMs = new Date(now).getTime();
    for (const timer of [...timers].sort((left, right) => left.dueMs - right.dueMs)) {
      if (timer.dueMs <= nowMs && timers.delete(timer)) timer.callback();
    }
  }

  return {
    setNow,
    advanceTime: durationMs => setNow(new Date(nowMs + durationMs)),
    getNow: () => new Date(nowMs),
    startTimer(callback, delayMs) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };
}
