/**
 * The questions that end a book, a song or a text. Cards are one string, the right one first:
 *
 *   'Na feira | Na escola | No rio'      phrases
 *   'sapo, pato, guarda-chuva:umbrella'  pictures, from the lexicon or by their Noto name
 */
import { parse } from 'node:path';

import type { SUBSKILLS } from '@shared/vocabulary';

import { pictureOf } from '../questions/options';
import type { Card } from './rounds';

export interface ReadingQuestion {
  subskill: (typeof SUBSKILLS.comprehension)[number];
  ask: string;
  cards: Card[];
  hint: string;
  /** The pages, paragraphs or lines that hold the answer, counted from 1. They are heard again after the hint. */
  evidence: number[];
  /** Words of the text that are shown with the question. */
  quote?: string;
  /** All the cards are to be put in the order given. */
  isSequence?: true;
}

function cardsOf(cards: string): Card[] {
  if (cards.includes('|')) return cards.split(' | ');
  return cards.split(', ').map((card) => {
    const [name = '', icon = parse(pictureOf(name)).name] = card.split(':');
    return [name, icon];
  });
}

const about =
  (subskill: ReadingQuestion['subskill']) =>
  (ask: string, cards: string, hint: string, ...evidence: number[]): ReadingQuestion => ({
    subskill,
    ask,
    cards: cardsOf(cards),
    hint,
    evidence,
  });

export const listening = about('listening');
export const sentence = about('sentence');
export const fact = about('fact');
export const mainIdea = about('mainIdea');
export const inference = about('inference');
export const wordInContext = about('wordInContext');

export const quoting = (quote: string, question: ReadingQuestion): ReadingQuestion => ({
  ...question,
  quote,
});

export const inOrder = (question: ReadingQuestion): ReadingQuestion => ({ ...question, isSequence: true });
