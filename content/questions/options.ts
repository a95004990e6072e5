import type { MediaRef, Mistake, Option } from '@/types/question.types';

import { word } from '../lexicon';
import { sayText } from '../lexicon/speech';

/** "bola gato" as a list. */
export const listOf = (words: string): string[] => words.match(/\S+/g) ?? [];

/** Stops the build at a question that the lexicon shows to be wrong. */
export function ensure(condition: unknown, problem: string): asserts condition {
  if (!condition) throw new Error(`Invalid question: ${problem}.`);
}

export function pictureOf(text: string): MediaRef {
  const { picture } = word(text);
  ensure(picture, `"${text}" has no picture`);
  return picture;
}

/** For a picture that nothing names. */
export function clearPictureOf(text: string): MediaRef {
  ensure(word(text).isClear, `the picture of "${text}" has a second name, so a voice must name it`);
  return pictureOf(text);
}

/** A picture that the voice names as it lights up. */
export function namedPicture(text: string, suggests?: Mistake): Option {
  return { value: text, picture: pictureOf(text), speech: sayText(text), ...(suggests && { suggests }) };
}

export function silentPicture(text: string, suggests?: Mistake): Option {
  return { value: text, picture: clearPictureOf(text), ...(suggests && { suggests }) };
}

/** A letter, syllable, word or phrase for the child to read, drawn as written and never spoken. */
export function printed(text: string, suggests?: Mistake): Option {
  return { value: text, text, ...(suggests && { suggests }) };
}

/** "pato rato | galo dado": the right options, then the wrong ones. */
export function splitCards(cards: string) {
  const [right = '', wrong = ''] = cards.split('|');
  return { right: listOf(right), wrong: listOf(wrong) };
}
