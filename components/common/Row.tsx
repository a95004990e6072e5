import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/utils/tokens';

export function Row({ style, wrap, gap = space.s, ...rest }: ViewProps & { wrap?: boolean; gap?: number }) {
  return <View style={[styles.row, { gap }, wrap && styles.wrap, style]} {...rest} />;
}

/** Takes what is left of a row, and lets its text wrap. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
