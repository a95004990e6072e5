// What every kind of round shares: its wording, and the short notations in which rounds are listed.
import { say, voiceInputOf } from '@/content/authoring';
import { sayLetter, sayText } from '@/content/lexicon/speech';
import { listOf } from '@/content/questions/options';
import type { Round } from '@/types/activity.types';
import type { ChoiceQuestion, Option, Speech, Stimulus, TilesQuestion } from '@/types/question.types';

/** Letters in braces are said by their names: "Antes de {E}, use {QU}." */
export function spoken(line: string | Speech): Speech {
  if (typeof line !== 'string') return line;
  if (!line.includes('{')) return sayText(line);
  const naming = (text: string, nameOf: (letter: Speech) => string | undefined) =>
    text.replace(/\{(.+?)\}/g, (_, letters: string) => [...letters].map(sayLetter).map(nameOf).join(' '));
  return say(line.replace(/[{}]/g, ''), {
    respelled: naming(line, ({ respelled }) => respelled),
    phonemes: naming(voiceInputOf(sayText(line).clip), ({ clip }) => voiceInputOf(clip)),
  });
}

export interface Telling {
  /** In place of the question's own prompt. */
  ask?: (string | Speech)[];
  stimulus?: Stimulus;
  /** How to think, never the answer. */
  hint: string;
  /** Said after the hint, such as the word in pieces. Left off the worksheet. */
  echo?: (string | Speech)[];
  onPaper: string;
  adultSays?: string;
}

export function told(question: ChoiceQuestion | TilesQuestion, telling: Telling): Round {
  const { ask = question.prompt, hint, echo = [], ...rest } = telling;
  return { ...question, ...rest, prompt: ask.map(spoken), hint: [hint, ...echo].map(spoken) };
}

const valuesOf = (options: Option[]) => options.map(({ value }) => value);

export function tap(right: Option[], wrong: Option[], telling: Telling): Round {
  return told({ kind: 'choice', prompt: [], options: [...right, ...wrong], key: valuesOf(right) }, telling);
}

/** For cards with an order of their own. */
export function tapInRow(options: Option[], right: string, telling: Telling): Round {
  return told({ kind: 'choice', prompt: [], options, keepOrder: true, key: [right] }, telling);
}

export function tapDots(count: number, telling: Telling): Round {
  const cards = [1, 2, 3, 4, 5].map((dots) => ({ value: String(dots), dots }));
  return tapInRow(cards, String(count), telling);
}

export function drag(
  right: Option[],
  spare: Option[],
  telling: Telling & Pick<TilesQuestion, 'frame'>,
): Round {
  return told({ kind: 'tiles', prompt: [], options: [...right, ...spare], key: valuesOf(right) }, telling);
}

/** "CA[V]ALO": the whole text, what the brackets hold, and the frame around them. */
export function gapsIn(pattern: string) {
  const pieces = pattern.split(/[[\]]/);
  return {
    text: pieces.join(''),
    key: pieces.filter((_, index) => index % 2 === 1),
    frame: pieces.map((piece, index) => (index % 2 === 1 ? null : piece)).filter((piece) => piece !== ''),
  };
}

/** Gives a piece the letter case of the text that the child sees. */
export const inCaseOf = (text: string) => (piece: string) =>
  text === text.toUpperCase() ? piece.toUpperCase() : piece;

export const theWord = (text: string) => `Palavra: ${text.toLowerCase()}.`;

/** "bola gato": a round for each word. */
export const perWord = (make: (text: string, all: string[]) => Round) => (list: string) =>
  listOf(list).map((text, _, all) => make(text, all));

type Maker = (first: string, rest: string[]) => Round;

const from = (make: Maker, [first = '', ...rest]: string[]) => make(first, rest);

/** "gato pato, mão pão": a round for each group of words. */
export const perGroup = (make: Maker) => (list: string) =>
  list.split(',').map((group) => from(make, listOf(group)));

/** A round for each line, whose parts are divided by a bar. */
export const perLine =
  (make: Maker) =>
  (...lines: string[]) =>
    lines.map((line) => from(make, line.split(' | ')));
