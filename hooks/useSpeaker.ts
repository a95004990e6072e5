import { createContext, useContext, useEffect, useMemo } from 'react';

import { createSpeaker, cue, stopAllSound } from '@/services/audio.service';
import type { MediaRef } from '@/types/question.types';
import type { Voice } from '@/types/voice.types';

export { cue, stopAllSound };

export interface OpenMedia {
  voice: Voice;
  /** The local address of each catalog file in scope. */
  uris: Record<MediaRef, string>;
}

export const MediaContext = createContext<OpenMedia>({ voice: { kind: 'clips' }, uris: {} });

/** Speaks in the scope's voice unless given another. Its sound stops when the component leaves. */
export function useSpeaker(otherVoice?: Voice | null) {
  const { voice, uris } = useContext(MediaContext);
  const speaker = useMemo(() => createSpeaker(otherVoice ?? voice, uris), [otherVoice, voice, uris]);
  useEffect(() => speaker.stop, [speaker]);
  return speaker;
}

export function playSample(voice: Voice): void {
  void createSpeaker(voice, {}).speak([cue('sample')]);
}
