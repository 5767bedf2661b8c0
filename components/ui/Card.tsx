import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CORNERS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { LightTheme } from './LightTheme';
import { getFlatStyle, getRaisedStyle, PRESSED_RAISED_STYLE } from './outlineStyles';

interface CardProps extends ViewProps {
  variant?: 'raised' | 'flat';
  /** One of `TINTS`. The content then uses the light theme. */
  tint?: string;
  /** Pass the `pressed` state of a surrounding `Pressable`. */
  isPressed?: boolean;
}

export function Card({
  variant = 'raised',
  tint,
  isPressed,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const colors = useColors();
  const outlineStyle = variant === 'raised' ? getRaisedStyle(colors) : getFlatStyle(colors);

  return (
    <View
      // Fabric would otherwise reparent the children, during the touch, when a press adds its transform.
      collapsable={false}
      style={[
        styles.card,
        outlineStyle,
        { backgroundColor: tint ?? colors.surface },
        isPressed && PRESSED_RAISED_STYLE,
        style,
      ]}
      {...viewProps}
    >
      {tint ? <LightTheme>{children}</LightTheme> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CORNERS.card, padding: SPACING.lg },
});
