import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { HeroCard } from '@/components/common/Card';
import { ChildAvatar } from '@/components/common/ChildAvatar';
import { Fill, Row } from '@/components/common/Row';
import { Words } from '@/components/common/Words';
import { nextStepFor } from '@/domain/nextStep';
import { useActivities } from '@/hooks/useCatalog';
import type { ChildSummary } from '@/types/records.types';

function PracticeTitle({ child: { nickname: name, nextActivityId } }: { child: ChildSummary }) {
  const { t } = useTranslation();
  const activity = useActivities().data?.find(({ id }) => id === nextActivityId)?.title;
  return activity ? t('child.next.activity', { name, activity }) : t('child.next.practice.title', { name });
}

export function NextStepCard({ child }: { child: ChildSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const step = nextStepFor(child, new Date());
  return (
    <HeroCard testID="next-step">
      <Row gap={12}>
        <Fill>
          <Words variant="captionStrong" tone="quiet">
            {t('child.next.label')}
          </Words>
          <Words variant="heading">
            {step === 'practice' ? (
              <PracticeTitle child={child} />
            ) : (
              t(`child.next.${step}.title`, { name: child.nickname })
            )}
          </Words>
        </Fill>
        <ChildAvatar avatarKey={child.avatarKey} size={60} />
      </Row>
      <Button
        icon="play"
        label={t(`child.next.${step}.action`)}
        onPress={() =>
          navigation.navigate(step === 'practice' ? 'Plan' : 'DiagnosticSetup', { childId: child.id })
        }
      />
    </HeroCard>
  );
}
