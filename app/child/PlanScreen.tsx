import { completedAssessments } from '@shared/rules/history';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Page } from '@/components/common/Page';
import { Loaded } from '@/components/common/States';
import { ChildPlan } from '@/components/plan/ChildPlan';
import { NoDiagnostic } from '@/components/plan/PlanStates';
import { useChildRecord } from '@/hooks/useRecords';
import type { RouteProps } from '@/types/navigation.types';

export function PlanScreen({ route }: RouteProps<'Plan'>) {
  const { t } = useTranslation();
  const { childId, areaKey } = route.params;
  const query = useChildRecord(childId);
  const name = query.data?.child.nickname;
  const scrollRef = useRef<ScrollView>(null);
  const scrollToTop = useCallback(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), []);
  return (
    <Page testID="plan" title={name ? t('plan.titleOf', { name }) : t('plan.title')} scrollRef={scrollRef}>
      <Loaded query={query}>
        {(record) =>
          completedAssessments(record.assessments).length > 0 ? (
            <ChildPlan record={record} focus={areaKey} onRise={scrollToTop} />
          ) : (
            <NoDiagnostic record={record} />
          )
        }
      </Loaded>
    </Page>
  );
}
