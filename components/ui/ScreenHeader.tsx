import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useIsNarrowPhone } from '@/hooks/layout/useIsNarrowPhone';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

const EXIT_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  cancel: { icon: 'close', label: 'Cancel' },
} as const;

interface ScreenHeaderProps {
  title: string;
  exitButton?: keyof typeof EXIT_BUTTONS;
  onExit: () => void;
  /** Shown opposite the exit button. */
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  exitButton = 'back',
  onExit,
  action,
}: ScreenHeaderProps): ReactElement {
  const isNarrowPhone = useIsNarrowPhone();

  return (
    <View style={styles.header}>
      <RoundButton {...EXIT_BUTTONS[exitButton]} onPress={onExit} />
      <AppText
        role="heading"
        variant={isNarrowPhone ? 'button' : 'heading'}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
