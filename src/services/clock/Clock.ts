export interface Clock {
  getNow: () => Date;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the call. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}
