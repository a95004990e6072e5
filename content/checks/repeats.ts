import type { Question } from '@/types/question.types';

import { quizItems } from '../items';
import { spelledBy } from './flaws';

/** What a child would remember of a question: what it is about, and its answer. */
export function gistOf(question: Question): string {
  const { text = '', pictures = [] } = question.stimulus ?? {};
  const gist = (...parts: unknown[]) => JSON.stringify([question.kind, ...parts]).toLowerCase();
  if (question.kind === 'tiles') return gist(spelledBy(question), question.frame);
  if (question.kind === 'adultScored') return gist(text, pictures, question.prompt, question.criterion);
  // There are few letters, so a question with no word or picture above it is told apart by its cards.
  const hasSubject = text.length > 1 || pictures.length > 0;
  const cards = hasSubject ? [] : question.options.map(({ value }) => value);
  return gist(text, pictures, question.key.toSorted(), cards.toSorted());
}

const itemsByGist = new Map(
  quizItems.filter(({ form }) => form).map(({ id, question }) => [gistOf(question), id]),
);

/** The id of the scored item that an activity's question would give away, if any. */
export const itemRepeatedBy = (question: Question) => itemsByGist.get(gistOf(question));
