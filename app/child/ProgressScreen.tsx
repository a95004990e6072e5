import { useNavigation } from '@react-navigation/native';
import { reassessmentDate } from '@shared/rules/dayLimits';
import { completedAssessments, oldestFirst } from '@shared/rules/history';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Page } from '@/components/common/Page';
import { PageList } from '@/components/common/PageList';
import { Loaded, MascotMessage } from '@/components/common/States';
import { Words } from '@/components/common/Words';
import { LevelCharts } from '@/components/progress/LevelCharts';
import { useActivities } from '@/hooks/useCatalog';
import { useChildRecord } from '@/hooks/useRecords';
import type { RouteProps } from '@/types/navigation.types';
import type { ChildRecord } from '@/types/records.types';
import { formatDay } from '@/utils/dates';

function History({ record }: { record: ChildRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activities = useActivities().data;
  const childId = record.child.id;
  const assessments = completedAssessments(record.assessments).reverse();
  const [latest] = assessments;
  if (!latest) {
    return (
      <MascotMessage title={t('progress.empty')}>
        <Button
          label={t('child.next.firstDiagnostic.action')}
          onPress={() => navigation.navigate('DiagnosticSetup', { childId })}
        />
      </MascotMessage>
    );
  }
  return (
    <PageList
      data={oldestFirst(record.planItems.filter(({ status }) => status === 'done')).reverse()}
      ListHeaderComponent={
        <>
          <LevelCharts record={record} />
          <Words variant="heading">{t('progress.assessments')}</Words>
          <ListRow
            icon="calendar"
            title={t('progress.next')}
            detail={t('progress.nextFrom', { day: formatDay(reassessmentDate(latest.completedAt)) })}
          />
          {assessments.map(({ id, kind, completedAt }) => (
            <ListRow
              key={id}
              icon="file-text"
              title={t(kind === 'initial' ? 'progress.first' : 'progress.again')}
              detail={formatDay(completedAt)}
              onPress={() => navigation.navigate('Report', { childId, assessmentId: id })}
            />
          ))}
          <Words variant="heading">{t('progress.done')}</Words>
        </>
      }
      ListEmptyComponent={<Words tone="quiet">{t('home.noActivity')}</Words>}
      renderItem={({ item: { activityId, areaKey, mode, score, completedAt } }) => (
        <ListRow
          icon={mode === 'printed' ? 'printer' : 'smartphone'}
          title={activities?.find(({ id }) => id === activityId)?.title ?? t('progress.activity')}
          detail={t('progress.result', {
            day: formatDay(completedAt),
            area: t(`common.areas.${areaKey}`),
            score: score ?? 0,
          })}
        />
      )}
    />
  );
}

export function ProgressScreen({ route }: RouteProps<'Progress'>) {
  const { t } = useTranslation();
  return (
    <Page scroll={false} title={t('progress.title')}>
      <Loaded query={useChildRecord(route.params.childId)}>{(record) => <History record={record} />}</Loaded>
    </Page>
  );
}
