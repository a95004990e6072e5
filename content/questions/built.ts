import type { Asking, ChoiceQuestion, Option, Question } from '@/types/question.types';

/** What a builder gives: the question, and what reports and checks need to know about it. */
export interface Built<Q extends Question = Question> {
  question: Q;
  /** What was asked, in a line for the adult. */
  summary: string;
  /** Questions of one format differ only in their words. */
  format: string;
  /** The lexicon word that the question is about. */
  focus?: string;
}

export function choice(asking: Asking, right: Option[], wrong: Option[]): ChoiceQuestion {
  return { kind: 'choice', ...asking, options: [...right, ...wrong], key: right.map(({ value }) => value) };
}
