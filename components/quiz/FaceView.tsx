import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildWords } from '@/components/common/ChildWords';
import { Icon } from '@/components/common/Icon';
import type { FaceSize } from '@/domain/layout/measure';
import type { Face } from '@/types/question.types';
import { t } from '@/utils/i18n';
import { lightPalette, radius } from '@/utils/tokens';

import { CatalogPicture } from './CatalogPicture';

/** A screen reader says only what the voice says too, never the print whose reading may be tested. */
export function labelOf(face: Face, kind: 'option' | 'tile', index: number): string {
  if (face.speech) return face.speech.text;
  if (face.dots) return t('diagnostic.controls.dots', { dots: face.dots });
  return t(`diagnostic.controls.${kind}`, { number: index + 1 });
}

function Dots({ count, size }: { count: number; size: number }) {
  const dot = Math.floor(size * 0.28);
  const gap = Math.floor(size * 0.07);
  const perRow = count === 4 ? 2 : 3;
  return (
    <View style={[styles.dots, { gap, width: perRow * (dot + gap), minHeight: size * 0.7 }]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, { width: dot, height: dot }]} />
      ))}
    </View>
  );
}

export const FaceView = memo(function FaceView({ face, font, picture }: FaceSize & { face: Face }) {
  return (
    <>
      {!!face.picture && <CatalogPicture picture={face.picture} size={picture} />}
      {!!face.dots && <Dots count={face.dots} size={picture} />}
      {!!face.text && (
        <ChildWords aria-hidden size={font} cursive={face.cursive} style={styles.text}>
          {face.text}
        </ChildWords>
      )}
      {!face.picture && !face.dots && !face.text && (
        <Icon name="volume-2" size={picture * 0.6} tone="quiet" />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch', textAlign: 'center' },
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignContent: 'center' },
  dot: { borderRadius: radius.pill, backgroundColor: lightPalette.text },
});
