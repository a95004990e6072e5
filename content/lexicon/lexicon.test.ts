import { lexicon } from '.';
import { firstSound, hasAgreedSyllableCount, rhymes, shapeOf } from './compare';
import { loadDictionary } from './dictionary';

test('words are in the dictionary, and pseudowords are not', async () => {
  const isWord = await loadDictionary();
  expect(
    lexicon.filter(({ text, isPseudoword }) => isWord(text) === !!isPseudoword).map(({ text }) => text),
  ).toEqual([]);
});

test('each word is written once', () => {
  const texts = lexicon.map(({ text }) => text);
  expect(texts.filter((text, index) => texts.indexOf(text) < index)).toEqual([]);
});

test('words are compared by sound, not by letter', () => {
  expect(firstSound('cebola')).toBe(firstSound('sapo'));
  expect(firstSound('cebola')).not.toBe(firstSound('casa'));
  expect(rhymes('janela', 'vela')).toBe(true);
  expect(rhymes('janela', 'estrela')).toBe(false);
  expect(shapeOf('cobra')).toBe('CV.CCV');
  expect(['rádio', 'banana'].map(hasAgreedSyllableCount)).toEqual([false, true]);
});
