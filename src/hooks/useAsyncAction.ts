import { useRef, useState } from 'react';

/** Wraps `action` so that a call made while it runs, such as a double tap, is ignored. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>
): [runAction: (...args: Args) => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // State alone misses a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  const runAction = (...args: Args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  };
  return [runAction, isRunning];
}
