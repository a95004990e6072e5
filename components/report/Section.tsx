import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import { usePalette } from '@/hooks/usePalette';
import { space } from '@/utils/tokens';

/** A titled part of a card, under a hairline. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={[styles.section, { borderColor: usePalette().hairline }]}>
      <Words variant="captionStrong" tone="green">
        {title}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s, borderTopWidth: 1, marginTop: space.xs, paddingTop: 12 },
});
