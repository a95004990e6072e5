import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Waiting } from '@/components/common/States';
import { SittingStage } from '@/components/diagnostic/SittingStage';
import { MediaScope } from '@/components/quiz/MediaScope';
import { NeedsAdult } from '@/components/quiz/NeedsAdult';
import { sittingOf } from '@/domain/sitting';
import { useQuizItems } from '@/hooks/useCatalog';
import { useChildRecord } from '@/hooks/useRecords';
import type { AssessmentRecord, Child } from '@/types/records.types';

function OpenAssessment({ child, assessment }: { child: Child; assessment: AssessmentRecord }) {
  const { t } = useTranslation();
  const { schoolYear, itemIds } = assessment;
  const { data: catalog, isPending, refetch } = useQuizItems(schoolYear);
  const sitting = useMemo(
    () => catalog && sittingOf(catalog, schoolYear, itemIds),
    [catalog, schoolYear, itemIds],
  );
  if (isPending) return <Waiting />;
  if (!sitting) return <NeedsAdult note={t('diagnostic.missing')} onRetry={() => void refetch()} />;
  return (
    <MediaScope content={sitting}>
      <SittingStage child={child} assessment={assessment} sitting={sitting} />
    </MediaScope>
  );
}

export function DiagnosticPlay({ childId, assessmentId }: { childId: string; assessmentId: string }) {
  const { t } = useTranslation();
  const { data: record, isPending, isError, refetch } = useChildRecord(childId);
  if (isPending) return <Waiting />;
  if (isError) return <NeedsAdult note={t('common.loadFailedHint')} onRetry={() => void refetch()} />;
  const assessment = record?.assessments.find(
    ({ id, status }) => id === assessmentId && status !== 'abandoned',
  );
  if (!record || !assessment) return <NeedsAdult note={t('diagnostic.expired')} />;
  return <OpenAssessment child={record.child} assessment={assessment} />;
}
