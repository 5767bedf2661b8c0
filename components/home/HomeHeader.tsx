import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { getGreeting } from '@/domain/greeting';
import { useIsNarrowPhone } from '@/hooks/layout/useIsNarrowPhone';
import { useAppStore } from '@/hooks/useAppStore';

import { WeekStrip } from '../calendar/WeekStrip';
import { StreakChip } from '../photos/StreakChip';
import { AppText } from '../ui/AppText';
import { BannerList } from './BannerList';
import { NextAlarmText } from './NextAlarmText';

export function HomeHeader(): ReactElement {
  const greeting = useAppStore((state) => getGreeting(state.now));
  const hasAlarms = useAppStore((state) => state.alarms.length > 0);
  const isNarrowPhone = useIsNarrowPhone();
  const weekStrip = hasAlarms && <WeekStrip />;

  return (
    <View style={styles.header}>
      <View>
        <View style={styles.titleLine}>
          <AppText role="heading" variant={isNarrowPhone ? 'heading' : 'title'} style={styles.title}>
            {greeting}
          </AppText>
          <StreakChip />
        </View>
        <NextAlarmText />
      </View>
      {/* On the smallest phones, a banner and the week strip would push the alarms off the screen. */}
      <BannerList fallback={isNarrowPhone && weekStrip} />
      {!isNarrowPhone && weekStrip}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.page, paddingVertical: SPACING.sm },
  titleLine: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
