import type { Clock } from './Clock';

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`promise did not settle within timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Settles as `promise` does, or rejects with `TimeoutError` after `timeoutMs`. Cancels nothing. */
export function raceWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  clock: Clock
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    void promise.then(resolve, reject).finally(cancelTimer);
  });
}
