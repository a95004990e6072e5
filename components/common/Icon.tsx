import Feather from '@expo/vector-icons/Feather';

import { usePalette } from '@/hooks/usePalette';
import type { Palette } from '@/utils/tokens';

export type IconName = keyof typeof Feather.glyphMap;

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  tone = 'text',
}: {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
}) {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
