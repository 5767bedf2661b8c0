import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getWeekdayName, listWeekdaysFrom } from '@/domain/weekdays';

import { AppText } from '../ui/AppText';
import { WeekRow } from './WeekRow';

interface WeekdayInitialsProps {
  firstWeekday: number;
  highlightedWeekday?: number;
}

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayInitials({ firstWeekday, highlightedWeekday }: WeekdayInitialsProps): ReactElement {
  return (
    <View aria-hidden>
      <WeekRow>
        {listWeekdaysFrom(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant={weekday === highlightedWeekday ? 'detailBold' : 'detail'}
            color={weekday === highlightedWeekday ? 'text' : 'textSecondary'}
            align="center"
          >
            {getWeekdayName(weekday).charAt(0)}
          </AppText>
        ))}
      </WeekRow>
    </View>
  );
}
