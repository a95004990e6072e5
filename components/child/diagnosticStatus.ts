import { nextStepFor } from '@/domain/nextStep';
import type { ChildSummary } from '@/types/records.types';
import { formatDay } from '@/utils/dates';
import { t } from '@/utils/i18n';

export function diagnosticStatus(child: ChildSummary): string {
  const step = nextStepFor(child, new Date());
  if (step === 'resume' && child.openAssessment) return t('child.status.open', child.openAssessment);
  if (!child.lastAssessment) return t('child.status.none');
  return step === 'reassess'
    ? t('child.status.due')
    : t('child.status.done', { day: formatDay(child.lastAssessment.completedAt) });
}
