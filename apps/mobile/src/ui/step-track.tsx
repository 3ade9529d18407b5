import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { usePalette, type ColourRole } from './theme';

const RING_SIZE = 22;
const DOT_SIZE = 10;

interface MarkerProps {
  hasRing?: boolean;
  hasDot?: boolean;
  ringColour?: ColourRole;
}

export function StepMarker({ hasRing, hasDot, ringColour = 'muted' }: MarkerProps) {
  const palette = usePalette();
  const ringStyle = { borderColor: palette[ringColour], backgroundColor: palette.background };
  return (
    <View style={[styles.marker, hasRing && [styles.ring, ringStyle]]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: palette.text }]} />}
      {!hasDot && !hasRing && <View style={[styles.tick, { backgroundColor: palette.outline }]} />}
    </View>
  );
}

interface StepTrackProps {
  stepCount: number;
  /** An index outside the track, such as -1, draws no marker. */
  ringIndex?: number;
  dotIndex: number;
  ringColour?: ColourRole;
  /** Adjacent steps to shade as a range. */
  bandIndexes?: number[];
}

function RangeBand({ indexes, stepCount }: { indexes: number[]; stepCount: number }) {
  const palette = usePalette();
  const stepPercent = 100 / (stepCount - 1);
  return (
    <View style={styles.bandArea}>
      <View
        style={[
          styles.band,
          {
            left: `${Math.min(...indexes) * stepPercent}%`,
            right: `${100 - Math.max(...indexes) * stepPercent}%`,
            backgroundColor: palette.accentTint,
            borderColor: palette.outline,
          },
        ]}
      />
    </View>
  );
}

/** Two positions and a range on one scale. Decorative: the caller states the values in text. */
export function StepTrack({
  stepCount,
  ringIndex,
  dotIndex,
  ringColour,
  bandIndexes,
}: StepTrackProps) {
  const palette = usePalette();
  return (
    <Row aria-hidden justify="space-between">
      <View style={[styles.line, { backgroundColor: palette.divider }]} />
      {bandIndexes && <RangeBand indexes={bandIndexes} stepCount={stepCount} />}
      {Array.from({ length: stepCount }, (_, index) => (
        <StepMarker
          key={index}
          hasRing={index === ringIndex}
          hasDot={index === dotIndex}
          ringColour={ringColour}
        />
      ))}
    </Row>
  );
}

export function StepTrackLegend({ ringLabel, dotLabel }: { ringLabel: string; dotLabel: string }) {
  return (
    <Row aria-hidden gap="md" wraps>
      <Row gap="xs">
        <StepMarker hasRing />
        <Text variant="caption" colour="muted">
          {ringLabel}
        </Text>
      </Row>
      <Row>
        <StepMarker hasDot />
        <Text variant="caption" colour="muted">
          {dotLabel}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: RING_SIZE / 2, right: RING_SIZE / 2, height: 2 },
  bandArea: { position: 'absolute', left: RING_SIZE / 2, right: RING_SIZE / 2, height: RING_SIZE },
  band: {
    position: 'absolute',
    height: RING_SIZE,
    marginHorizontal: -RING_SIZE / 2,
    borderWidth: 1,
    // Nearly square, so that a band of one step is not taken for the ring.
    borderRadius: 4,
  },
  marker: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { borderWidth: 2, borderRadius: RING_SIZE / 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  tick: { width: 1, height: 8 },
});
