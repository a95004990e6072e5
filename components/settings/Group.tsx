import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Words } from '@/components/common/Words';
import { space } from '@/utils/tokens';

export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={{ gap: space.s }}>
      <Words role="heading" variant="captionStrong" tone="quiet">
        {title}
      </Words>
      {children}
    </View>
  );
}
