import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Words } from '@/components/common/Words';
import { usePalette } from '@/hooks/usePalette';
import type { Comparison } from '@/types/report.types';
import { radius, space } from '@/utils/tokens';

function Moment({ when, score }: { when: string; score: string }) {
  return (
    <View style={styles.moment}>
      <Words variant="caption" tone="quiet">
        {when}
      </Words>
      <Words variant="captionStrong">{score}</Words>
    </View>
  );
}

export function BeforeAndAfter({
  comparison: { beforeTitle, before, now, verdict },
}: {
  comparison: Comparison;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.box, { backgroundColor: palette.page, borderColor: palette.hairline }]}>
      <Row wrap style={styles.moments}>
        <Moment when={beforeTitle} score={before} />
        <Icon name="arrow-right" size={16} tone="quiet" />
        <Moment when={t('report.comparison.now')} score={now} />
      </Row>
      <Words variant="caption">{verdict}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.s, padding: 12, borderWidth: 1, borderRadius: radius.small },
  moments: { justifyContent: 'space-between', maxWidth: 320 },
  moment: { flexShrink: 1 },
});
