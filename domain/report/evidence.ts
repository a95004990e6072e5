import type { ChoiceQuestion } from '@/types/question.types';
import type { ItemEvidence } from '@/types/report.types';
import { t } from '@/utils/i18n';

import { describeMistake, readTiles } from '../mistakes';
import { type Attempt, isUnsure } from './attempts';
import { capitalized, listed } from './wording';

function nameOption({ options }: ChoiceQuestion, value: string): string {
  // In the adults' font, a lone small L looks like a capital I.
  if (value === 'l') return t('report.evidence.smallL');
  const { picture, text } = options.find((option) => option.value === value) ?? {};
  const isDrawingAmongPrint = picture && !text && options.some((option) => option.text);
  return isDrawingAmongPrint ? t('report.evidence.drawing', { name: value }) : value;
}

function nameOptions(question: ChoiceQuestion, values: string[]): string {
  return listed(values.map((value) => nameOption(question, value)));
}

/** "escreveu FACA para VACA". Of several picks, only the wrong ones and those they displaced. */
export function describeSlip({ item: { question }, answer }: Attempt): string {
  if (question.kind === 'adultScored' || !('values' in answer)) return '';
  const { values } = answer;
  if (question.kind === 'tiles') {
    return t('report.patterns.wrote', {
      taken: readTiles(question, values),
      expected: readTiles(question, question.key),
    });
  }
  const taken = values.filter((value) => !question.key.includes(value));
  const expected = question.key.filter((value) => !values.includes(value));
  return t('report.patterns.chose', {
    taken: nameOptions(question, taken),
    expected: nameOptions(question, expected),
  });
}

function describeAnswer(attempt: Attempt): { answered: string; reading?: string } {
  const { answer, correct, mistakes } = attempt;
  const { question } = attempt.item;
  if ('unsure' in answer) return { answered: t('report.evidence.unsure') };
  if ('verdict' in answer || question.kind === 'adultScored') {
    return { answered: t(correct ? 'report.evidence.passed' : 'report.evidence.failed') };
  }
  const given =
    question.kind === 'tiles' ? readTiles(question, answer.values) : nameOptions(question, answer.values);
  if (correct) return { answered: t('report.evidence.answered', { answer: given }) };

  const telling = mistakes.filter(({ kind, letters }) => kind !== 'other' || letters);
  const reading = [...new Set(telling.map(describeMistake))].join('; ');
  if (question.kind === 'tiles') {
    return { answered: capitalized([describeSlip(attempt), reading].filter(Boolean).join(': ')) };
  }
  return {
    answered: t('report.evidence.missed', { answer: given, expected: nameOptions(question, question.key) }),
    reading: capitalized(reading),
  };
}

export function itemEvidence(attempt: Attempt): ItemEvidence {
  const { answered, reading } = describeAnswer(attempt);
  const miss = isUnsure(attempt) ? 'unsure' : 'wrong';
  return {
    id: attempt.item.id,
    outcome: attempt.correct ? 'right' : miss,
    asked: attempt.item.summary,
    answered,
    reading: attempt.hasty ? t('report.evidence.hasty') : reading || null,
  };
}
