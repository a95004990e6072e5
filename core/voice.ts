import { create } from 'zustand';

import { deviceValue } from '@/services/deviceValue.service';
import { findPhoneVoice } from '@/services/voice.service';
import type { VoiceKind } from '@/types/voice.types';

interface VoiceSetting {
  /** Whose setting this is; null until one is loaded. */
  accountId: string | null;
  /** Null until the adult chooses. */
  choice: VoiceKind | null;
  phoneVoiceId: string | null;
}

const storedChoice = deviceValue<VoiceKind | null>('voice', null);

export const useVoiceSetting = create<VoiceSetting>(() => ({
  accountId: null,
  choice: null,
  phoneVoiceId: null,
}));

export async function loadVoiceSetting(accountId: string): Promise<void> {
  const [choice, phoneVoiceId] = await Promise.all([storedChoice.read(accountId), findPhoneVoice()]);
  useVoiceSetting.setState({ accountId, choice, phoneVoiceId });
}

export function chooseVoice(choice: VoiceKind): void {
  useVoiceSetting.setState({ choice });
  void storedChoice.write(useVoiceSetting.getState().accountId, choice);
}
