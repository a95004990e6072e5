import { useRef, useState } from 'react';

import { answerOf, noPicks, type Picks, tapOption } from '@/domain/picks';
import type { Answer, ChoiceQuestion, Option, TilesQuestion } from '@/types/question.types';

/** Two taps on one thing within this time are one tap. */
const DOUBLE_TAP_MS = 350;

const clock = () => performance.now();

/** What the child has selected and not yet confirmed: some options, or "não sei". */
export function useAnswerDraft(question: ChoiceQuestion | TilesQuestion, options: Option[]) {
  const [draft, setDraft] = useState<Picks | 'unsure'>(() => noPicks(question));
  const lastTap = useRef({ option: -1, wasInRow: false, at: 0 });
  const picksOf = (state: typeof draft) => (state === 'unsure' ? noPicks(question) : state);
  const picks = picksOf(draft);
  const change = (update: (picks: Picks) => Picks) => setDraft((state) => update(picksOf(state)));

  function tap(option: number) {
    const last = lastTap.current;
    const next = {
      option,
      wasInRow: question.kind === 'tiles' && picks.includes(option),
      at: clock(),
    };
    // A tile taken back lets its neighbour slide under the same finger.
    const isSameSpot = next.wasInRow ? last.wasInRow : !last.wasInRow && last.option === option;
    if (isSameSpot && next.at - last.at < DOUBLE_TAP_MS) return;
    lastTap.current = next;
    change((current) => tapOption(question, current, option));
  }

  const answer: Answer | null = draft === 'unsure' ? { unsure: true } : answerOf(question, options, picks);
  return {
    picks,
    answer,
    isUnsure: draft === 'unsure',
    tap,
    change,
    clear: () => setDraft(noPicks(question)),
    beUnsure: () => setDraft('unsure'),
  };
}
