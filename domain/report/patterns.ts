import type { MistakeKind } from '@/types/question.types';
import type { Pattern } from '@/types/report.types';
import { t } from '@/utils/i18n';

import { describeMistake } from '../mistakes';
import type { Attempt } from './attempts';
import { describeSlip } from './evidence';
import { capitalized } from './wording';

/** As many as an adult can act on: the PDF has no more, and the screen keeps the rest a tap away. */
export const MAIN_PATTERNS = 3;
const EXAMPLES_PER_PATTERN = 2;

/** A quoted passage at the start of an item's summary, before its question. */
const PASSAGE = /^.*[.!?]” (?=.)/s;

const isWritten = ({ item }: Attempt) => item.question.kind === 'tiles';

function exampleOf(attempt: Attempt): string {
  const slip = `${capitalized(describeSlip(attempt))}.`;
  if (isWritten(attempt)) return slip;
  return `${attempt.item.summary.replace(PASSAGE, '').replace(/[^.?]$/, '$&.')} ${slip}`;
}

function describePattern(kind: Exclude<MistakeKind, 'other'>, shownIn: Attempt[]): Pattern {
  const slips = shownIn.flatMap(({ mistakes }) => mistakes.filter((each) => each.kind === kind));
  // Letters are named only when they were the same every time.
  const [first, ...others] = new Set(slips.map(describeMistake));
  const mistake = first && others.length === 0 ? first : describeMistake({ kind });
  return {
    name: capitalized(t('report.patterns.name', { mistake, times: shownIn.length })),
    examples: [...shownIn]
      .sort((a, b) => Number(isWritten(b)) - Number(isWritten(a)))
      .slice(0, EXAMPLES_PER_PATTERN)
      .map(exampleOf),
    tip: t(`advice.patterns.${kind}`),
  };
}

/** A wrong pick may be a guess, so a word that the child built counts double. */
const weightOf = (shownIn: Attempt[]) => shownIn.length + shownIn.filter(isWritten).length;

/** Kinds of mistake that show in two items or more, in any area; the best attested first. */
export function findPatterns(attempts: Attempt[]): Pattern[] {
  return [...new Set(attempts.flatMap(({ mistakes }) => mistakes.map(({ kind }) => kind)))]
    .filter((kind) => kind !== 'other')
    .map((kind) => ({
      kind,
      shownIn: attempts.filter(({ mistakes }) => mistakes.some((mistake) => mistake.kind === kind)),
    }))
    .filter(({ shownIn }) => shownIn.length >= 2)
    .sort((a, b) => weightOf(b.shownIn) - weightOf(a.shownIn))
    .map(({ kind, shownIn }) => describePattern(kind, shownIn));
}
