// Children who know nothing. Each ranks the options as shown, and takes as many as the answer needs.
import { shuffled } from '@/domain/shuffle';
import type { Option } from '@/types/question.types';

export type Guesser = (options: Option[], random: () => number) => Option[];

const MOST_CARDS = 6;

const sizeOf = ({ text, dots }: Option) => text?.length ?? dots ?? 0;

/** How much of an option's look the others share: its kind, its length, and its first and last letters. */
function likeness(option: Option, options: Option[]): number {
  const looks = ({ text, picture }: Option) => [!picture, text?.length, text?.at(0), text?.at(-1)];
  const own = looks(option);
  return options.flatMap((other) => looks(other).filter((look, index) => look === own[index])).length;
}

/** Ties are broken by chance. */
const preferring =
  (score: (option: Option, options: Option[]) => number): Guesser =>
  (options, random) =>
    shuffled(options, random)
      .map((option) => ({ option, points: score(option, options) }))
      .sort((a, b) => b.points - a.points)
      .map(({ option }) => option);

const startingAt =
  (place: number): Guesser =>
  (options) => [...options.slice(place % options.length), ...options];

/** A habit with several guessers is judged by its luckiest. */
export const HABITS: Record<string, Guesser[]> = {
  random: [shuffled],
  position: Array.from({ length: MOST_CARDS }, (_, place) => startingAt(place)),
  longest: [preferring(sizeOf)],
  oddOneOut: [preferring((option, options) => -likeness(option, options))],
};
