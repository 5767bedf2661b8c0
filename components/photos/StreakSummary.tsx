import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { formatStreakComment } from '@/domain/photos/photoText';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';
import { useAppStore } from '@/hooks/useAppStore';
import { selectBestStreak, selectStreak } from '@/store/photos/selectors';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function StreakSummary(): ReactElement {
  const isSmallPhone = useIsSmallPhone();
  const streak = useAppStore(selectStreak);
  const bestStreak = useAppStore(selectBestStreak);

  return (
    <View accessible>
      <View style={styles.streak}>
        <Icon name="flame" size={isSmallPhone ? 24 : 32} color="streak" />
        <AppText variant={isSmallPhone ? 'heading' : 'title'} style={styles.count}>
          {streak}-day streak
        </AppText>
      </View>
      <AppText color="textSecondary" align="center">
        {formatStreakComment(streak, bestStreak)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  streak: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  count: { flexShrink: 1 },
});
