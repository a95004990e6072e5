import type { ChoiceQuestion, TilesQuestion } from '@/types/question.types';
import type { ItemEvidence, Pattern } from '@/types/report.types';
import { t } from '@/utils/i18n';

import { describeMistake, readTiles } from '../mistakes';
import { type Attempt, isUnsure } from './attempts';
import { capitalized, listed } from './wording';

const MOST_PATTERNS = 3;
const EXAMPLES_PER_PATTERN = 2;

function readValues(question: ChoiceQuestion | TilesQuestion, values: string[]): string {
  return question.kind === 'tiles' ? readTiles(question, values) : listed(values);
}

/** "escreveu FACA para VACA". Of several picks, only the wrong ones and those they displaced. */
function describeSlip({ item: { question }, answer }: Attempt): string {
  if (question.kind === 'adultScored' || !('values' in answer)) return '';
  const { values } = answer;
  if (question.kind === 'tiles') {
    return t('report.patterns.wrote', {
      taken: readTiles(question, values),
      expected: readTiles(question, question.key),
    });
  }
  return t('report.patterns.chose', {
    taken: listed(values.filter((value) => !question.key.includes(value))),
    expected: listed(question.key.filter((value) => !values.includes(value))),
  });
}

function describeAnswer({ item: { question }, answer, correct }: Attempt): string {
  if ('unsure' in answer) return t('report.evidence.unsure');
  if ('verdict' in answer || question.kind === 'adultScored') {
    return t(correct ? 'report.evidence.passed' : 'report.evidence.failed');
  }
  return t('report.evidence.answered', { answer: readValues(question, answer.values) });
}

function readMistakes(attempt: Attempt): string | null {
  if (attempt.hasty) return t('report.evidence.hasty');
  const telling = attempt.mistakes.filter(({ kind, letters }) => kind !== 'other' || letters);
  const reading = [...new Set(telling.map(describeMistake))].join('; ');
  if (!reading) return null;
  return capitalized(
    attempt.item.question.kind === 'tiles' ? `${describeSlip(attempt)}: ${reading}.` : `${reading}.`,
  );
}

export function itemEvidence(attempt: Attempt): ItemEvidence {
  const { id, summary, question } = attempt.item;
  const miss = isUnsure(attempt) ? 'unsure' : 'wrong';
  return {
    id,
    outcome: attempt.correct ? 'right' : miss,
    asked: summary,
    answered: describeAnswer(attempt),
    expected:
      attempt.correct || question.kind === 'adultScored'
        ? null
        : t('report.evidence.expected', { answer: readValues(question, question.key) }),
    reading: readMistakes(attempt),
  };
}

/** Kinds of mistake that show in two items or more, in any area; the most frequent first. */
export function findPatterns(attempts: Attempt[]): Pattern[] {
  const mistakes = attempts.flatMap((attempt) => attempt.mistakes);
  return [...new Set(mistakes.map(({ kind }) => kind))]
    .filter((kind) => kind !== 'other')
    .map((kind) => ({
      kind,
      shownIn: attempts.filter((attempt) => attempt.mistakes.some((mistake) => mistake.kind === kind)),
    }))
    .filter(({ shownIn }) => shownIn.length >= 2)
    .sort((a, b) => b.shownIn.length - a.shownIn.length)
    .slice(0, MOST_PATTERNS)
    .map(({ kind, shownIn }) => {
      // Letters are named only when they were the same every time.
      const [first, ...others] = new Set(mistakes.filter((each) => each.kind === kind).map(describeMistake));
      const mistake = first && others.length === 0 ? first : describeMistake({ kind });
      return {
        name: capitalized(t('report.patterns.name', { mistake, times: shownIn.length })),
        examples: shownIn
          .slice(0, EXAMPLES_PER_PATTERN)
          .map((attempt) =>
            attempt.item.question.kind === 'tiles'
              ? `${capitalized(describeSlip(attempt))}.`
              : `${attempt.item.summary} — ${describeSlip(attempt)}.`,
          ),
        tip: t(`advice.patterns.${kind}`),
      };
    });
}
