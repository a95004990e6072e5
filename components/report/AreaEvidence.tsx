import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Fill, Row } from '@/components/common/Row';
import { Words } from '@/components/common/Words';
import { usePalette } from '@/hooks/usePalette';
import type { AreaReport, ItemEvidence } from '@/types/report.types';
import { radius, space } from '@/utils/tokens';

import { Section } from './Section';

const MARKS = {
  right: { icon: 'check', ink: 'green', fill: 'selected' },
  wrong: { icon: 'x', ink: 'danger', fill: 'dangerFill' },
  unsure: { icon: 'help-circle', ink: 'text', fill: 'hairline' },
} as const;

function ItemLine({ item }: { item: ItemEvidence }) {
  const { t } = useTranslation();
  const { icon, ink, fill } = MARKS[item.outcome];
  return (
    <Row testID={`report-item-${item.id}`} gap={12} style={styles.item}>
      <View
        accessible
        role="img"
        aria-label={t(`report.evidence.outcomes.${item.outcome}`)}
        style={[styles.mark, { backgroundColor: usePalette()[fill] }]}
      >
        <Icon name={icon} size={16} tone={ink} />
      </View>
      <Fill>
        <Words variant="captionStrong">{item.asked}</Words>
        <Words variant="caption">{item.answered}</Words>
        {item.reading !== null && (
          <Words variant="caption" tone="warning">
            {item.reading}
          </Words>
        )}
      </Fill>
    </Row>
  );
}

export function AreaEvidence({ area }: { area: AreaReport }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('report.evidence.subskills')}>
        {area.subskills.map(({ title, text }) => (
          <Row key={title}>
            <Fill>
              <Words variant="caption">{title}</Words>
            </Fill>
            <Words variant="captionStrong">{text}</Words>
          </Row>
        ))}
      </Section>
      <Section title={t('report.evidence.items')}>
        {area.items.map((item) => (
          <ItemLine key={item.id} item={item} />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start', paddingVertical: space.xs },
  mark: { padding: 6, borderRadius: radius.pill },
});
