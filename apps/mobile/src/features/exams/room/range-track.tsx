import type { ScoreEstimate } from '@coach/core/exams';
import { PASS_PERCENT } from '@coach/core/tasting';
import { StyleSheet, View } from 'react-native';
import { PercentTrack } from '../../../ui/percent-track';
import { usePalette } from '../../../ui/theme';

const MARKER_SIZE = 14;

/** The estimate as a dot and its range as a band. Decorative: the text beside it has the figures. */
export function RangeTrack({ percent, lowPercent, highPercent }: ScoreEstimate) {
  const backgroundColor = usePalette().accent;
  return (
    <View aria-hidden style={styles.container}>
      <PercentTrack label="Expected score" percent={0} tickPercent={PASS_PERCENT} />
      <View
        style={[
          styles.marker,
          styles.range,
          { backgroundColor, left: `${lowPercent}%`, right: `${100 - highPercent}%` },
        ]}
      />
      <View style={[styles.marker, styles.dot, { backgroundColor, left: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: MARKER_SIZE, justifyContent: 'center' },
  marker: { position: 'absolute', height: MARKER_SIZE, borderRadius: MARKER_SIZE / 2 },
  range: { opacity: 0.3 },
  dot: { width: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2 },
});
