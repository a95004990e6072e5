import * as PhoneSpeech from 'expo-speech';
import { Platform } from 'react-native';

/** Android starts its speech engine first; a browser with no voices never answers. */
const LISTING_LIMIT_MS = Platform.OS === 'web' ? 500 : 5000;
const RATE = 0.9;

type ListedVoice = PhoneSpeech.Voice & Partial<Pick<PhoneSpeech.WebVoice, 'localService'>>;

const isBrazilian = ({ language }: ListedVoice) => /^(pt|por)[-_]BRA?$/i.test(language);

/** A network voice would fail offline, and send the text to its maker. */
const isOffline = ({ identifier, localService }: ListedVoice) => localService ?? !/network/i.test(identifier);

/** Android names its installed voices "-local"; Apple's Eloquence voices sound like robots. */
const merit = ({ identifier, quality }: ListedVoice) =>
  (/-local$/i.test(identifier) ? 2 : 0) +
  (quality === PhoneSpeech.VoiceQuality.Enhanced ? 1 : 0) -
  (/eloquence/i.test(identifier) ? 2 : 0);

/** The id of the device's best offline Brazilian voice, if it has one. */
export async function findPhoneVoice(): Promise<string | null> {
  const voices = await new Promise<ListedVoice[]>((resolve) => {
    const limit = setTimeout(() => resolve([]), LISTING_LIMIT_MS);
    PhoneSpeech.getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(limit));
  });
  const usable = voices.filter((voice) => isBrazilian(voice) && isOffline(voice));
  return usable.sort((a, b) => merit(b) - merit(a))[0]?.identifier ?? null;
}

/** Settles when the text has been said or `signal` stops it. False when the voice did not work. */
export function speakWithPhone(text: string, voiceId: string, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    let hasStarted = false;
    // Some engines never report the end.
    const limit = setTimeout(cutShort, 3000 + text.length * 130);
    function finish(worked: boolean) {
      clearTimeout(limit);
      signal.removeEventListener('abort', cutShort);
      resolve(worked);
    }
    function cutShort() {
      void PhoneSpeech.stop();
      finish(hasStarted);
    }
    signal.addEventListener('abort', cutShort);
    // Voices spell out words in capitals.
    PhoneSpeech.speak(text.toLowerCase(), {
      // Given only a language, Android silently falls back to the device's own.
      voice: voiceId,
      language: 'pt-BR',
      rate: RATE,
      onStart: () => void (hasStarted = true),
      onDone: () => finish(true),
      onStopped: () => finish(true),
      onError: () => finish(false),
    });
  });
}
