import { completedAssessments } from '@shared/rules/history';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Page } from '@/components/common/Page';
import { Loaded, MascotMessage } from '@/components/common/States';
import { ReportPage } from '@/components/report/ReportPage';
import { useAccount, useChildRecord } from '@/hooks/useRecords';
import type { RouteProps } from '@/types/navigation.types';

export function ReportScreen({ navigation, route }: RouteProps<'Report'>) {
  const { t } = useTranslation();
  const { childId, assessmentId } = route.params;
  const account = useAccount();
  const record = useChildRecord(childId);
  const history = completedAssessments(record.data?.assessments ?? []);
  const assessment = history.find(({ id }) => id === assessmentId) ?? history.at(-1);

  if (account.data && record.data && assessment) {
    return (
      <ReportPage
        key={assessment.id}
        child={record.data.child}
        role={account.data.role}
        assessment={assessment}
        history={history}
        onOpenReport={(id) => navigation.setParams({ assessmentId: id })}
      />
    );
  }
  return (
    <Page title={t('report.title')}>
      <Loaded<unknown> query={account.data ? record : account}>
        {() => (
          <MascotMessage title={t('report.none.title')} message={t('report.none.message')}>
            <Button
              label={t('report.none.start')}
              onPress={() => navigation.navigate('DiagnosticSetup', { childId })}
            />
          </MascotMessage>
        )}
      </Loaded>
    </Page>
  );
}
