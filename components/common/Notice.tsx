import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/utils/tokens';

import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Words } from './Words';

const KINDS = {
  info: { fill: 'selected', ink: 'green', icon: 'info' },
  warning: { fill: 'warningFill', ink: 'warning', icon: 'alert-triangle' },
  error: { fill: 'dangerFill', ink: 'danger', icon: 'alert-circle' },
} as const;

interface Props {
  message: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** What can be done about it. */
  children?: ReactNode;
}

export function Notice({ message, kind = 'info', icon, children }: Props) {
  const look = KINDS[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: usePalette()[look.fill] }]}
    >
      <Row gap={12}>
        <Icon name={icon ?? look.icon} tone={look.ink} />
        <Fill>
          <Words tone={look.ink}>{message}</Words>
        </Fill>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: radius.card, padding: 12, gap: space.s } });
