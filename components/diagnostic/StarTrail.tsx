import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Row';
import { Bob } from '@/components/quiz/Bob';
import { Drawing } from '@/components/quiz/CatalogPicture';
import { useStage } from '@/hooks/useStage';
import { lightPalette, radius } from '@/utils/tokens';

/** A star for each part that is over, however it went, and an empty place for each to come. */
export function StarTrail({ done, total }: { done: number; total: number }) {
  const { t } = useTranslation();
  const { scale } = useStage();
  const side = 42 * scale;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('diagnostic.stars', { done, total })}
      gap={6 * scale}
      style={styles.trail}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.place, index < done ? styles.won : styles.empty, { width: side, height: side }]}
        >
          {index < done && (
            <Bob distance={10 * scale} times={index === done - 1 ? 4 : 1}>
              <Drawing name="star" size={side * 0.8} />
            </Bob>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  trail: { justifyContent: 'center' },
  place: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  won: { backgroundColor: lightPalette.warningFill },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: lightPalette.outline },
});
