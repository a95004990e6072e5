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

function swappedPair({ kind, letters }: Mistake): string[][] {
  return letters?.every(Boolean) && LETTER_FOR_LETTER.includes(kind) ? [[...letters].sort()] : [];
}

/** Why an item is in the plan, naming the letters that the child swapped most, if there are any. */
export function explainReason({ reason, areaKey }: PlanItem, { responses, quizItems }: Evidence): string {
  if (reason.kind !== 'missed') return t(`plan.reason.${reason.kind}`);

  const pairs = responses.flatMap((response) => {
    const quizItem = quizItems.get(response.itemId);
    return quizItem?.subskill === reason.subskill ? mistakesIn(quizItem, response).flatMap(swappedPair) : [];
  });
  const timesOf = (pair: string[]) => pairs.filter((each) => each.join() === pair.join()).length;
  const [first, second] = [...pairs].sort((a, b) => timesOf(b) - timesOf(a))[0] ?? [];
  if (!first || !second) return t('plan.reason.missed', { skill: t(`skills.subskills.${reason.subskill}`) });
  return t(areaKey === 'spelling' ? 'plan.reason.swappedInDictation' : 'plan.reason.swapped', {
    first,
    second,
  });
}
