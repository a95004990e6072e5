import type { Voice, VoiceKind } from '@/types/voice.types';

/** Whether every line spoken in this content is a human recording. */
export function isAllRecorded(content: unknown): boolean {
  const flagsIn = (part: unknown): boolean[] => {
    if (typeof part !== 'object' || part === null) return [];
    return 'clip' in part ? ['recorded' in part] : Object.values(part).flatMap(flagsIn);
  };
  const flags = flagsIn(content);
  return flags.length > 0 && flags.every(Boolean);
}

/** The adult's choice, or else the most natural voice at hand: recordings, the phone's, synthetic clips. */
export function voiceFor(choice: VoiceKind | null, phoneVoiceId: string | null, recorded: boolean): Voice {
  const kind = choice ?? (recorded ? 'clips' : 'phone');
  if (kind !== 'phone') return { kind };
  return phoneVoiceId ? { kind, id: phoneVoiceId } : { kind: 'clips' };
}
