import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStage } from '@/hooks/useStage';
import { lightPalette, radius } from '@/utils/tokens';

import { StageWords } from './StageWords';

export interface Progress {
  done: number;
  total: number;
  /** For screen readers, where the dots are one part of a longer whole. */
  label?: string;
  /** Shown in place of the dots during a step that does not count. */
  banner?: string;
}

/** One dot per question. It tells how far along the child is, never how well it went. */
export function ProgressDots({ done, total, label, banner }: Progress) {
  const { t } = useTranslation();
  const { scale } = useStage();
  if (banner) {
    return (
      <StageWords size={17 * scale} numberOfLines={1} style={styles.banner}>
        {banner}
      </StageWords>
    );
  }
  const dot = 14 * scale;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('diagnostic.controls.progress', { current: Math.min(done + 1, total), total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[styles.dots, { gap: 6 * scale }]}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < done && styles.done,
            index === done && styles.current,
            { width: index === done ? dot * 1.5 : dot },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  dot: { flexShrink: 1, aspectRatio: 1, borderRadius: radius.pill, backgroundColor: lightPalette.track },
  done: { backgroundColor: lightPalette.selectedEdge },
  current: { backgroundColor: lightPalette.mint, borderWidth: 2, borderColor: lightPalette.green },
  banner: {
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.card,
    color: lightPalette.warning,
    backgroundColor: lightPalette.warningFill,
  },
});
