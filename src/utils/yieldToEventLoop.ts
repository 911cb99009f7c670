/** Resolves in a later macrotask, so that rendering and touch handling run during long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
