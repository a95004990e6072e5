import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

interface Props {
  distance: number;
  times: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** Hops a few times to catch the eye. Reanimated keeps it still under reduced motion. */
export function Bob({ distance, times, style, ...rest }: Props) {
  const lift = useSharedValue(0);
  useEffect(() => lift.set(withRepeat(withTiming(1, { duration: 360 }), 2 * times, true)), [lift, times]);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: -distance * lift.get() }] }));
  return <Animated.View style={[style, motion]} {...rest} />;
}
