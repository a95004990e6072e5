import type { ChoiceQuestion, MistakeKind, Option } from '@/types/question.types';

import { wordsIn } from '../checks/texts';
import { sayText } from '../lexicon/speech';
import { choice, type Built } from './built';
import { namedPicture, printed, silentPicture, splitCards } from './options';

/**
 * A wrong card that the text names is a wrong detail, and any other is not in the text.
 * One marked `~` fits a word or two of the text, but not the whole.
 */
function cardsAbout(text: string, cards: string, toOption: typeof printed): [Option[], Option[]] {
  const { right, wrong } = splitCards(cards);
  const kindOf = (card: string): MistakeKind => {
    if (card.startsWith('~')) return 'matchedOneWord';
    return wordsIn(text).includes(card.toLowerCase()) ? 'wrongDetail' : 'notInText';
  };
  return [
    right.map((card) => toOption(card)),
    wrong.map((card) => toOption(card.replace('~', ''), { kind: kindOf(card) })),
  ];
}

export function listenThenPick(text: string, ask: string, cards: string): Built<ChoiceQuestion> {
  return {
    format: 'listenThenPick',
    summary: `Ouvir: “${text}” ${ask}`,
    question: choice(
      { prompt: ['Escute com atenção.', text, ask].map(sayText) },
      ...cardsAbout(text, cards, namedPicture),
    ),
  };
}

/** The text is only shown, and the question only spoken. */
function readThenPick(
  format: string,
  text: string,
  ask: string,
  options: [Option[], Option[]],
): Built<ChoiceQuestion> {
  return {
    format,
    summary: `Ler: “${text}” ${ask}`,
    question: choice({ prompt: ['Leia e responda.', ask].map(sayText), stimulus: { text } }, ...options),
  };
}

export const readThenPickPicture = (text: string, ask: string, cards: string) =>
  readThenPick('readThenPickPicture', text, ask, cardsAbout(text, cards, silentPicture));

export const readThenPickWord = (text: string, ask: string, cards: string) =>
  readThenPick('readThenPickWord', text, ask, cardsAbout(text, cards, printed));

export const readThenPickPhrase = (
  text: string,
  ask: string,
  right: string,
  wrong: Record<string, MistakeKind>,
) =>
  readThenPick('readThenPickPhrase', text, ask, [
    [printed(right)],
    Object.entries(wrong).map(([phrase, kind]) => printed(phrase, { kind })),
  ]);
