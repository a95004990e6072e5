import type { Speech } from '@/types/question.types';

import { findWord, word, type Syllable, type Word } from '.';
import { say } from '../authoring';
import { espeakPhonemes } from './espeak';
import { parseWord } from './notation';
import type { Sound } from './sounds';

/** espeak-ng reads lh as "li", and some final l as a consonant. */
const needsPhonemes = (entry: Word) => entry.isMisread || entry.isPseudoword || /lh|l$/.test(entry.text);

/** A word or a sentence, with the right sounds for each lexicon word that espeak-ng would misread. */
export function sayText(text: string): Speech {
  const phonemes = text.toLowerCase().replace(/\p{L}+/gu, (token) => {
    const entry = findWord(token);
    return entry && needsPhonemes(entry) ? espeakPhonemes(entry.syllables, entry.stress) : token;
  });
  return say(text, phonemes.includes('[[') ? { phonemes } : {});
}

const RESPELLINGS: Record<Sound, string> = {
  a: 'á',
  ɛ: 'é',
  e: 'ê',
  i: 'í',
  ɔ: 'ó',
  o: 'ô',
  u: 'ú',
  ẽ: 'em',
  ĩ: 'im',
  õ: 'om',
  ũ: 'um',
  j: 'i',
  w: 'u',
  k: 'c',
  ʃ: 'ch',
  ʒ: 'j',
  ɲ: 'nh',
  ʎ: 'lh',
  R: 'r',
  ɾ: 'r',
};

/** Voices weaken a lone "be" to "bi", so a syllable is respelled with an accent, for the adult too. */
function sayAlone(syllable: Syllable): Speech {
  const respelled = syllable.sounds
    .map((sound) => RESPELLINGS[sound] ?? sound)
    .join('')
    .replace(/^c(?=[eiéêí])/, 'qu')
    .replace(/^g(?=[eiéêí])/, 'gu')
    .replace('ãu', 'ão');
  return say(respelled, { phonemes: espeakPhonemes([syllable], 0) });
}

/** A written syllable as it is read alone: "bo" is "bô", and "bò" is "bó". */
export function saySyllable(text: string): Speech {
  const [syllable] = parseWord(text.toUpperCase()).syllables;
  if (!syllable) throw new Error(`"${text}" is not a syllable.`);
  return sayAlone(syllable);
}

/** A word piece by piece, each as it sounds in the word: casa is "cá", "zá", and gato is "gá", "tú". */
export function saySyllablesOf(text: string): Speech[] {
  return word(text).syllables.map(sayAlone);
}

export const sayVowel = (sound: Sound): Speech => sayAlone({ text: sound, sounds: [sound], shape: 'V' });

const LETTER_NAMES = `Á BÊ CÊ DÊ É É-fe GÊ a-GÁ Í JÓ-ta CÁ É-le Ê-me Ê-ne Ó PÊ QUÊ ÉR-re ÉS-se TÊ Ú VÊ
  DÁ-blio XIS ÍP-si-lon ZÊ`.split(/\s+/);

/** A letter's name. */
export function sayLetter(letter: string): Speech {
  const capital = letter.toUpperCase();
  if (capital === 'Ç') return say(capital, { respelled: 'cê-cedilha', phonemes: "cê [[sedZ'il^&]]" });
  const name = /^[A-Z]$/.test(capital) && LETTER_NAMES[capital.charCodeAt(0) - 'A'.charCodeAt(0)];
  if (!name) throw new Error(`"${letter}" is not a letter of the alphabet.`);
  const { text, syllables, stress } = parseWord(name);
  return say(capital, { respelled: text, phonemes: espeakPhonemes(syllables, stress) });
}
