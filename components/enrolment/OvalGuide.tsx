import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { ENROLMENT_SAMPLE_COUNT } from '@/recognition/enrolment/enrolment';

interface OvalGuideProps {
  sampleCount: number;
}

interface Radii {
  x: number;
  y: number;
}

const OVAL_ASPECT_RATIO = 0.78;
const OVAL_OUTLINE_WIDTH = 3;
const SEGMENT_WIDTH = 9;
/** From the oval to the centre line of the segments. */
const SEGMENT_OFFSET = 14;
const SEGMENT_GAP_TURNS = 0.026;

/** Returns a clockwise arc of at most half a turn around the origin. Turns start at the top. */
function getArcPath({ x, y }: Radii, startTurns: number, endTurns: number): string {
  const [start, end] = [startTurns, endTurns]
    .map((turns) => 2 * Math.PI * turns)
    .map((angle) => `${(x * Math.sin(angle)).toFixed(1)} ${(-y * Math.cos(angle)).toFixed(1)}`);
  return `M${start}A${x} ${y} 0 0 1 ${end}`;
}

function getSegmentPath(ovalRadii: Radii, index: number): string {
  return getArcPath(
    { x: ovalRadii.x + SEGMENT_OFFSET, y: ovalRadii.y + SEGMENT_OFFSET },
    index / ENROLMENT_SAMPLE_COUNT + SEGMENT_GAP_TURNS / 2,
    (index + 1) / ENROLMENT_SAMPLE_COUNT - SEGMENT_GAP_TURNS / 2,
  );
}

function getOvalPath({ x, y }: Radii): string {
  return `M0 ${-y}A${x} ${y} 0 0 1 0 ${y}A${x} ${y} 0 0 1 0 ${-y}Z`;
}

function fitOval({ width, height }: LayoutRectangle): Radii {
  const margin = SEGMENT_OFFSET + SEGMENT_WIDTH / 2;
  const y = Math.min(height / 2 - margin, (width / 2 - margin) / OVAL_ASPECT_RATIO);
  return { x: y * OVAL_ASPECT_RATIO, y };
}

/** Covers the picture except for an oval, with one segment around it for each sample. */
export function OvalGuide({ sampleCount }: OvalGuideProps): ReactElement {
  const colors = useColors();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  return (
    <View
      aria-hidden
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.guide, !layout && { backgroundColor: colors.surface }]}
    >
      {layout && <OvalDrawing layout={layout} sampleCount={sampleCount} />}
    </View>
  );
}

function OvalDrawing({ layout, sampleCount }: OvalGuideProps & { layout: LayoutRectangle }): ReactElement {
  const colors = useColors();
  const { width, height } = layout;
  const radii = fitOval(layout);
  const ovalPath = getOvalPath(radii);
  const coverPath = `M${-width} ${-height}H${width}V${height}H${-width}Z`;

  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <Path d={coverPath + ovalPath} fill={colors.surface} fillRule="evenodd" />
      <Path d={ovalPath} fill="none" stroke={colors.outline} strokeWidth={OVAL_OUTLINE_WIDTH} />
      {Array.from({ length: ENROLMENT_SAMPLE_COUNT }, (_, index) => (
        <Path
          key={index}
          d={getSegmentPath(radii, index)}
          fill="none"
          stroke={index < sampleCount ? colors.progress : colors.outlineVariant}
          strokeWidth={SEGMENT_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  // One point larger than the picture, so that pixel rounding leaves no line of it showing.
  guide: { position: 'absolute', inset: -1 },
});
