import type { Clock } from './Clock';

export const systemClock: Clock = {
  getNow: () => new Date(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
