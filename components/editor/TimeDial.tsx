import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { configureFonts, ThemeProvider } from 'react-native-paper';
import { TimePicker } from 'react-native-paper-dates';

import { LIGHT_COLORS, PAPER } from '@/constants/colors';
import { LIGHT_THEME } from '@/constants/themes';
import { FONTS } from '@/constants/typography';
import type { ClockTime } from '@/domain/clockTime';
import { setDayPeriod, type TimeUnit } from '@/domain/timeEntry';

import { DialFrame } from './DialFrame';

interface TimeDialProps {
  time: ClockTime;
  unit: TimeUnit;
  uses24HourClock: boolean;
  onChange: (time: ClockTime) => void;
  /** Called when the finger lifts from an hour. */
  onHourChosen: () => void;
}

// The measures of react-native-paper-dates, in points.
const DIAL_SIZE = 256;
const PORTRAIT_SIDE_PADDING = 12;
/** Midway between the rings of 24-hour numbers. The library's own boundary cuts through the outer numbers. */
const INNER_RING_RADIUS = 83;

/** A green hand on a white face, in both themes. */
const DIAL_THEME = {
  ...LIGHT_THEME,
  colors: { ...LIGHT_THEME.colors, primary: LIGHT_COLORS.successFill, surfaceVariant: PAPER },
  fonts: configureFonts({
    config: { fontFamily: FONTS.handwritten, fontWeight: 'normal', letterSpacing: 0 },
  }),
};

/**
 * The dial of `TimePicker`. The library does not export the dial alone, so this crops away its fields, which
 * have no accessible names and misread typed hours. Ours replace them.
 */
export function TimeDial({
  time,
  unit,
  uses24HourClock,
  onChange,
  onHourChosen,
}: TimeDialProps): ReactElement {
  const [isPortraitLayout, setIsPortraitLayout] = useState(true);
  const touchRadiusRef = useRef(0);

  /** Returns false, so the dial still receives the touch. */
  function recordTouchRadius({ nativeEvent }: GestureResponderEvent): boolean {
    const center = DIAL_SIZE / 2;
    touchRadiusRef.current = Math.hypot(nativeEvent.locationX - center, nativeEvent.locationY - center);
    return false;
  }

  function handleChange(picked: { hours: number; minutes: number; focused?: string }): void {
    void selectionAsync();
    if (unit === 'minute') return onChange({ ...time, minute: picked.minutes });

    const isAfterNoon = uses24HourClock ? touchRadiusRef.current < INNER_RING_RADIUS : time.hour >= 12;
    onChange(setDayPeriod({ ...time, hour: picked.hours }, isAfterNoon ? 'PM' : 'AM'));
    if (picked.focused === 'minutes') onHourChosen();
  }

  return (
    <DialFrame>
      <View
        aria-hidden
        testID="time-dial"
        onStartShouldSetResponderCapture={recordTouchRadius}
        onMoveShouldSetResponderCapture={recordTouchRadius}
        style={styles.crop}
      >
        <View
          onLayout={({ nativeEvent }) =>
            setIsPortraitLayout(nativeEvent.layout.height > nativeEvent.layout.width)
          }
          style={[styles.picker, isPortraitLayout && styles.portraitPicker]}
        >
          <ThemeProvider theme={DIAL_THEME}>
            <TimePicker
              inputType="picker"
              hours={time.hour}
              minutes={time.minute}
              focused={unit === 'hour' ? 'hours' : 'minutes'}
              use24HourClock={uses24HourClock}
              onChange={handleChange}
              onFocusInput={() => undefined}
            />
          </ThemeProvider>
        </View>
      </View>
    </DialFrame>
  );
}

const styles = StyleSheet.create({
  crop: { width: DIAL_SIZE, height: DIAL_SIZE, borderRadius: DIAL_SIZE / 2, overflow: 'hidden' },
  picker: { position: 'absolute', right: 0, bottom: 0 },
  portraitPicker: { right: -PORTRAIT_SIDE_PADDING },
});
