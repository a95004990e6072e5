import { ITEMS_PER_AREA } from '@shared/rules/levels';

import type { AreaResult, AssessmentRecord } from '@/types/records.types';
import { formatDay } from '@/utils/dates';
import { t } from '@/utils/i18n';

export type CompletedAssessment = AssessmentRecord & { completedAt: string };

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "a, b e c". Hermes has no Intl.ListFormat. */
export function listed(parts: string[]): string {
  if (parts.length <= 1) return parts.join('');
  return t('report.and', { first: parts.slice(0, -1).join(', '), last: parts.slice(-1).join('') });
}

export function rightAnswers({ percentCorrect }: AreaResult): number {
  return Math.round((percentCorrect * ITEMS_PER_AREA) / 100);
}

/** "5 de 8". */
export function outOf(right: number, total = ITEMS_PER_AREA): string {
  return t('report.count', { right, total });
}

export function yearAndDay({ schoolYear, completedAt }: CompletedAssessment): string {
  return t('report.subtitle', { year: t(`common.years.${schoolYear}`), day: formatDay(completedAt) });
}
