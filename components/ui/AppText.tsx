import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const { maxScale, ...fontStyle } = TEXT_VARIANTS[variant];

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[fontStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
