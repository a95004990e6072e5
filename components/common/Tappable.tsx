import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useStillness } from '@/hooks/useStillness';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Every control: a press scales a little and gives a light haptic. */
export function Tappable({ style, onPress, ...rest }: Props) {
  const isStill = useStillness();
  return (
    <Pressable
      role="button"
      onPress={(event) => {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !isStill && styles.shrunk]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: 0.97 }] },
});
