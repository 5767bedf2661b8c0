import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CollageButton } from '@/components/calendar/CollageButton';
import { MonthView } from '@/components/calendar/MonthView';
import { StatisticCard } from '@/components/calendar/StatisticCard';
import { AppText } from '@/components/ui/AppText';
import { PageStepper } from '@/components/ui/PageStepper';
import { Screen } from '@/components/ui/Screen';
import { SwipeArea } from '@/components/ui/SwipeArea';
import { TextButton } from '@/components/ui/TextButton';
import { TINTS } from '@/constants/colors';
import { CORNERS, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { toMonth } from '@/domain/localDate';
import { addLocalMonths } from '@/domain/photos/calendar';
import { formatLocalDate } from '@/domain/photos/photoText';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';
import { useMonthPhotos } from '@/hooks/photos/useMonthPhotos';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { selectLatestPhotoMonth, selectStreak, selectToday } from '@/store/photos/selectors';

export function CalendarScreen(): ReactElement {
  const isSmallPhone = useIsSmallPhone();
  const streak = useAppStore(selectStreak);
  const currentMonth = toMonth(useAppStore(selectToday));
  const latestPhotoMonth = useAppStore(selectLatestPhotoMonth);
  const currentMonthPhotos = useMonthPhotos(currentMonth);
  // Null follows the current month across midnight.
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);

  const month = selectedMonth ?? currentMonth;
  const monthTitle = formatLocalDate(month, 'MMMM yyyy');
  // A clock change can leave photos in a future month.
  const hasNextMonth = month < currentMonth || month < latestPhotoMonth;
  const paging = { onPrevious: () => changeMonth(-1), onNext: hasNextMonth ? () => changeMonth(1) : null };
  useAnnouncement(monthTitle);

  function changeMonth(monthCount: number): void {
    const targetMonth = addLocalMonths(month, monthCount);
    setSelectedMonth(targetMonth === currentMonth ? null : targetMonth);
  }

  return (
    <Screen footer={!isSmallPhone && <CollageButton month={month} />}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          Calendar
        </AppText>
        {month !== currentMonth && (
          <TextButton label="Today" color="successText" onPress={() => setSelectedMonth(null)} />
        )}
      </View>
      <View style={styles.statistics}>
        <StatisticCard
          value={streak}
          label="day streak"
          icon="flame"
          iconColor="streak"
          tint={TINTS.yellow}
          corners={CORNERS.card}
        />
        <StatisticCard
          value={currentMonthPhotos?.length}
          label={month === currentMonth ? 'this month' : `in ${formatLocalDate(currentMonth, 'MMMM')}`}
          icon="sunny"
          iconColor="successText"
          tint={TINTS.green}
          corners={CORNERS.cardMirrored}
        />
      </View>
      <PageStepper pageNoun="month" {...paging}>
        <AppText role="heading" variant="heading" align="center">
          {monthTitle}
        </AppText>
      </PageStepper>
      <SwipeArea testID="month-swipe" {...paging}>
        <MonthView month={month} />
      </SwipeArea>
      {isSmallPhone && <CollageButton month={month} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
