import { useEffect, useEffectEvent, useState } from 'react';

import { cue, useSpeaker } from './useSpeaker';

/** Long enough to see the star and hear "Muito bem!". */
const PRAISE_MS = 1100;

/** `praise` marks a round as solved, and `onDone` follows a moment later. */
export function usePraise(onDone: () => void) {
  const speaker = useSpeaker();
  const [isSolved, setSolved] = useState(false);
  const moveOn = useEffectEvent(onDone);

  useEffect(() => {
    if (!isSolved) return undefined;
    void speaker.speak([cue('right')]);
    const timer = setTimeout(() => moveOn(), PRAISE_MS);
    return () => clearTimeout(timer);
  }, [isSolved, speaker]);

  return { isSolved, praise: () => setSolved(true) };
}
