import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { DayPeriod, TimeUnit } from '@/domain/timeEntry';

import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';

interface TimeUnitRowProps {
  renderUnit: (unit: TimeUnit, label: string) => ReactNode;
  /** Null on a 24-hour clock. */
  period: DayPeriod | null;
  onPeriodChange: (period: DayPeriod) => void;
}

const DAY_PERIODS: DayPeriod[] = ['AM', 'PM'];

/** Lays out an hour control, a minute control and the choice of AM or PM. */
export function TimeUnitRow({ renderUnit, period, onPeriodChange }: TimeUnitRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.unit}>{renderUnit('hour', 'Hour')}</View>
      <AppText aria-hidden variant="cardTime">
        :
      </AppText>
      <View style={styles.unit}>{renderUnit('minute', 'Minute')}</View>
      {period !== null && (
        <View role="radiogroup" style={styles.periods}>
          {DAY_PERIODS.map((option) => (
            <Chip
              key={option}
              label={option}
              isSelected={option === period}
              onPress={() => onPeriodChange(option)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  unit: { flex: 1, maxWidth: 104, height: 98 },
  periods: { minWidth: 56, gap: 2, marginLeft: SPACING.xs },
});
