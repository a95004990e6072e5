import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { voiceFor } from '@/domain/voiceChoice';

import { useSpeaker } from './useSpeaker';
import { useVoice } from './useVoice';

/** Reads free text to the adult. No clip exists for it, so it needs the phone's own voice. */
export function useReadAloud(text: string) {
  const { phoneVoiceId } = useVoice();
  const speaker = useSpeaker(useMemo(() => voiceFor('phone', phoneVoiceId, false), [phoneVoiceId]));
  const [reading, setReading] = useState(false);
  useFocusEffect(useCallback(() => speaker.stop, [speaker]));

  function toggle() {
    if (reading) return speaker.stop();
    setReading(true);
    void speaker.speak([{ text, clip: '' }]).then(() => setReading(false));
  }

  return { available: phoneVoiceId !== null, reading, toggle };
}
