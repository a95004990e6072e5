import { useEffect, useState } from 'react';

/** Longer than a child's double tap. */
const SETTLE_MS = 450;

/** False for a moment after a control appears, so that it ignores the second half of a double tap on the one before. */
export function useSettled(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
