import type { ChoiceQuestion, Option, Speech, TilesQuestion } from '@/types/question.types';

/** A spoken line, and the option that lights up while it is said. */
export type Line = Speech & { option?: number };

/** The prompt, then the name of each card as shown. Letter tiles speak only when tapped: there are too many. */
export function narrate(question: ChoiceQuestion | TilesQuestion, options: Option[]): Line[] {
  const names = options.flatMap(({ speech, text }, option) =>
    speech && (question.kind === 'choice' || !text) ? { ...speech, option } : [],
  );
  return [...question.prompt, ...names];
}
