import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Line, Path } from 'react-native-svg';

import { INK, LIGHT_COLORS, PAPER, TINTS } from '@/constants/colors';
import { OUTLINE_WIDTH } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { type Dial, DIAL_RADIUS, getDialPoint, listDialLabels } from '@/domain/clockDial';
import type { ClockTime } from '@/domain/clockTime';
import { toTimeEntry } from '@/domain/timeEntry';

interface DialFaceProps {
  dial: Dial;
  time: ClockTime;
}

const DIAL_SIZE = 2 * DIAL_RADIUS;
const KNOB_RADIUS = 20;
const NUMBER_MAX_SCALE = 1.25;
const MIRROR_SCALES = [1, -1];

/** Draws the numbers around a panda's face, with the hand turning on its nose. */
export function DialFace({ dial, time }: DialFaceProps): ReactElement {
  const knob = getDialPoint(dial, time);

  return (
    <View style={styles.face}>
      <Svg
        width={DIAL_SIZE}
        height={DIAL_SIZE}
        viewBox={`${-DIAL_RADIUS} ${-DIAL_RADIUS} ${DIAL_SIZE} ${DIAL_SIZE}`}
      >
        {MIRROR_SCALES.map((scaleX) => (
          <G key={scaleX} transform={`scale(${scaleX} 1)`}>
            <Ellipse cx={24} cy={-17} rx={12} ry={15.5} fill={INK} transform="rotate(-30 24 -17)" />
            <Circle cx={22} cy={-19} r={5.5} fill={PAPER} />
            <Circle cx={21.5} cy={-18.5} r={3.2} fill={INK} />
            <Ellipse cx={36} cy={10} rx={9} ry={5.5} fill={TINTS.pink} />
            <Path d="M0 4 V9 Q6 18 13 10" fill="none" stroke={INK} strokeWidth={2.5} strokeLinecap="round" />
          </G>
        ))}
        <Line x2={knob.x} y2={knob.y} stroke={LIGHT_COLORS.progress} strokeWidth={4} />
        <Ellipse rx={8} ry={6} fill={INK} />
      </Svg>
      {listDialLabels(dial).map(({ text, x, y, isOnInnerRing }) => (
        <View key={text} style={[styles.label, { left: DIAL_RADIUS + x, top: DIAL_RADIUS + y }]}>
          <Text
            maxFontSizeMultiplier={NUMBER_MAX_SCALE}
            style={[styles.number, isOnInnerRing && styles.innerNumber]}
          >
            {text}
          </Text>
        </View>
      ))}
      <View style={[styles.label, styles.knob, { left: DIAL_RADIUS + knob.x, top: DIAL_RADIUS + knob.y }]}>
        <Text maxFontSizeMultiplier={NUMBER_MAX_SCALE} style={styles.number}>
          {toTimeEntry(time, dial.uses24HourClock)[dial.unit]}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    width: 2 * KNOB_RADIUS,
    height: 2 * KNOB_RADIUS,
    margin: -KNOB_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    borderRadius: KNOB_RADIUS,
    borderWidth: OUTLINE_WIDTH,
    borderColor: INK,
    backgroundColor: LIGHT_COLORS.primary,
  },
  number: { fontFamily: FONTS.handwritten, fontSize: 19, color: INK },
  innerNumber: { fontSize: 15 },
});
