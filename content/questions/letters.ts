import type { AdultQuestion, Asking, ChoiceQuestion, Mistake, Option } from '@/types/question.types';

import { word } from '../lexicon';
import { firstSound, syllablesOf } from '../lexicon/compare';
import { partsOf, type Sound } from '../lexicon/sounds';
import { sayLetter, sayText } from '../lexicon/speech';
import { choice, type Built } from './built';
import { letterMistake, readingMistake } from './mistakes';
import { ensure, listOf, pictureOf, printed, silentPicture, splitCards } from './options';

/** A card in lower case stands for that word's picture; any other is drawn as written. */
function writingAmongSigns(format: string, asked: string, cards: string): Built<ChoiceQuestion> {
  const { right, wrong } = splitCards(cards);
  ensure(
    right.length === 2 && right.every((text) => /^[A-Z]+$/.test(text)),
    `"${cards}" needs two written cards`,
  );
  ensure(!wrong.some((text) => /[A-Z01]/.test(text)), `a wrong card of "${cards}" can pass for a letter`);
  return {
    format,
    summary: `Achar ${asked} entre outros sinais`,
    question: choice(
      { prompt: [sayText(`Toque nos dois cartões que têm ${asked}.`)] },
      right.map((text) => printed(text)),
      wrong.map((text) => (/\p{Ll}/u.test(text) ? silentPicture : printed)(text, { kind: 'notWriting' })),
    ),
  };
}

export const lettersAmongSigns = (cards: string) => writingAmongSigns('lettersAmongSigns', 'letras', cards);
export const wordsAmongSigns = (cards: string) =>
  writingAmongSigns('wordsAmongSigns', 'palavras escritas', cards);

function letterChoice(asking: Asking, letter: string, others: string): ChoiceQuestion {
  return choice(
    asking,
    [printed(letter)],
    listOf(others).map((other) => printed(other, letterMistake(letter, other))),
  );
}

export function findLetter(letter: string, others: string): Built<ChoiceQuestion> {
  return {
    format: 'findLetter',
    summary: `Achar a letra ${letter} pelo nome`,
    question: letterChoice({ prompt: [sayText('Toque na letra:'), sayLetter(letter)] }, letter, others),
  };
}

/** In the North-East these have other names too (fê, guê, ji, lê), which an adult might mark wrong. */
const REGIONAL_NAMES = 'FGJLMNRS';

export function nameLetter(letter: string): Built<AdultQuestion> {
  ensure(!REGIONAL_NAMES.includes(letter), `the name of ${letter} varies by region`);
  return {
    format: 'nameLetter',
    summary: `Dizer o nome da letra ${letter}`,
    question: {
      kind: 'adultScored',
      prompt: [sayText('Fale o nome desta letra.')],
      stimulus: { text: letter },
      criterion: sayText('A criança disse o nome certo da letra?'),
      model: sayLetter(letter),
    },
  };
}

/** Every way to write the sounds that have more than one, or that are not written with their own symbol. */
const SPELLINGS: Record<Sound, string> = {
  k: 'c k q qu',
  g: 'g gu',
  s: 's c ç ss x',
  z: 'z s x',
  ʃ: 'ch x',
  ʒ: 'j g',
  R: 'r rr h',
};

export function letterOfFirstSound(target: string, letter: string, others: string): Built<ChoiceQuestion> {
  const spells = (text: string) =>
    listOf(SPELLINGS[firstSound(target)] ?? firstSound(target)).includes(text.toLowerCase());
  ensure(
    spells(letter) && target.startsWith(letter.toLowerCase()),
    `"${target}" does not start with ${letter}`,
  );
  ensure(!listOf(others).some(spells), `one of "${others}" can also spell the first sound of "${target}"`);
  const card = letter.length === 1 ? 'na letra' : 'no cartão';
  const prompt = [`Toque ${card} que faz o primeiro som de:`, target].map(sayText);
  return {
    format: 'letterOfFirstSound',
    focus: target,
    summary: `Achar como se escreve o primeiro som de ${target.toUpperCase()}`,
    question: letterChoice({ prompt, stimulus: { pictures: [pictureOf(target)] } }, letter, others),
  };
}

