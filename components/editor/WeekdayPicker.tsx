import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK, TINTS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH } from '@/constants/layout';
import { ALL_WEEKDAYS, getWeekdayName, listWeekdaysFrom } from '@/domain/weekdays';
import { useAppStore } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { Checkable } from '../ui/Checkable';

interface WeekdayPickerProps {
  selectedDays: number[];
  onToggle: (weekday: number) => void;
}

export function WeekdayPicker({ selectedDays, onToggle }: WeekdayPickerProps): ReactElement {
  const colors = useColors();
  const firstWeekday = useAppStore((state) => state.formats.firstWeekday);

  return (
    <View style={styles.week}>
      {listWeekdaysFrom(firstWeekday).map((weekday) => {
        const name = getWeekdayName(weekday);
        const isSelected = selectedDays.includes(weekday);
        return (
          <Checkable
            key={weekday}
            role="checkbox"
            label={name}
            isChecked={isSelected}
            onPress={() => onToggle(weekday)}
            style={styles.target}
          >
            <View
              style={[
                styles.day,
                isSelected ? styles.selectedDay : { backgroundColor: colors.surfaceVariant },
              ]}
            >
              <AppText variant="detailBold" color={isSelected ? 'onPrimary' : 'text'}>
                {name[0]}
              </AppText>
            </View>
          </Checkable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones, seven full-size targets extend into the page margins.
  week: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: ALL_WEEKDAYS.length * MIN_TOUCH_SIZE,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  day: { aspectRatio: 1, borderRadius: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  selectedDay: { borderWidth: OUTLINE_WIDTH, borderColor: INK, backgroundColor: TINTS.green },
});
