import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import { INK } from '@/constants/colors';
import { FONTS } from '@/constants/typography';

interface ArtworkTextProps {
  fontSize: number;
  font?: keyof typeof FONTS;
  children: ReactNode;
}

const LINE_HEIGHT_RATIO = 1.3;

/** Text that is part of a picture. It scales with the picture and ignores the theme and system text size. */
export function ArtworkText({ fontSize, font = 'handwritten', children }: ArtworkTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{ color: INK, fontFamily: FONTS[font], fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {children}
    </Text>
  );
}
