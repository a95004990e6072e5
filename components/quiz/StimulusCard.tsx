import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChildWords } from '@/components/common/ChildWords';
import type { StimulusLayout } from '@/domain/layout/question';
import type { Stimulus } from '@/types/question.types';
import { lightPalette, radius } from '@/utils/tokens';

import { CatalogPicture } from './CatalogPicture';

interface Props {
  stimulus: Stimulus;
  layout: StimulusLayout;
}

/** What the child looks at. It is flat and tinted, so that it does not look like a card to tap. */
export const StimulusCard = memo(function StimulusCard({
  stimulus: { pictures, text, cursive },
  layout,
}: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      testID="stimulus"
      aria-label={t(text ? 'diagnostic.controls.text' : 'diagnostic.controls.picture')}
      style={[styles.card, { width: layout.width, padding: layout.padding }]}
    >
      {pictures && (
        <View style={[styles.pictures, { gap: layout.padding }]}>
          {pictures.map((picture, index) => (
            <CatalogPicture key={index} picture={picture} size={layout.picture} />
          ))}
        </View>
      )}
      {!!text && (
        <ChildWords
          aria-hidden
          size={layout.font}
          cursive={cursive}
          style={!layout.isPassage && styles.centred}
        >
          {text}
        </ChildWords>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet, backgroundColor: lightPalette.hairline },
  pictures: { flexDirection: 'row', justifyContent: 'center' },
  centred: { textAlign: 'center' },
});
