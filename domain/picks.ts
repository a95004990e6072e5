import type { Answer, ChoiceQuestion, Option, TilesQuestion } from '@/types/question.types';

/** An answer in the making: indexes of the options as shown, with null for a gap still empty. */
export type Picks = (number | null)[];

type Tappable = ChoiceQuestion | TilesQuestion;

const hasGaps = (question: Tappable) => question.kind === 'tiles' && question.frame !== undefined;

export const noPicks = (question: Tappable): Picks => (hasGaps(question) ? question.key.map(() => null) : []);

export function takeBack(question: Tappable, picks: Picks, option: number): Picks {
  return hasGaps(question)
    ? picks.map((pick) => (pick === option ? null : pick))
    : picks.filter((pick) => pick !== option);
}

/** Puts a tile at a place in the answer. In a gap it replaces the tile there; in an open row it makes room. */
export function placeAt(question: Tappable, picks: Picks, option: number, slot: number): Picks {
  if (hasGaps(question))
    return takeBack(question, picks, option).map((pick, i) => (i === slot ? option : pick));
  return [
    ...takeBack(question, picks.slice(0, slot), option),
    option,
    ...takeBack(question, picks.slice(slot), option),
  ];
}

/** A tap always does something: when the answer is full, it replaces part of it. */
export function tapOption(question: Tappable, picks: Picks, option: number): Picks {
  if (question.kind === 'choice' && question.key.length === 1) return [option];
  if (picks.includes(option)) return takeBack(question, picks, option);
  if (question.kind === 'choice') return [...picks, option].slice(-question.key.length);
  if (!hasGaps(question)) return [...picks, option];
  return placeAt(question, picks, option, picks.includes(null) ? picks.indexOf(null) : picks.length - 1);
}

/** Null until there is enough to confirm. An open row needs only one tile, which hides the answer's length. */
export function answerOf(question: Tappable, options: Option[], picks: Picks): Answer | null {
  const values = picks.flatMap((pick) => (pick === null ? [] : (options[pick]?.value ?? [])));
  const needed = question.kind === 'tiles' && !hasGaps(question) ? 1 : question.key.length;
  return values.length >= needed ? { values } : null;
}

/** The options to tap, in order, for the right answer. */
export function keyPicks({ key }: Tappable, options: Option[]): number[] {
  const picks: number[] = [];
  for (const value of key)
    picks.push(options.findIndex((option, i) => option.value === value && !picks.includes(i)));
  return picks;
}
