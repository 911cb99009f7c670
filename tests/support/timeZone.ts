declare const setProcessTimeZone: (timeZone: string) => void;

/** Changes the time zone until the test ends. Every test starts in Europe/London. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
