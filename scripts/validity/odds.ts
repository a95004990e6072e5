import { areasFor, levelFor } from '@shared/rules/levels';
import { type Level, SCHOOL_YEARS } from '@shared/vocabulary';

import { FORMS, quizItems } from '@/content/items';
import { judge } from '@/domain/judge';
import { arrangeOptions, itemSeed, seededRandom } from '@/domain/shuffle';
import { drawForm } from '@/domain/sitting';
import type { QuizItem } from '@/types/question.types';

import type { Guesser } from './guessers';

/** The largest share of runs in which a child who guesses may leave level 1. */
export const GUESSING_LIMIT = 0.15;

export const cells = SCHOOL_YEARS.flatMap((year) =>
  areasFor(year).flatMap((areaKey) =>
    FORMS.map((form) => ({
      name: `${year} ${areaKey} ${form}`,
      items: drawForm(quizItems, year, form)?.filter((item) => item.areaKey === areaKey) ?? [],
    })),
  ),
);

/** How often a guesser is right, through the app's own shuffle and judge. No guess passes an adult. */
export function luckOn({ id, question }: QuizItem, guesser: Guesser, runs: number): number {
  if (question.kind === 'adultScored') return 0;
  const random = seededRandom(id);
  let right = 0;
  for (let run = 0; run < runs; run++) {
    const ranked = guesser(arrangeOptions(question, itemSeed(String(run), id)), random);
    const values = ranked.slice(0, question.key.length).map(({ value }) => value);
    if (judge(question, { values })) right += 1;
  }
  return right / runs;
}

/** The chance of ending above `level`, given the chance of getting each item right. */
export function chanceAbove(level: Level, chances: number[]): number {
  const byCount = chances.reduce(
    (odds, chance) => [...odds, 0].map((odd, count) => odd * (1 - chance) + (odds[count - 1] ?? 0) * chance),
    [1],
  );
  return byCount
    .filter((_, count) => levelFor((100 * count) / chances.length) > level)
    .reduce((sum, odd) => sum + odd, 0);
}
