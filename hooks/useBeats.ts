import { useEffect, useEffectEvent, useState } from 'react';

import type { Beat } from '@/domain/example';
import type { Speech } from '@/types/question.types';

import { usePaused } from './useLock';
import { cue, useSpeaker } from './useSpeaker';

/** Long enough for a small child's eyes to follow the hand. */
const SHORTEST_BEAT_MS = 900;

export function linesOf({ say }: Beat): Speech[] {
  if (!say) return [];
  return [typeof say === 'string' ? cue(say) : say];
}

/** Plays the beats in turn and gives the one on screen. After a pause, that beat starts over. */
export function useBeats(beats: Beat[], onEnd: () => void): Beat | undefined {
  const speaker = useSpeaker();
  const isPaused = usePaused();
  const [index, setIndex] = useState(0);
  const beat = beats[index];
  const goOn = useEffectEvent(() => (index + 1 < beats.length ? setIndex(index + 1) : onEnd()));

  useEffect(() => {
    if (!beat || isPaused) return undefined;
    let isCurrent = true;
    const said = speaker.speak(linesOf(beat));
    const timer = setTimeout(() => void said.then(() => isCurrent && goOn()), SHORTEST_BEAT_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [beat, isPaused, speaker]);

  return beat;
}
