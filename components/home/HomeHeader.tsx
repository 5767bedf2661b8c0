import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';

import { BannerList } from './BannerList';
import { Greeting } from './Greeting';
import { WeekStrip } from '../calendar/WeekStrip';
import { StreakChip } from '../photos/StreakChip';

export function HomeHeader(): ReactElement {
  const hasAlarms = useAppStore((state) => state.alarms.length > 0);

  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Greeting />
        <StreakChip />
      </View>
      <BannerList />
      {hasAlarms && <WeekStrip />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.page, paddingVertical: SPACING.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
