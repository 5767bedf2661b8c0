import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CORNERS, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { selectStreak } from '@/store/photos/selectors';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Opens Calendar. It renders nothing while the streak is 0. */
export function StreakChip(): ReactElement | null {
  const colors = useColors();
  const navigation = useNavigation();
  const streak = useAppStore(selectStreak);

  if (streak === 0) return null;

  return (
    <Touchable
      aria-label={`${streak}-day streak`}
      accessibilityHint="Opens Calendar."
      onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
      style={[styles.chip, { backgroundColor: colors.warningSurface }]}
    >
      <Icon name="flame" size={20} color="streak" />
      <AppText variant="button">{streak}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...CORNERS.control,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
  },
});
