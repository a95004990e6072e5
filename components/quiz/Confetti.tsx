import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useStage } from '@/hooks/useStage';
import { lightPalette, radius } from '@/utils/tokens';

import { Drawing } from './CatalogPicture';

const PIECES = 13;

/** Stars and dots that burst into an arch around whatever holds them. */
export function Confetti() {
  const { scale } = useStage();
  const spread = useSharedValue(0.2);
  useEffect(() => spread.set(withSpring(1, { duration: 900, dampingRatio: 0.5 })), [spread]);
  const burst = useAnimatedStyle(() => ({ transform: [{ scale: spread.get() }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, burst]}>
      {Array.from({ length: PIECES }, (_, index) => {
        const angle = Math.PI * (0.85 + (1.3 * index) / (PIECES - 1));
        const reach = index % 2 ? 52 : 58;
        return (
          <View
            key={index}
            style={[
              styles.piece,
              { left: `${50 + reach * Math.cos(angle)}%`, top: `${54 + reach * Math.sin(angle)}%` },
            ]}
          >
            {index % 2 ? (
              <View style={[styles.dot, { width: 12 * scale, height: 12 * scale }]} />
            ) : (
              <Drawing name="star" size={(index % 4 ? 20 : 30) * scale} />
            )}
          </View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 0, height: 0, alignItems: 'center', justifyContent: 'center' },
  dot: { borderRadius: radius.pill, backgroundColor: lightPalette.mint },
});
