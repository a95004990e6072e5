import type { ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '@/utils/tokens';

import { Words } from './Words';

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** An input with its label above and its hint or error below. */
export function Labelled({ label, hint, error, children }: Props) {
  return (
    <View style={{ gap: space.s }}>
      {!!label && <Words variant="strong">{label}</Words>}
      {children}
      {!!error && (
        <Words role="alert" variant="captionStrong" tone="danger">
          {error}
        </Words>
      )}
      {!error && !!hint && (
        <Words variant="caption" tone="quiet">
          {hint}
        </Words>
      )}
    </View>
  );
}
