import { judge } from '@/domain/judge';
import type { Answer, QuizItem } from '@/types/question.types';
import type { Assessment } from '@/types/records.types';

import { useRecordAnswer } from './useRecordChanges';

/** Resolves once the judged answer is on the device. */
export type SaveAnswer = (item: QuizItem, answer: Answer, msTaken: number) => Promise<void>;

export function useSaveAnswer({ id: assessmentId, childId }: Assessment): SaveAnswer {
  const { mutateAsync } = useRecordAnswer();
  return ({ id: itemId, question }, answer, msTaken) =>
    mutateAsync({
      childId,
      assessmentId,
      response: { itemId, answer, correct: judge(question, answer), msTaken },
    });
}
