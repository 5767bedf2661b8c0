import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { type ClockTime, formatTimeParts } from '@/domain/clockTime';
import { useAppStore } from '@/hooks/useAppStore';

import { AppText } from '../ui/AppText';

interface TimeTextProps {
  time: ClockTime;
  variant: 'displayTime' | 'cardTime' | 'title';
  color?: ColorName;
}

/** A large time in the device's format, with a small AM or PM. */
export function TimeText({ time, variant, color }: TimeTextProps): ReactElement {
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const { digits, period } = formatTimeParts(time, uses24HourClock);

  return (
    <View style={styles.time}>
      <AppText variant={variant} color={color}>
        {digits}
      </AppText>
      {period && (
        <AppText variant={variant === 'displayTime' ? 'heading' : 'button'} color={color}>
          {period}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
