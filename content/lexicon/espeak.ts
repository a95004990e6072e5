// The lexicon's sounds in the notation of espeak-ng's pt-br voice.
import type { Syllable } from './notation';
import { isVowel, type Sound } from './sounds';

const PHONEMES: Record<Sound, string> = {
  ɛ: 'E',
  ɔ: 'O',
  ã: '&~',
  ẽ: 'eIN',
  ĩ: 'iN',
  õ: 'oN',
  ũ: 'u~N',
  ʃ: 'S',
  ʒ: 'Z',
  ɲ: 'n^',
  ʎ: 'l^',
  R: 'x',
  ɾ: '*',
};
const WEAK_ENDINGS: Record<Sound, string> = { a: '&', i: 'y', u: 'U' };
const FALLING_GLIDES: Record<Sound, string> = { j: 'I', w: 'U' };

function syllablePhonemes({ text, sounds }: Syllable, isStressed: boolean, isLast: boolean): string {
  const peak = sounds.findIndex(isVowel);
  const phonemeAt = (sound: Sound, index: number) => {
    const plain = PHONEMES[sound] ?? sound;
    if (index === peak) {
      if (sound === 'õ' && sounds.includes('j')) return 'o~';
      if (sound === 'ã' && text.endsWith('n')) return '&~N';
      if (sound === 'ã' && text.endsWith('m') && !sounds.includes('w')) return '&~m';
      return isLast && !isStressed ? (WEAK_ENDINGS[sound] ?? plain) : plain;
    }
    if (index > peak) return sound === 'r' && !isLast ? '*@-' : (FALLING_GLIDES[sound] ?? plain);
    if (sound === 'ɾ' && index > 0) return 'R';
    return /[iĩj]/.test(sounds[index + 1] ?? '') ? plain.replace('t', 'tS').replace('d', 'dZ') : plain;
  };
  return sounds
    .map((sound, index) => (index === peak && isStressed ? "'" : '') + phonemeAt(sound, index))
    .join('');
}

export function espeakPhonemes(syllables: Syllable[], stress: number): string {
  const last = syllables.length - 1;
  return `[[${syllables.map((syllable, index) => syllablePhonemes(syllable, index === stress, index === last)).join('')}]]`;
}
