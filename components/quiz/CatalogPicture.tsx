import { Image } from 'expo-image';
import { useContext } from 'react';

import { MediaContext } from '@/hooks/useSpeaker';
import type { MediaRef } from '@/types/question.types';

const DRAWINGS = {
  hand: require('@/assets/quiz/hand.svg'),
  pencil: require('@/assets/quiz/pencil.svg'),
  shrug: require('@/assets/quiz/shrug.svg'),
  star: require('@/assets/quiz/star.svg'),
};

/** Has no label: naming a picture could give an answer away, so whatever holds it decides. */
function Square({ source, size }: { source: string | number | undefined; size: number }) {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={source}
      contentFit="contain"
      draggable={false}
      style={{ width: size, height: size }}
    />
  );
}

export function CatalogPicture({ picture, size }: { picture: MediaRef; size: number }) {
  return <Square source={useContext(MediaContext).uris[picture]} size={size} />;
}

/** A picture that ships with the app. */
export function Drawing({ name, size }: { name: keyof typeof DRAWINGS; size: number }) {
  return <Square source={DRAWINGS[name]} size={size} />;
}
