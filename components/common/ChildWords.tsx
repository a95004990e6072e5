import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { font } from '@/utils/tokens';

interface Props extends TextProps {
  size?: number;
  cursive?: boolean;
}

/** Text that a child reads. It is large already, and scaling it would push answers off the screen. */
export function ChildWords({ size = 24, cursive, style, ...rest }: Props) {
  const palette = usePalette();
  return (
    <Text
      allowFontScaling={false}
      style={[
        { color: palette.text, fontSize: size },
        cursive
          ? { fontFamily: font.cursive, lineHeight: size * 2 }
          : // A beginner must see "fi" as two letters.
            {
              fontFamily: font.child,
              lineHeight: Math.round(size * 1.35),
              fontVariant: ['no-common-ligatures'],
            },
        style,
      ]}
      {...rest}
    />
  );
}
