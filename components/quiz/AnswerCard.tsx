import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import type { FaceSize, Rect } from '@/domain/layout/measure';
import type { Face } from '@/types/question.types';
import { lightPalette, radius } from '@/utils/tokens';

import { FaceView } from './FaceView';
import { PointingHand } from './PointingHand';

/** Which of the options, by index, stand out. */
export interface Spotlight {
  /** The voice is naming it. */
  lit?: number;
  /** The example's hand is on it. */
  pointed?: number;
}

interface Props extends Omit<ComponentProps<typeof Tappable>, 'children'> {
  face: Face;
  faceSize: FaceSize;
  rect: Rect;
  isPicked?: boolean;
  isLit?: boolean;
  isPointed?: boolean;
  /** Marks a picked card by more than its colour. */
  hasTick?: boolean;
}

/** A card to pick or a tile to place. */
export function AnswerCard({
  face,
  faceSize,
  rect,
  isPicked,
  isLit,
  isPointed,
  hasTick,
  style,
  ...rest
}: Props) {
  const shape = { ...rect, borderRadius: Math.min(radius.card, rect.width / 4) };
  return (
    <Tappable
      style={[
        styles.card,
        isLit && styles.lit,
        isPicked && styles.picked,
        isPointed && styles.above,
        shape,
        style,
      ]}
      {...rest}
    >
      <FaceView face={face} {...faceSize} />
      {hasTick && (
        <View style={styles.tick}>
          <Icon name="check" size={16} tone="card" />
        </View>
      )}
      {isPointed && <PointingHand />}
    </Tappable>
  );
}

export const CARD_EDGE = 2;

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: CARD_EDGE,
    borderBottomWidth: 2 * CARD_EDGE,
    borderColor: lightPalette.outline,
    backgroundColor: lightPalette.card,
  },
  lit: {
    borderColor: lightPalette.warning,
    backgroundColor: lightPalette.warningFill,
    transform: [{ scale: 1.05 }],
  },
  picked: { borderColor: lightPalette.selectedEdge, backgroundColor: lightPalette.selected },
  above: { zIndex: 1 },
  tick: {
    position: 'absolute',
    top: -7,
    right: -7,
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: lightPalette.selectedEdge,
  },
});
