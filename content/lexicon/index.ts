import { parseWords, type Word } from './notation';
import { gamePseudowords, gameWords } from './words/games';
import { itemPseudowords, itemWords } from './words/items';
import { clearPictures, namedPictures } from './words/pictures';
import { spokenWords } from './words/spoken';

export type { Syllable, Word } from './notation';

export const lexicon: Word[] = [
  ...parseWords(clearPictures, { isClear: true }),
  ...[namedPictures, gameWords, itemWords, spokenWords].flatMap((list) => parseWords(list)),
  ...[itemPseudowords, gamePseudowords].flatMap((list) => parseWords(list, { isPseudoword: true })),
];

const byText = new Map(lexicon.map((entry) => [entry.text, entry] as const));

/** A word by its spelling, in any letter case. */
export function findWord(text: string): Word | undefined {
  return byText.get(text.toLowerCase());
}

export function word(text: string): Word {
  const found = findWord(text);
  if (!found) throw new Error(`"${text}" is not in the lexicon: add it under content/lexicon/words.`);
  return found;
}
