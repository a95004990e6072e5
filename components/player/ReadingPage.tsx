import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChildWords } from '@/components/common/ChildWords';
import { Row } from '@/components/common/Row';
import { CatalogPicture } from '@/components/quiz/CatalogPicture';
import { layoutReading, READING_PADDING } from '@/domain/layout/reading';
import { useStage } from '@/hooks/useStage';
import { useStillness } from '@/hooks/useStillness';
import type { MediaRef } from '@/types/question.types';
import { lightPalette, radius } from '@/utils/tokens';

interface Props {
  pictures: MediaRef[];
  paragraphs: string[];
  /** The paragraph being said or sung. It is marked and kept in view. */
  active?: number | null;
  /** Drawn in place of the active paragraph's text. */
  activeText?: ReactNode;
}

/** Pictures over text, as large as fits. A text too long for the screen scrolls along with the voice. */
export function ReadingPage({ pictures, paragraphs, active, activeText }: Props) {
  const stage = useStage();
  const isStill = useStillness();
  const { font, picture } = layoutReading(paragraphs, pictures.length, stage);
  const scroller = useRef<ScrollView>(null);
  const tops = useRef<number[]>([]);

  useEffect(() => {
    const top = tops.current[active ?? -1];
    if (top !== undefined) scroller.current?.scrollTo({ y: Math.max(top - 3 * font, 0), animated: !isStill });
  }, [active, font, isStill]);

  return (
    <ScrollView ref={scroller} tabIndex={0} persistentScrollbar contentContainerStyle={styles.page}>
      {pictures.length > 0 && (
        <Row gap={READING_PADDING} style={styles.scene}>
          {pictures.map((name, index) => (
            <CatalogPicture key={index} picture={name} size={picture} />
          ))}
        </Row>
      )}
      {paragraphs.map((text, index) => (
        <View
          key={index}
          style={[styles.paragraph, index === active && styles.active]}
          onLayout={({ nativeEvent }) => (tops.current[index] = nativeEvent.layout.y)}
        >
          <ChildWords size={font}>{(index === active && activeText) || text}</ChildWords>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  scene: {
    justifyContent: 'center',
    marginBottom: READING_PADDING,
    padding: READING_PADDING,
    borderRadius: radius.sheet,
    backgroundColor: lightPalette.hairline,
  },
  paragraph: {
    paddingHorizontal: READING_PADDING,
    paddingVertical: READING_PADDING / 2,
    borderRadius: radius.small,
  },
  active: { backgroundColor: lightPalette.warningFill },
});