export function writtenLastSyllable(target: string, others: string): Built<ChoiceQuestion> {
  const syllable = syllablesOf(target).at(-1) ?? '';
  return {
    format: 'writtenLastSyllable',
    focus: target,
    summary: `Achar a última sílaba de ${target.toUpperCase()}`,
    question: choice(
      {
        prompt: ['Toque na última sílaba de:', target].map(sayText),
        stimulus: { pictures: [pictureOf(target)] },
      },
      [printed(syllable)],
      listOf(others).map((other) => printed(other, readingMistake(syllable, other))),
    ),
  };
}

export function matchLowerCase(capital: string, others: string): Built<ChoiceQuestion> {
  const prompt = [sayText('Esta letra é maiúscula. Toque na mesma letra, só que minúscula.')];
  return {
    format: 'matchLowerCase',
    summary: `Achar a minúscula de ${capital}`,
    question: letterChoice({ prompt, stimulus: { text: capital } }, capital.toLowerCase(), others),
  };
}

const CURSIVE_LOOKALIKES = ['b e f h k l', 'm n r s u v', 'g j p q y z', 'a d o'].map(listOf);

function cursiveMistake(right: string, taken: string): Mistake {
  const swaps = [...right].flatMap((letter, index): [string, string][] =>
    letter === taken[index] ? [] : [[letter, taken.charAt(index)]],
  );
  const looksAlike = (swap: string[]) =>
    CURSIVE_LOOKALIKES.some((group) => swap.every((letter) => group.includes(letter)));
  if (swaps[0] && right.length === taken.length && swaps.every(looksAlike)) {
    return { ...letterMistake(...swaps[0]), kind: 'similarLetters' };
  }
  return (right.length === 1 ? letterMistake : readingMistake)(right, taken);
}

/** A letter or word in one hand, to be found in the other. */
export function matchCursive(
  cardsIn: 'cursive' | 'print',
  text: string,
  others: string,
): Built<ChoiceQuestion> {
  const areCursive = cardsIn === 'cursive';
  const what = text.length === 1 ? 'letra' : 'palavra';
  const hand = areCursive ? 'letra cursiva' : 'letra de forma';
  const card = (option: Option): Option => (areCursive ? { ...option, cursive: true } : option);
  return {
    format: `matchCursive:${cardsIn}:${text.length}`,
    summary: areCursive
      ? `Achar a ${what} “${text}” em cursiva`
      : `Reconhecer a ${what} “${text}”, escrita em cursiva`,
    question: choice(
      {
        prompt: [sayText(`Olhe a ${what} de cima. Toque na mesma ${what}, escrita em ${hand}.`)],
        stimulus: areCursive ? { text } : { text, cursive: true },
      },
      [card(printed(text))],
      listOf(others).map((other) => card(printed(other, cursiveMistake(text, other)))),
    ),
  };
}

/** The sound of a letter that opens exactly one syllable of the word. */
function valueIn(letter: string, text: string): Sound | undefined {
  const opened = word(text).syllables.filter((syllable) => partsOf(syllable.text).onset.startsWith(letter));
  ensure(
    opened.length === 1 && text.match(RegExp(`${letter}+`, 'g'))?.length === 1,
    `"${text}" needs exactly one ${letter}`,
  );
  return opened[0]?.sounds[0];
}

/** The two printed words in which the letter sounds like the start of the spoken one. */
export function letterValue(letter: string, like: string, cards: string): Built<ChoiceQuestion> {
  const { right, wrong } = splitCards(cards);
  for (const text of [...right, ...wrong]) {
    ensure(
      (valueIn(letter, text) === firstSound(like)) === right.includes(text),
      `the ${letter} of "${text}" goes against the key`,
    );
  }
  return {
    format: `letterValue:${letter}`,
    summary: `Achar as duas palavras em que ${letter.toUpperCase()} tem o som do começo de ${like.toUpperCase()}`,
    question: choice(
      {
        prompt: [
          sayText('Toque nas duas palavras em que a letra'),
          sayLetter(letter),
          sayText('tem o mesmo som do começo de:'),
          sayText(like),
        ],
        stimulus: { text: letter },
      },
      right.map((text) => printed(text)),
      wrong.map((text) => printed(text, { kind: 'otherLetterValue' })),
    ),
  };
}
