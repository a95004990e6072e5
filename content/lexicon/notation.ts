/**
 * A word is written once, by syllables: `pi-PÒ-ca:popcorn`.
 *
 *   CAPITALS   the stressed syllable
 *   è ò        an open vowel that the spelling leaves unmarked (VÈ-la, BÒ-la; but GE-lo, BO-lo)
 *   ü          a u that is heard in gue, gui, que, qui (pin-GÜIM)
 *   =ks =z =s  the sound of x, where it is not that of "xale" (TÁ-xi=ks)
 *   !          espeak-ng misreads the word, so it is given the phonemes
 *   :name      the Noto picture
 */
import type { MediaRef } from '@/types/question.types';

import { noto } from '../authoring';
import { partsOf, soundsOfSyllables, type Sound } from './sounds';

export interface Syllable {
  /** As divided at school: car-ro. */
  text: string;
  sounds: Sound[];
  /** Consonants and vowels as written, a digraph counting once: "cha" is CV, "pre" CCV, "cam" CVC. */
  shape: string;
}

export interface Word {
  text: string;
  syllables: Syllable[];
  /** Index of the stressed syllable. */
  stress: number;
  sounds: Sound[];
  picture?: MediaRef;
  /** The picture has one name, so it may be shown with no voice to name it. */
  isClear: boolean;
  isPseudoword: boolean;
  isMisread: boolean;
}

const ENTRY = /^([\p{L}-]+)(?:=(ks|z|s))?(!)?(?::([a-z0-9-]+))?$/u;

const withoutMarks = (text: string) => text.replace(/è/g, 'e').replace(/ò/g, 'o').replace(/ü/g, 'u');

function shapeOf(syllable: string, next = ''): string {
  const { onset, nucleus, coda } = partsOf(syllable);
  const onsetLength = onset.replace(/[cln]h|[gq][uü]/, 'C').length;
  const isHalfOfDigraph = /^(rr|ss)/.test(coda + next);
  return 'C'.repeat(onsetLength) + 'V'.repeat(nucleus.length) + 'C'.repeat(isHalfOfDigraph ? 0 : coda.length);
}

type Traits = Partial<Pick<Word, 'isClear' | 'isPseudoword'>>;

export function parseWord(entry: string, traits: Traits = {}): Word {
  const [, divided, soundOfX, misread, icon] = ENTRY.exec(entry.normalize('NFC')) ?? [];
  if (!divided) throw new Error(`"${entry}" does not follow the lexicon's notation.`);
  const stresses = divided.split('-').map((syllable) => syllable === syllable.toUpperCase());
  if (stresses.filter(Boolean).length !== 1) {
    throw new Error(`"${entry}" needs exactly one syllable in capitals, the stressed one.`);
  }
  const stress = stresses.indexOf(true);
  const marked = divided.toLowerCase().split('-');
  const sounds = soundsOfSyllables(marked, stress, soundOfX);
  return {
    text: withoutMarks(marked.join('')),
    syllables: marked.map((syllable, index) => ({
      text: withoutMarks(syllable),
      sounds: sounds[index] ?? [],
      shape: shapeOf(syllable, marked[index + 1]),
    })),
    stress,
    sounds: sounds.flat(),
    ...(icon && { picture: noto(icon) }),
    isClear: false,
    isPseudoword: false,
    isMisread: Boolean(misread),
    ...traits,
  };
}

export function parseWords(list: string, traits?: Traits): Word[] {
  return (list.match(/\S+/g) ?? []).map((entry) => parseWord(entry, traits));
}
