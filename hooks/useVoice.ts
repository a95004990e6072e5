import { useEffect, useMemo } from 'react';

import { useSession } from '@/core/session';
import { loadVoiceSetting, useVoiceSetting } from '@/core/voice';
import { isAllRecorded, voiceFor } from '@/domain/voiceChoice';

/** The voice that speaks this content. It is null for a moment, while the device lists its voices. */
export function useVoice(content?: unknown) {
  const accountId = useSession((session) => session.accountId);
  const { accountId: loadedFor, choice, phoneVoiceId } = useVoiceSetting();
  const isLoaded = loadedFor === accountId;
  const recorded = useMemo(() => isAllRecorded(content), [content]);

  useEffect(() => {
    if (accountId && !isLoaded) void loadVoiceSetting(accountId);
  }, [accountId, isLoaded]);

  const voice = useMemo(
    () => (isLoaded ? voiceFor(choice, phoneVoiceId, recorded) : null),
    [isLoaded, choice, phoneVoiceId, recorded],
  );
  return { voice, phoneVoiceId };
}
