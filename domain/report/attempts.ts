import { type AreaKey, type Subskill, SUBSKILLS } from '@shared/vocabulary';

import type { Mistake, QuizItem } from '@/types/question.types';
import type { AssessmentRecord, ItemResponse } from '@/types/records.types';

import { mistakesIn } from '../mistakes';

/** An item beside what the child did with it. */
export interface Attempt extends ItemResponse {
  item: QuizItem;
  /** Wrong before the question can have been taken in. */
  hasty: boolean;
  mistakes: Mistake[];
}

export interface Tally {
  subskill: Subskill;
  right: number;
  total: number;
}

const HASTY_MS = 1000;

/** Empty unless every item and answer is on the device, since a part of them would mislead. */
export function attemptsOf({ itemIds, responses }: AssessmentRecord, items: QuizItem[]): Attempt[] {
  const attempts = itemIds.flatMap((itemId) => {
    const item = items.find(({ id }) => id === itemId);
    const response = responses.find((given) => given.itemId === itemId);
    if (!item || !response) return [];
    const hasty = item.question.kind !== 'adultScored' && !response.correct && response.msTaken <= HASTY_MS;
    // A blind tap says nothing about how the child thinks.
    return { ...response, item, hasty, mistakes: hasty ? [] : mistakesIn(item, response) };
  });
  return attempts.length === itemIds.length ? attempts : [];
}

export function inArea(attempts: Attempt[], areaKey: AreaKey): Attempt[] {
  return attempts.filter(({ item }) => item.areaKey === areaKey);
}

export function isUnsure({ answer }: Attempt): boolean {
  return 'unsure' in answer;
}

/** The counts, when half or more of what the child answered alone was hasty. */
export function rushIn(attempts: Attempt[]): { hasty: number; total: number } | null {
  const hasty = attempts.filter((attempt) => attempt.hasty).length;
  const total = attempts.filter(({ item }) => item.question.kind !== 'adultScored').length;
  return hasty > 0 && 2 * hasty >= total ? { hasty, total } : null;
}

/** In teaching order. */
export function tallySubskills(attempts: Attempt[]): Tally[] {
  return Object.values(SUBSKILLS)
    .flat()
    .flatMap((subskill) => {
      const asked = attempts.filter(({ item }) => item.subskill === subskill);
      const right = asked.filter(({ correct }) => correct).length;
      return asked.length > 0 ? { subskill, right, total: asked.length } : [];
    });
}
