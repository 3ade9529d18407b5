import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from './text';
import { MAX_DISPLAY_FONT_SCALE, SPACE, useLayoutMetrics, usePalette } from './theme';

// In the units of a view box of 100 by 100, centred on the origin.
const STROKE_WIDTH = 7;
const RING_RADIUS = 50 - STROKE_WIDTH / 2;

/** Left clear at each end of a segment, as a fraction of the circle. */
const SEGMENT_INSET = 0.02;

function formatPoint(turnFraction: number): string {
  const angle = 2 * Math.PI * turnFraction;
  return `${RING_RADIUS * Math.sin(angle)} ${-RING_RADIUS * Math.cos(angle)}`;
}

function buildSegmentPath(index: number, count: number): string {
  const start = formatPoint(index / count + SEGMENT_INSET);
  const end = formatPoint((index + 1) / count - SEGMENT_INSET);
  return `M ${start} A ${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end}`;
}

interface ProgressRingProps {
  label: string;
  doneCount: number;
  /** The number of segments; at least 2. */
  count: number;
  size: number;
}

/** A ring of segments around a fraction such as "3/4". */
export function ProgressRing({ label, doneCount, count, size }: ProgressRingProps) {
  const palette = usePalette();
  const diameter = size * Math.min(useLayoutMetrics().fontScale, MAX_DISPLAY_FONT_SCALE);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={doneCount}
      aria-valuetext={`${doneCount} of ${count}`}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg
        width={diameter}
        height={diameter}
        viewBox="-50 -50 100 100"
        style={StyleSheet.absoluteFill}
      >
        {Array.from({ length: count }, (_, index) => (
          <Path
            key={index}
            d={buildSegmentPath(index, count)}
            fill="none"
            stroke={index < doneCount ? palette.accent : palette.divider}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Text variant="display" style={styles.fraction}>
        {doneCount}/{count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // Newsreader sits high in its line box.
  fraction: { paddingTop: SPACE.sm },
});
