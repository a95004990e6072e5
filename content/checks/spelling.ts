import { findWord } from '../lexicon';
import { loadDictionary } from '../lexicon/dictionary';
import { textsIn } from './texts';

/** A letter, digraph or syllable on a card of its own. */
const FRAGMENT = /^[^aeiouáéíóúâêôãõ ]{0,2}[aeiouáéíóúâêôãõ]{0,3}[lmnrs]?$/i;

/** The words shown or spoken that are neither in the dictionary nor among the lexicon's pseudowords. */
export async function misspelledIn(content: unknown): Promise<string[]> {
  const isWord = await loadDictionary();
  const words = textsIn(content)
    .filter((text) => !FRAGMENT.test(text))
    .flatMap((text) => text.match(/\p{L}+(-\p{L}+)*/gu) ?? []);
  return [...new Set(words)].filter((text) => !findWord(text)?.isPseudoword && !isWord(text));
}
