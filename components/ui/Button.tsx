import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { BUTTON_HEIGHT, CORNERS, DISABLED_OPACITY, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getRaisedStyle, PRESSED_RAISED_STYLE } from './outlineStyles';
import { Tag } from './Tag';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'success';

interface ButtonProps {
  label: string;
  /** Replaces a shortened `label` for screen readers. */
  accessibleName?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The tier that the user lacks for this action. It shows a lock, and `onPress` must open Membership. */
  missingTier?: 'VIP' | 'SVIP';
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName; content: ColorName; border: ColorName }> = {
  primary: { fill: 'primary', content: 'onPrimary', border: 'onPrimary' },
  secondary: { fill: 'surface', content: 'text', border: 'outline' },
  destructive: { fill: 'destructive', content: 'onDestructive', border: 'onPrimary' },
  success: { fill: 'successFill', content: 'onPrimary', border: 'onPrimary' },
};

export function Button({
  label,
  accessibleName = label,
  onPress,
  variant = 'primary',
  icon,
  missingTier,
  isBusy = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content, border } = VARIANT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      accessibilityHint={missingTier && `Needs ${missingTier}. Opens Membership.`}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        getRaisedStyle(colors),
        { backgroundColor: colors[fill], borderColor: colors[border] },
        pressed && PRESSED_RAISED_STYLE,
        disabled && variant !== 'success' && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <AppText variant="button" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
      {missingTier && <Tag icon="lock-closed" label={missingTier} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...CORNERS.control,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
