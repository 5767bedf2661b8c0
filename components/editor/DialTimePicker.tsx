import { type ReactElement, useState } from 'react';

import type { ClockTime } from '@/domain/clockTime';
import {
  setDayPeriod,
  stepTimeUnit,
  type TimeUnit,
  toTimeEntry,
  UNIT_VALUE_COUNTS,
} from '@/domain/timeEntry';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { TimeDial } from './TimeDial';
import { TimeUnitRow } from './TimeUnitRow';
import { getTimeUnitStyle } from './timeUnitStyle';

interface DialTimePickerProps {
  time: ClockTime;
  uses24HourClock: boolean;
  onChange: (time: ClockTime) => void;
}

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Picks a time on a dial. A screen reader adjusts the hour and the minute above it instead. */
export function DialTimePicker({ time, uses24HourClock, onChange }: DialTimePickerProps): ReactElement {
  const colors = useColors();
  const [activeUnit, setActiveUnit] = useState<TimeUnit>('hour');
  const entry = toTimeEntry(time, uses24HourClock);

  function renderUnit(unit: TimeUnit, label: string): ReactElement {
    const isActive = unit === activeUnit;
    return (
      <Touchable
        // `role` takes precedence, and iOS maps none of its values to the adjustable trait.
        role={undefined}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={UNIT_VALUE_COUNTS[unit] - 1}
        aria-valuenow={time[unit]}
        aria-valuetext={unit === 'hour' && entry.period ? `${entry.hour} ${entry.period}` : entry[unit]}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(stepTimeUnit(time, unit, nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onPress={() => setActiveUnit(unit)}
        style={getTimeUnitStyle(colors, isActive)}
      >
        <AppText variant="cardTime" color={isActive ? 'onPrimary' : 'text'} align="center">
          {entry[unit]}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <TimeUnitRow
        renderUnit={renderUnit}
        period={entry.period}
        onPeriodChange={(period) => onChange(setDayPeriod(time, period))}
      />
      <TimeDial
        time={time}
        dial={{ unit: activeUnit, uses24HourClock }}
        onChange={onChange}
        onRelease={() => setActiveUnit('minute')}
      />
    </>
  );
}
