import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type Dial, DIAL_RADIUS, MINUTES_PER_LABEL, pickDialTime } from '@/domain/clockDial';
import type { ClockTime } from '@/domain/clockTime';

import { DialFace } from './DialFace';
import { DialFrame } from './DialFrame';

interface TimeDialProps {
  dial: Dial;
  time: ClockTime;
  onChange: (time: ClockTime) => void;
  /** Called when the finger lifts. */
  onRelease: () => void;
}

/** Less than a scroll view needs, so a drag turns the hand and does not scroll the dialog. */
const DRAG_MIN_DISTANCE = 6;
const TAP_MAX_DURATION_MS = 5_000;

/** A tap picks the nearest number, and a drag picks any minute. It is hidden from screen readers. */
export function TimeDial({ dial, time, onChange, onRelease }: TimeDialProps): ReactElement {
  function pickTime(touch: { x: number; y: number }, minuteStep: number): void {
    const point = { x: touch.x - DIAL_RADIUS, y: touch.y - DIAL_RADIUS };
    const pickedTime = pickDialTime(dial, time, point, minuteStep);
    if (pickedTime[dial.unit] === time[dial.unit]) return;

    void selectionAsync();
    onChange(pickedTime);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_MIN_DISTANCE)
    .onStart((touch) => pickTime(touch, 1))
    .onUpdate((touch) => pickTime(touch, 1))
    .onEnd(() => onRelease());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onStart((touch) => pickTime(touch, MINUTES_PER_LABEL))
    .onEnd(() => onRelease());

  return (
    <DialFrame>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View aria-hidden testID="time-dial">
          <DialFace dial={dial} time={time} />
        </View>
      </GestureDetector>
    </DialFrame>
  );
}
