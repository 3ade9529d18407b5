import { StyleSheet, View } from 'react-native';
import { usePalette, type ColourRole } from './theme';

interface PercentTrackProps {
  label: string;
  percent: number;
  /** Draws a tick, such as the pass mark. */
  tickPercent?: number;
  colour?: ColourRole;
}

export function PercentTrack({
  label,
  percent,
  tickPercent,
  colour = 'accent',
}: PercentTrackProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: palette.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[colour] }]} />
      {tickPercent !== undefined && (
        <View style={[styles.tick, { left: `${tickPercent}%`, backgroundColor: palette.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
  tick: { position: 'absolute', top: -6, width: 2, height: 18, marginLeft: -1, borderRadius: 1 },
});
