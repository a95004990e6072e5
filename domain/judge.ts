import type { Answer, Question } from '@/types/question.types';

const sameOrder = (a: string[], b: string[]) =>
  a.length === b.length && a.every((value, i) => value === b[i]);

/** "Não sei", and an answer of the wrong shape for its question, are wrong. */
export function judge(question: Question, answer: Answer): boolean {
  if (question.kind === 'adultScored') return 'verdict' in answer && answer.verdict;
  if (!('values' in answer)) return false;
  if (question.kind === 'choice') return sameOrder([...answer.values].sort(), [...question.key].sort());
  if (question.frame) return sameOrder(answer.values, question.key);
  // An open row is judged by what it spells: two R tiles are as good as one RR tile.
  return answer.values.join('') === question.key.join('');
}
