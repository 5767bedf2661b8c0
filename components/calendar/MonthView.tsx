import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { toMonth } from '@/domain/localDate';
import { useCalendarHistory } from '@/hooks/photos/useCalendarHistory';
import { useAppStore } from '@/hooks/useAppStore';
import { selectHasUnreadablePhotos } from '@/store/photos/selectors';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';
import { EmptyMonthCard } from './EmptyMonthCard';
import { MissedMark } from './MissedMark';
import { MonthGrid } from './MonthGrid';

interface MonthViewProps {
  month: string;
}

/** The month's grid with its empty state, its error state and its legend. */
export function MonthView({ month }: MonthViewProps): ReactElement {
  const history = useCalendarHistory(month);
  const isEmpty = useAppStore((state) => state.photosByMonth[month]?.length === 0);
  const isUnreadable = useAppStore((state) => selectHasUnreadablePhotos(state, month));
  const loadPhotoMonths = useAppStore((state) => state.loadPhotoMonths);

  return (
    <View style={styles.month}>
      {isUnreadable && (
        <Touchable onPress={() => void loadPhotoMonths([month])}>
          <Notice
            kind="error"
            icon="alert-circle-outline"
            title="Some photos couldn't be loaded"
            message="Nothing has been deleted. Tap to try again."
            accessory={<Icon name="refresh" />}
          />
        </Touchable>
      )}
      {isEmpty && !isUnreadable && (
        <EmptyMonthCard month={month} isCurrentMonth={month === toMonth(history.today)} />
      )}
      <MonthGrid month={month} history={history} isCompact={isEmpty || isUnreadable} />
      {history.missedDates.length > 0 && (
        <View aria-hidden style={styles.legend}>
          <MissedMark />
          <AppText variant="caption" color="textSecondary">
            Missed alarm
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: SPACING.sm },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
