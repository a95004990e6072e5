import { useState } from 'react';

import { placeInLyrics } from '@/domain/lyrics';
import type { LyricLine } from '@/types/activity.types';
import type { MediaRef } from '@/types/question.types';

import { useAutoplay } from './usePrompt';
import { cue, useSpeaker } from './useSpeaker';

/** The tune has no singer, so the voice teaches the words first and the music follows. */
export function useSong(music: MediaRef, lines: LyricLine[]) {
  const speaker = useSpeaker();
  const [line, setLine] = useState<number | null>(null);
  const [sung, setSung] = useState(0);
  const words = lines.map(({ speech }) => speech);

  function show(place: { line: number | null; sung: number }) {
    setLine(place.line);
    setSung(place.sung);
  }

  async function sing() {
    show({ line: 0, sung: 0 });
    if (!(await speaker.playMusic(music, (ms) => show(placeInLyrics(lines, ms))))) return;
    show({ line: null, sung: 0 });
    await speaker.speak([cue('toQuestions')]);
  }

  async function teach() {
    if (await speaker.speak([...words, cue('singAlong')], (said) => show({ line: said, sung: 0 })))
      await sing();
  }

  useAutoplay(() => void teach());

  return { line, sung, words, teach: () => void teach(), sing: () => void sing() };
}
