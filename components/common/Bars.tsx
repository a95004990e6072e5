import { type AreaKey, type Level, LEVELS } from '@shared/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/utils/tokens';

import { Row } from './Row';
import { Words } from './Words';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.track }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.selectedEdge }]} />
    </View>
  );
}

/** Four steps, filled up to the level. Always beside the level in words. */
export function LevelSteps({ level }: { level: number }) {
  const palette = usePalette();
  return (
    <Row aria-hidden gap={space.xs}>
      {LEVELS.map((step) => (
        <View
          key={step}
          style={[
            styles.bar,
            styles.step,
            { backgroundColor: step <= level ? palette.selectedEdge : palette.track },
          ]}
        />
      ))}
    </Row>
  );
}

export function AreaLevelBar({ areaKey, level }: { areaKey: AreaKey; level: Level | undefined }) {
  const { t } = useTranslation();
  return (
    <View style={styles.area}>
      <Row wrap gap={0} style={styles.apart}>
        <Words variant="captionStrong">{t(`common.areas.${areaKey}`)}</Words>
        <Words variant="caption" tone="quiet">
          {level
            ? t('common.levelOf', { level, name: t(`common.levels.${level}`) })
            : t('common.notAssessed')}
        </Words>
      </Row>
      <LevelSteps level={level ?? 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill },
  step: { flex: 1 },
  area: { gap: space.xs },
  apart: { justifyContent: 'space-between', columnGap: space.s },
});
