import { useEffect, useRef } from 'react';

import { usePaused } from './useLock';

/** Gives a function that reads the milliseconds since the component appeared, less the time paused or away. */
export function useStopwatch(): () => number {
  const isPaused = usePaused();
  const banked = useRef(0);
  const runningSince = useRef<number | null>(null);

  useEffect(() => {
    if (isPaused) return undefined;
    const start = performance.now();
    runningSince.current = start;
    return () => {
      banked.current += performance.now() - start;
      runningSince.current = null;
    };
  }, [isPaused]);

  return () =>
    banked.current + (runningSince.current === null ? 0 : performance.now() - runningSince.current);
}
