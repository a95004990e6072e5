import type { ActivityType } from '@shared/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Words } from '@/components/common/Words';
import type { Activity } from '@/types/activity.types';
import { space } from '@/utils/tokens';

export const TYPE_ICONS: Record<ActivityType, IconName> = {
  game: 'grid',
  book: 'book-open',
  song: 'music',
  text: 'file-text',
};

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap={space.xs} style={styles.fact}>
      <Icon name={icon} size={15} tone="quiet" />
      <Words variant="caption" tone="quiet" style={styles.fact}>
        {text}
      </Words>
    </Row>
  );
}

export function ActivityFacts({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  return (
    <View style={styles.facts}>
      <Fact icon="target" text={t(`common.areas.${activity.areaKey}`)} />
      <Fact icon={TYPE_ICONS[activity.type]} text={t(`common.activityTypes.${activity.type}`)} />
      <Fact icon="clock" text={t('plan.minutes', { minutes: activity.minutes })} />
      {!!activity.printablePdfUrl && <Fact icon="printer" text={t('plan.printable')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  fact: { flexShrink: 1 },
});
