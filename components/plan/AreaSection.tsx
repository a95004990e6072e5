import { RISING_AVERAGE, SCORES_TO_JUDGE, scoresToRise } from '@shared/rules/workingLevel';
import { LEVELS } from '@shared/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/common/Bars';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Words } from '@/components/common/Words';
import type { AreaGap, PlanArea } from '@/domain/planView';
import { formatDay } from '@/utils/dates';
import { space } from '@/utils/tokens';

function GapNotice({ gap }: { gap: AreaGap }) {
  const { t } = useTranslation();
  if (gap.kind !== 'resting') return <Notice message={t(`plan.area.${gap.kind}`)} />;
  return <Notice icon="calendar" message={t('plan.area.resting', { day: formatDay(gap.until) })} />;
}

/** An area's level and its way to the next one, over its steps. */
export function AreaSection({ area: { standing, gap }, children }: { area: PlanArea; children: ReactNode }) {
  const { t } = useTranslation();
  const { areaKey, level } = standing;
  const name = t(`common.areas.${areaKey}`);
  const count = level === LEVELS.length ? 0 : scoresToRise(standing);
  return (
    <View testID={`plan-area-${areaKey}`} style={styles.section}>
      <Row wrap gap={0} style={styles.apart}>
        <Words variant="strong" role="heading">
          {name}
        </Words>
        <Words variant="captionStrong" tone="green">
          {t('common.levelOf', { level, name: t(`common.levels.${level}`) })}
        </Words>
      </Row>
      <ProgressBar fraction={1 - count / SCORES_TO_JUDGE} label={t('plan.area.progress', { area: name })} />
      <Words variant="caption" tone="quiet">
        {count === 0
          ? t('plan.area.atTop')
          : t('plan.area.toRise', { count, score: RISING_AVERAGE, level: level + 1 })}
      </Words>
      {gap ? <GapNotice gap={gap} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s, marginTop: space.s },
  apart: { justifyContent: 'space-between', columnGap: space.s },
});
