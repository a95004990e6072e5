import type { Mistake, MistakeKind, QuizItem } from '@/types/question.types';
import type { ItemResponse, PlanItem } from '@/types/records.types';
import { t } from '@/utils/i18n';

import { mistakesIn } from './mistakes';

const LETTER_FOR_LETTER: MistakeKind[] = [
  'voicing',
  'similarLetters',
  'vowelSwap',
  'multipleSpellings',
  'speechBased',
];

export interface Evidence {
  responses: readonly ItemResponse[];
  quizItems: ReadonlyMap<string, QuizItem>;
}

/** "F/V", whichever way round they were swapped. */
export const letterPair = (letters: readonly string[]) =>
  letters
    .map((letter) => letter.toUpperCase())
    .sort()
    .join('/');

function swappedPair({ kind, letters }: Mistake): string[] {
  return letters && LETTER_FOR_LETTER.includes(kind) ? [letterPair(letters)] : [];
}

/** Why an item is in the plan. Of the letters that its activity practises, it names those swapped most. */
export function explainReason(
  { reason, areaKey }: PlanItem,
  practised: string[],
  { responses, quizItems }: Evidence,
): string {
  if (reason.kind !== 'missed') return t(`plan.reason.${reason.kind}`);

  const pairs = responses
    .flatMap((response) => {
      const quizItem = quizItems.get(response.itemId);
      return quizItem?.areaKey === areaKey ? mistakesIn(quizItem, response).flatMap(swappedPair) : [];
    })
    .filter((pair) => practised.includes(pair));
  const timesOf = (pair: string) => pairs.filter((each) => each === pair).length;
  const [first, second] = [...pairs].sort((a, b) => timesOf(b) - timesOf(a))[0]?.split('/') ?? [];
  if (!first || !second) return t('plan.reason.missed', { skill: t(`skills.subskills.${reason.subskill}`) });
  return t(areaKey === 'spelling' ? 'plan.reason.swappedInDictation' : 'plan.reason.swapped', {
    first,
    second,
  });
}
